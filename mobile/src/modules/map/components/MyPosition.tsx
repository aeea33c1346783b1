import { zoneAround } from '@muster/domain/map/zone';
import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { MapLayer } from '@/device/map/types';
import { useStored } from '@/hooks/useStored';
import { myLocationStore } from '@/store/myLocation';
import { collection, feature, pointAt } from '../drawing/geoJson';
import { IS_AREA } from '../drawing/objects';
import { palette } from '../drawing/palette';
import { MapSource } from './MapSource';

const UNCERTAINTY: MapLayer[] = [
  { type: 'fill', filter: IS_AREA, paint: { 'fill-color': palette.me, 'fill-opacity': 0.1 } },
  {
    type: 'circle',
    filter: ['!', IS_AREA],
    paint: { 'circle-radius': 22, 'circle-color': palette.me, 'circle-opacity': 0.2 },
  },
];

const DOT: MapLayer[] = [
  {
    type: 'circle',
    paint: {
      'circle-radius': 8,
      'circle-color': palette.me,
      'circle-stroke-color': palette.white,
      'circle-stroke-width': 2.5,
    },
  },
];

/** The blue dot, inside a circle as wide as the fix is uncertain. */
export function MyPosition(): ReactElement {
  // Without the fix's time, a phone that lies still redraws nothing.
  const spot = useStored(
    myLocationStore,
    useShallow(({ fix }) => fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM }),
  );
  const dot = useMemo(() => collection(spot ? [feature(pointAt(spot))] : []), [spot]);
  const uncertainty = useMemo(
    () =>
      collection(spot ? [feature(zoneAround(pointAt(spot), spot.accuracyM)), ...dot.features] : []),
    [spot, dot],
  );

  // The circle lies under the markers, whose colours it would otherwise muddy.
  return (
    <>
      <MapSource id="me-uncertainty" level="shapes" data={uncertainty} layers={UNCERTAINTY} />
      <MapSource id="me" level="me" data={dot} layers={DOT} />
    </>
  );
}
