import { positionsOf } from '@muster/domain/geometry/schema';
import { anchorsOf } from '@muster/domain/map/anchors';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import type { Preview } from '@muster/domain/sources/preview';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapLayer } from '@/device/map/types';
import { MapCanvas } from '@/modules/map/components/MapCanvas';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MapSource } from '@/modules/map/components/MapSource';
import { collection, feature } from '@/modules/map/drawing/geoJson';
import { markerLookOf } from '@/modules/map/drawing/marker';
import { radius } from '@/styles/theme';

export type MarkerLook = Pick<ObjectType, 'iconKey' | 'color'>;

interface Props {
  samples: Preview['samples'];
  look?: MarkerLook;
}

export function PreviewMap({ samples, look }: Props): ReactElement {
  const { icon, color } = markerLookOf(look);
  const markers = useMemo(
    () =>
      samples.flatMap(({ row, title, geometry }) =>
        anchorsOf(geometry).map((place) => ({ ...place, id: String(row), title, icon, color })),
      ),
    [samples, icon, color],
  );
  const shapes = useMemo(
    () => collection(samples.map(({ geometry }) => feature(geometry, {}))),
    [samples],
  );
  const outline = useMemo(
    (): MapLayer[] => [{ type: 'line', paint: { 'line-color': color, 'line-width': 2 } }],
    [color],
  );
  const coordinates = samples.flatMap(({ geometry }) => positionsOf(geometry));

  // The key fits the view anew when other columns move the records.
  return (
    <View style={styles.frame}>
      <MapCanvas
        key={String(coordinates[0])}
        interactive={false}
        fit={{ type: 'MultiPoint', coordinates }}
      >
        <MapSource id="preview-shapes" level="shapes" data={shapes} layers={outline} />
        <MapMarkers id="preview" level="objects" markers={markers} />
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: radius.card, overflow: 'hidden' },
});
