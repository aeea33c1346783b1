import { objectRecords } from '@muster/domain/objects/mapObject';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { spacing } from '@/styles/theme';

interface Props {
  onPick: (objectId: string) => void;
  onClose: () => void;
}

const MOST_SHOWN = 20;

function Search({ onPick }: Pick<Props, 'onPick'>): ReactElement {
  const objects = useRecords(objectRecords);
  const [text, setText] = useState('');
  const wanted = useDeferredValue(text.trim().toLowerCase());
  const found = useMemo(
    () => objects.filter(({ title }) => title.toLowerCase().includes(wanted)).slice(0, MOST_SHOWN),
    [objects, wanted],
  );

  return (
    <>
      <SearchField label={t('chat.searchObjects')} value={text} onChange={setText} />
      {found.length === 0 && <Text color="muted">{t('chat.noObjects')}</Text>}
      <View style={styles.rows}>
        {found.map((object) => (
          <ObjectRow key={object.id} object={object} onPress={() => onPick(object.id)} />
        ))}
      </View>
    </>
  );
}

export function ObjectPicker({ onPick, onClose }: Props): ReactElement {
  return (
    <Drawer title={t('chat.attachObject')} onClose={onClose}>
      <Search
        onPick={(objectId) => {
          onClose();
          onPick(objectId);
        }}
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
