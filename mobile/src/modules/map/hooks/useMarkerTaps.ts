import { pointsBetween } from '@muster/domain/map/viewport';
import { useMemo, useState } from 'react';
import type { Marker } from '../drawing/marker';
import type { Canvas, MapHandle, MarkerGroup } from './useCanvas';

/** Markers closer than this on the screen hide each other too much to be tapped apart. */
const SAME_SPOT_POINTS = 14;

export interface SpotEntry {
  marker: Marker;
  open: () => void;
}

interface MarkerTaps {
  taps: Pick<Canvas, 'addMarkers' | 'pressMarker'>;
  /** The markers to choose among, after a tap on a spot that several share. */
  spot: SpotEntry[] | null;
  closeSpot: () => void;
}

export function useMarkerTaps(map: MapHandle): MarkerTaps {
  const [groups] = useState(() => new Set<MarkerGroup>());
  const [spot, setSpot] = useState<SpotEntry[] | null>(null);

  const taps = useMemo<MarkerTaps['taps']>(
    () => ({
      addMarkers(group) {
        groups.add(group);
        return () => void groups.delete(group);
      },
      pressMarker(pressed) {
        const { zoom } = map.camera();
        const entries = new Map<string, SpotEntry>();
        for (const { markers, open } of groups) {
          for (const marker of markers) {
            if (pointsBetween(pressed, marker, zoom) > SAME_SPOT_POINTS) continue;
            entries.set(marker.id, { marker, open: () => open(marker.id) });
          }
        }
        if (entries.size > 1) setSpot([...entries.values()]);
        else entries.get(pressed.id)?.open();
      },
    }),
    [groups, map],
  );

  return { taps, spot, closeSpot: () => setSpot(null) };
}
