import { sketchCordon, type Cordon } from '@muster/domain/geometry/cordon';
import type { LatLng } from '@muster/domain/geometry/schema';
import { geometryOf } from '@muster/domain/geometry/sketch';
import { useMemo, type ReactElement } from 'react';
import { MapMarkers } from '@/modules/map/components/MapMarkers';
import { MapPicture } from '@/modules/map/components/MapPicture';
import { MapSource } from '@/modules/map/components/MapSource';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { zoneLayers } from '@/modules/map/drawing/objects';
import { palette } from '@/modules/map/drawing/palette';

const SOURCE = { id: 'source', title: '', icon: 'hazard', color: palette.hazard };

export function ZonePicture({
  source,
  cordon,
}: {
  source: LatLng;
  cordon: Cordon | null;
}): ReactElement {
  const zone = useMemo(() => cordon && geometryOf(sketchCordon(cordon)), [cordon]);
  const markers = useMemo(() => [{ ...source, ...SOURCE }], [source]);
  return (
    <MapPicture fit={zone ?? pointAt(source)}>
      {zone && <MapSource id="cordon" level="zones" data={zone} layers={zoneLayers} />}
      <MapMarkers id="cordon-source" level="tools" markers={markers} />
    </MapPicture>
  );
}
