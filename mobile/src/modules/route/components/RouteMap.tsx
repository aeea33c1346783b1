import { toPosition } from '@muster/domain/geometry/distance';
import type { Line } from '@muster/domain/routing/route';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/configs/translations';
import type { MapLayer } from '@/device/map/types';
import { DrawnObjects } from '@/modules/map/components/DrawnObjects';
import { LocateButton } from '@/modules/map/components/LocateButton';
import { MapCanvas, type MapHandle } from '@/modules/map/components/MapCanvas';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MapSource } from '@/modules/map/components/MapSource';
import { MyPosition } from '@/modules/map/components/MyPosition';
import { collection, feature, pointAt } from '@/modules/map/drawing/geoJson';
import { ROUND_LINE } from '@/modules/map/drawing/objects';
import { palette } from '@/modules/map/drawing/palette';
import { useHazards } from '@/modules/map/hooks/useHazards';
import { spacing } from '@/styles/theme';
import { endAt, type Ends } from '../hooks/useEnds';

function stroke(color: string, width: number): MapLayer {
  return { type: 'line', layout: ROUND_LINE, paint: { 'line-color': color, 'line-width': width } };
}

const LINE_LAYERS = [stroke(palette.white, 10), stroke(palette.me, 6)];

export function RouteMap({ ends, line }: { ends: Ends; line: Line | undefined }): ReactElement {
  const { from, to, picking, setEnd } = ends;
  // The handle changes with the map's size, so the route is framed again when the panel grows.
  const [map, setMap] = useState<MapHandle | null>(null);
  const hazards = useHazards();
  const drawnLine = useMemo(() => collection(line ? [feature(line)] : []), [line]);
  const markers = useMemo(
    () =>
      [
        from && { ...from, id: 'from', icon: 'car', color: palette.me },
        to && { ...to, id: 'to', icon: 'flag', color: palette.cluster },
      ].filter((marker) => marker !== undefined),
    [from, to],
  );

  useEffect(() => {
    if (!line) return;
    const coordinates = [...line.coordinates, ...markers.map(toPosition)];
    map?.show({ type: 'MultiPoint', coordinates });
  }, [map, line, markers]);

  return (
    <View style={styles.map}>
      <MapCanvas
        ref={setMap}
        fit={to && pointAt(to)}
        capturesTaps
        onPress={(place) => picking && setEnd(picking, endAt(place, t('route.pickedPoint')))}
      >
        <DrawnObjects id="route-hazards" objects={hazards} />
        <MapSource id="route" level="shapes" data={drawnLine} layers={LINE_LAYERS} />
        <MyPosition />
        <MapMarkers id="route-ends" level="tools" markers={markers} />
      </MapCanvas>
      <View style={styles.locate}>
        <LocateButton
          label={t('route.startFromMe')}
          onLocate={(place) => setEnd('from', endAt(place, t('route.myPosition')))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  locate: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
