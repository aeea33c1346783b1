import { metresBetween } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Feature } from 'geojson';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import type { MapLevel } from '@/device/map/types';
import { collection } from '../drawing/geoJson';
import { markerFeature, type Marker } from '../drawing/marker';
import { markerLayers } from '../drawing/markerLayers';
import { useCanvas } from '../hooks/useCanvas';
import { MapSource } from './MapSource';

interface Props {
  id: string;
  level: MapLevel;
  /** Keep the array the same until a marker changes. */
  markers: readonly Marker[];
  /** Draws them smaller from afar, so that what is urgent stands out. */
  recedes?: boolean;
  /** For a map that shows little else. */
  labelsFromAfar?: boolean;
  onPress?: (id: string) => void;
}

export function MapMarkers(props: Props): ReactElement {
  const { id, level, markers, recedes, labelsFromAfar, onPress } = props;
  const { isDark, addMarkers, pressMarker } = useCanvas();
  const data = useMemo(() => collection(markers.map(markerFeature)), [markers]);
  const layers = useMemo(
    () => markerLayers({ isDark, recedes, labelsFromAfar }),
    [isDark, recedes, labelsFromAfar],
  );

  useEffect(
    () => onPress && addMarkers({ markers, open: onPress }),
    [addMarkers, markers, onPress],
  );

  const pressNearest = useCallback(
    (features: Feature[], place: LatLng) => {
      const touchedIds = new Set(features.map(({ properties }) => properties?.id));
      const [nearest] = markers
        .filter((marker) => touchedIds.has(marker.id))
        .sort((a, b) => metresBetween(place, a) - metresBetween(place, b));
      if (nearest) pressMarker(nearest);
    },
    [markers, pressMarker],
  );

  return (
    <MapSource
      id={id}
      level={level}
      data={data}
      layers={layers}
      onPress={onPress && pressNearest}
    />
  );
}
