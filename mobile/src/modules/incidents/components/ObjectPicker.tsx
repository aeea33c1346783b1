import { nearestTo } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { myLocationStore } from '@/store/myLocation';
import { spacing } from '@/styles/theme';
import { matchesSearch } from '@/utils/matchesSearch';

const MOST_SHOWN = 20;

function nearestFirst(objects: MapObject[], place: LatLng | null): MapObject[] {
  if (!place) return objects;
  return objects
    .map((object) => ({ object, metres: nearestTo(place, object.geometry).distanceM }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ object }) => object);
}

interface Props {
  title?: string;
  /** Objects nearest to it come first. By default it is where the phone is. */
  near?: LatLng;
  exceptIds?: string[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function ObjectPicker(props: Props): ReactElement {
  const { near, exceptIds, onPick, onClose } = props;
  const { records, stores } = useServices();
  const [objects] = useState(() => nearestFirst(records.all(objectRecords), near ?? stores.get(myLocationStore).getState().fix));
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const found = useMemo(
    () =>
      objects
        .filter(({ id, title }) => !exceptIds?.includes(id) && matchesSearch(sought, title))
        .slice(0, MOST_SHOWN),
    [objects, exceptIds, sought],
  );

  return (
    <Drawer title={props.title ?? t('incidents.links.add')} onClose={onClose}>
      <SearchField label={t('incidents.links.search')} value={search} onChange={setSearch} />
      <View style={styles.rows}>
        {found.map((object) => (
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
      {found.length === 0 && <Text color="muted">{t('incidents.links.noMatch')}</Text>}
    </Drawer>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
