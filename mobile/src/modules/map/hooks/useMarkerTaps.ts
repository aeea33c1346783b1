import { pointsBetween } from '@muster/domain/map/viewport';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { Marker } from '../drawing/marker';
import type { Canvas, MapHandle, MarkerGroup } from './useCanvas';

/** Markers closer than this on the screen hide each other too much to be tapped apart. */
const SAME_SPOT_POINTS = 14;

export interface SpotEntry {
  marker: Marker;
  open: () => void;
}

interface MarkerTaps {
  taps: Pick<Canvas, 'addMarkers' | 'pressMarker' | 'listMarkers'>;
  /** The markers to choose among, after a tap on a spot that several share. */
  spot: SpotEntry[] | null;
  closeSpot: () => void;
}

export function useMarkerTaps(map: MapHandle, onOpened?: (marker: Marker) => void): MarkerTaps {
  const [groups] = useState(() => new Set<MarkerGroup>());
  const [spot, setSpot] = useState<SpotEntry[] | null>(null);
  // Every source on the map would redraw if `taps` changed with this listener.
  const listener = useRef(onOpened);
  useEffect(() => {
    listener.current = onOpened;
  });

  const taps = useMemo<MarkerTaps['taps']>(() => {
    function listMarkers(...offered: MarkerGroup[]): void {
      const entriesById = new Map<string, SpotEntry>();
      for (const group of offered) {
        for (const marker of group.markers) {
          const open = (): void => {
            group.open(marker.id);
            listener.current?.(marker);
          };
          entriesById.set(marker.id, { marker, open });
        }
      }
      const entries = [...entriesById.values()];
      if (entries.length > 1) setSpot(entries);
      else entries[0]?.open();
    }

    return {
      listMarkers,
      addMarkers(group) {
        groups.add(group);
        return () => void groups.delete(group);
      },
      pressMarker(pressed) {
        const isOnSpot = (marker: Marker): boolean =>
          pointsBetween(pressed, marker, map.camera().zoom) <= SAME_SPOT_POINTS;
        listMarkers(
          ...[...groups].map(({ markers, open }) => ({ markers: markers.filter(isOnSpot), open })),
        );
      },
    };
  }, [groups, map]);

  return { taps, spot, closeSpot: () => setSpot(null) };
}
