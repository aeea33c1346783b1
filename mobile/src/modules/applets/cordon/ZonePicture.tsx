import { sketchCordon, type Cordon } from '@muster/domain/geometry/cordon';
import type { LatLng } from '@muster/domain/geometry/schema';
import { geometryOf } from '@muster/domain/geometry/sketch';
import { useMemo, type ReactElement } from 'react';
import type { MapLayer } from '@/device/map/types';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { MapSource } from '@/modules/map/components/MapSource';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { zoneLayers } from '@/modules/map/drawing/objects';
import { palette } from '@/modules/map/drawing/palette';

// A marker would hide a small isolation circle.
const DOT: MapLayer[] = [
  { type: 'circle', paint: { 'circle-color': palette.hazard, 'circle-radius': 4 } },
];

export function ZonePicture({
  source,
  cordon,
}: {
  source: LatLng;
  cordon: Cordon | null;
}): ReactElement {
  const zone = useMemo(() => cordon && geometryOf(sketchCordon(cordon)), [cordon]);
  const point = useMemo(() => pointAt(source), [source]);
  return (
    <MapPicture fit={zone ?? point}>
      {zone && <MapSource id="cordon" level="zones" data={zone} layers={zoneLayers} />}
      <MapSource id="cordon-source" level="tools" data={point} layers={DOT} />
    </MapPicture>
  );
}
