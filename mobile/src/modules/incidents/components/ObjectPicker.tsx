import type { LatLng } from '@muster/domain/geometry/schema';
import { findNearby } from '@muster/domain/map/nearby';
import { searchObjects } from '@muster/domain/map/search';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchDrawer } from '@/components/layouts/SearchDrawer';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useRecords } from '@/hooks/useRecords';
import { useOrigin } from '@/modules/map/hooks/useOrigin';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { spacing } from '@/styles/theme';

const MOST_SHOWN = 20;
const NEARBY_M = 2000;

/** What matches the text or, before any is typed, what lies nearby. */
function useFoundObjects(text: string, from: LatLng): MapObject[] {
  const objects = useRecords(objectRecords);
  const types = useRecords(objectTypeRecords);
  return useMemo(() => {
    if (text) return searchObjects(objects, { text, types, from });
    return findNearby(objects, from, () => NEARBY_M).map(({ object }) => object);
  }, [objects, types, text, from]);
}

interface Props {
  title?: string;
  /** By default, where the user is. */
  near?: LatLng;
  exceptIds?: string[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function ObjectPicker({ title, near, exceptIds, onPick, onClose }: Props): ReactElement {
  const { origin } = useOrigin();
  const [search, setSearch] = useState('');
  const text = useDeferredValue(search.trim());
  const found = useFoundObjects(text, near ?? origin).filter(({ id }) => !exceptIds?.includes(id));

  return (
    <SearchDrawer
      title={title ?? t('incidents.links.add')}
      search={{ label: t('incidents.links.search'), value: search, onChange: setSearch }}
      onClose={onClose}
    >
      <View style={styles.rows}>
        {found.slice(0, MOST_SHOWN).map((object) => (
          <ObjectRow
            key={object.id}
            object={object}
            onPress={() => {
              onClose();
              onPick(object.id);
            }}
          />
        ))}
      </View>
      {found.length === 0 && (
        <Text color="muted">
          {t(text ? 'incidents.links.noMatch' : 'incidents.links.noneNearby')}
        </Text>
      )}
    </SearchDrawer>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
