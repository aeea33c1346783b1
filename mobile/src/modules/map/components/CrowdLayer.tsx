import { cull } from '@muster/domain/map/culling';
import type { Pin } from '@muster/domain/map/markerGrid';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/hooks/useServices';
import type { Marker } from '../drawing/marker';
import { objectMarker } from '../drawing/objects';
import { useCanvas, useViewport } from '../hooks/useCanvas';
import { useTypesById } from '../hooks/useTypesById';
import { objectIndex } from '../objectIndex';
import { Clusters } from './Clusters';
import { MapMarkers } from './MapMarkers';
import { ObjectShapes } from './ObjectShapes';

const TITLES_FROM_ZOOM = 17;

/** The same array for as long as it holds the same items. */
function useStable<Item>(items: Item[]): Item[] {
  return useShallow((latest: Item[]) => latest)(items);
}

/** The everyday objects in view, clustered when they are many. */
export function CrowdLayer({ onPress }: { onPress: (id: string) => void }): ReactElement {
  const crowd = useStore(objectIndex(useServices()), (indexed) => indexed.crowd);
  const types = useTypesById();
  const viewport = useViewport();
  const { listMarkers } = useCanvas();
  const showsTitles = viewport.zoom >= TITLES_FROM_ZOOM;

  const toMarkers = useCallback(
    (pins: Pin[]): Marker[] =>
      pins.flatMap((pin) => {
        const object = crowd.objects.get(pin.id);
        if (!object) return [];
        const marker = objectMarker(object, pin, types.get(object.typeId));
        return showsTitles ? { ...marker, label: marker.label ?? object.title } : marker;
      }),
    [crowd.objects, types, showsTitles],
  );

  const inView = useMemo(
    () => ({
      ...cull(crowd.grid, viewport),
      shapes: crowd.shapes.idsIn(viewport).flatMap((id) => crowd.objects.get(id) ?? []),
    }),
    [crowd, viewport],
  );
  const shapes = useStable(inView.shapes);
  const pins = useStable(inView.pins);
  const markers = useMemo(() => toMarkers(pins), [toMarkers, pins]);

  return (
    <>
      <ObjectShapes id="shapes" objects={shapes} onPress={onPress} />
      <MapMarkers id="objects" level="objects" markers={markers} recedes onPress={onPress} />
      <Clusters
        clusters={inView.clusters}
        onList={(listed) => listMarkers({ markers: toMarkers(listed), open: onPress })}
      />
    </>
  );
}
