import type { LatLng } from '@muster/domain/geometry/schema';
import {
  project,
  unproject,
  viewportOf,
  type Camera,
  type Viewport,
} from '@muster/domain/map/viewport';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import type { MapViewHandle, MapViewProps } from '@/device/map/types';
import { useServices } from '@/hooks/useServices';
import { useSetStored } from '@/hooks/useStored';
import { spacing, themed } from '@/styles/theme';
import { useBaseStyle } from '../hooks/useBaseStyle';
import { useCamera, type FirstView } from '../hooks/useCamera';
import { CanvasContext, ViewportContext, type MapHandle } from '../hooks/useCanvas';
import { useMapImages } from '../hooks/useMapImages';
import { useMarkerTaps } from '../hooks/useMarkerTaps';
import { baseMapStore } from '../stores';
import { Grips, type Draggable } from './Grips';
import { NoMap } from './NoMap';
import { SpotDrawer } from './SpotDrawer';

export type { MapHandle };

interface Props extends FirstView {
  ref?: Ref<MapHandle>;
  /** False makes it a picture, which a page can scroll past. */
  interactive?: boolean;
  /** Sends taps on markers and shapes to `onPress` too, as a drawing tool needs. */
  capturesTaps?: boolean;
  draggable?: Draggable;
  creditsAt?: MapViewProps['creditsAt'];
  onPress?: (place: LatLng, zoom: number) => void;
  onLongPress?: (place: LatLng) => void;
  onMarkerOpened?: (place: LatLng) => void;
  /** Called for the first view too. */
  onRest?: (camera: Camera, viewport: Viewport) => void;
  /** `MapSource`s and `MapMarkers`. */
  children?: ReactNode;
}

const REST_MS = 300;
const CORNER = { left: spacing.sm, bottom: spacing.sm };

/** A map that was panned around the world reports longitudes past 180. */
function wrapped(place: LatLng): LatLng {
  return Math.abs(place.lng) > 180 ? unproject(project(place)) : place;
}

/** The base map, filling its parent. */
export function MapCanvas({ ref, ...props }: Props): ReactElement {
  const { interactive = true, capturesTaps = false, creditsAt = CORNER } = props;
  const styles = useStyles();
  const { map } = useServices().device;
  const view = useRef<MapViewHandle>(null);
  const { camera, size, handle, onMove, onResize } = useCamera(view, props);
  const { taps, spot, closeSpot } = useMarkerTaps(handle, props.onMarkerOpened);
  const { style, isDark } = useBaseStyle();
  const images = useMapImages();
  const setBaseMap = useSetStored(baseMapStore);

  useImperativeHandle(ref, () => handle, [handle]);
  const viewport = useMemo(() => viewportOf(camera, size), [camera, size]);
  const canvas = useMemo(
    () => ({ ...handle, ...taps, isDark, capturesTaps }),
    [handle, taps, isDark, capturesTaps],
  );

  const reportRest = useEffectEvent(() => props.onRest?.(camera, viewport));
  useEffect(() => {
    const timer = setTimeout(() => reportRest(), REST_MS);
    return () => clearTimeout(timer);
  }, [viewport]);

  const press = (place: LatLng): void => props.onPress?.(wrapped(place), handle.camera().zoom);

  if (!map.isAvailable) return <NoMap />;
  return (
    <View
      style={[styles.canvas, !interactive && styles.still]}
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
    >
      <map.View
        ref={view}
        initialCamera={camera}
        baseStyle={style}
        images={images}
        interactive={interactive}
        creditsAt={creditsAt}
        onMove={(moved) => onMove({ ...wrapped(moved), zoom: moved.zoom })}
        onPress={press}
        onLongPress={(place) => props.onLongPress?.(wrapped(place))}
        onStyleFailed={() => setBaseMap({ hasFailed: true })}
      >
        <CanvasContext value={canvas}>
          <ViewportContext value={viewport}>{props.children}</ViewportContext>
        </CanvasContext>
      </map.View>
      {props.draggable && <Grips {...props.draggable} camera={camera} size={size} onTap={press} />}
      {spot && <SpotDrawer entries={spot} onClose={closeSpot} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.tile },
  still: { pointerEvents: 'none' },
}));
