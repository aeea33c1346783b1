import { toPosition } from '@muster/domain/geometry/distance';
import type { Cluster } from '@muster/domain/map/culling';
import type { Pin } from '@muster/domain/map/markerGrid';
import { MAX_ZOOM, pointsBetween } from '@muster/domain/map/viewport';
import type { Feature } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { clusterFeature, clusterLayers } from '../drawing/clusters';
import { collection } from '../drawing/geoJson';
import { useCanvas } from '../hooks/useCanvas';
import { MapSource } from './MapSource';

/** Pins that stay this close at the highest zoom cannot be told apart on the map. */
const INSEPARABLE_POINTS = 60;
/** Keeps an opened cluster's markers clear of the bars and buttons. */
const COVERED = { top: 100, right: 30, bottom: 60 };

interface Props {
  clusters: Cluster[];
  /** Called in place of zooming in, when that would not separate a cluster's pins. */
  onList: (pins: Pin[]) => void;
}

export function Clusters({ clusters, onList }: Props): ReactElement {
  const map = useCanvas();
  const data = useMemo(() => collection(clusters.map(clusterFeature)), [clusters]);

  function open([touched]: Feature[]): void {
    const pins = clusters[touched?.properties?.index]?.pins() ?? [];
    const [first] = pins;
    if (!first) return;
    const isOneSpot = pins.every((pin) => pointsBetween(first, pin, MAX_ZOOM) < INSEPARABLE_POINTS);
    if (isOneSpot || map.camera().zoom > MAX_ZOOM - 0.5) return onList(pins);
    map.show(
      { type: 'MultiPoint', coordinates: pins.map(toPosition) },
      { covered: COVERED, maxZoom: MAX_ZOOM },
    );
  }

  return (
    <MapSource id="clusters" level="objects" data={data} layers={clusterLayers} onPress={open} />
  );
}
