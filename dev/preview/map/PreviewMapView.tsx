import type { LatLng } from '@muster/domain/geometry/schema';
import type { Camera } from '@muster/domain/map/viewport';
import type { Map as MapLibre } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '@/device/map/types';
import { Stage, StageContext } from './stage';

declare global {
  interface Window {
    /** The newest map, for journeys and the browser's console. */
    musterMap?: MapLibre;
  }
}

export function PreviewMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { baseStyle, images, interactive, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibre>(null);
  const [stage, setStage] = useState<Stage | null>(null);
  const [hasImages, setHasImages] = useState(false);
  const [initialCamera] = useState(props.initialCamera);
  const onMove = useEffectEvent((camera: Camera) => props.onMove(camera));
  const onPress = useEffectEvent((place: LatLng) => props.onPress(place));
  const onLongPress = useEffectEvent((place: LatLng) => props.onLongPress(place));

  useEffect(() => {
    if (!container.current) return;
    const made = new Stage(container.current, {
      initialCamera,
      interactive,
      onMove: (camera) => onMove(camera),
      onPress: (place) => onPress(place),
      onLongPress: (place) => onLongPress(place),
    });
    const earlierMap = window.musterMap;
    window.musterMap = map.current = made.map;
    void made.map.once('style.load', () => setStage(made));
    return () => {
      window.musterMap = earlierMap;
      made.remove();
    };
  }, [initialCamera, interactive]);

  useEffect(() => stage?.setBase(baseStyle), [stage, baseStyle]);

  useEffect(() => {
    if (!stage) return;
    // MapLibre misses an image that arrives while it lays a source out, so sources wait.
    const loads = Object.entries(images).map(([name, image]) => stage.addImage(name, image));
    void Promise.allSettled(loads).then(() => setHasImages(true));
  }, [stage, images]);

  useImperativeHandle(ref, () => ({
    moveTo(center, duration) {
      // A glide ends off its mark if the map is resized on the way, as a just uncovered one is.
      const hasItsSize = map.current?.transform.height === container.current?.clientHeight;
      map.current?.easeTo({ center, zoom: center.zoom, duration: hasItsSize ? duration : 0 });
    },
  }));

  return (
    <>
      <div ref={container} aria-busy={!hasImages} style={{ position: 'absolute', inset: 0 }} />
      <StageContext value={hasImages ? stage : null}>{children}</StageContext>
    </>
  );
}
