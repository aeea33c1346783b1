import type { Geometry } from '@muster/domain/geometry/schema';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { isWhole } from '@muster/domain/objects/visibility';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { DrawnObjects } from '@/modules/map/components/DrawnObjects';
import { MapCanvas } from '@/modules/map/components/MapCanvas';
import { radius, spacing } from '@/styles/theme';
import { useChangeObject } from '../hooks/useChangeObject';
import { useMayEdit } from '../hooks/useMayEdit';
import { dismissNotice } from '../writes';

interface Props {
  object: MapObject;
  noticeId: string;
  geometry: Geometry;
}

/** Where the user had put an object before someone else moved it. */
export function LostShape({ object, noticeId, geometry }: Props): ReactElement {
  const changeObject = useChangeObject();
  const mayEdit = useMayEdit(object);
  const drawn = useMemo(() => [{ ...object, geometry }], [object, geometry]);
  return (
    <>
      <View style={styles.map}>
        <MapCanvas fit={geometry} interactive={false}>
          <DrawnObjects id="lost" objects={drawn} />
        </MapCanvas>
      </View>
      {mayEdit && isWhole(object) && (
        <Button
          variant="outline"
          label={t('objects.notice.putBack')}
          onPress={() => changeObject(object, { ...object, geometry }, dismissNotice(noticeId))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, marginVertical: spacing.xs, overflow: 'hidden', borderRadius: radius.card },
});
