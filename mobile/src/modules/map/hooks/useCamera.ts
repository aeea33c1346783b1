import { positionsOf, type Geometry } from '@muster/domain/geometry/schema';
import {
  boundsOf,
  cameraShowing,
  type Camera,
  type Framing,
  type Size,
} from '@muster/domain/map/viewport';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import type { MapViewHandle } from '@/device/map/types';
import type { MapHandle } from './useCanvas';
import { isFarOut, useFirstCamera, WHOLE_WORLD } from './useFirstCamera';

const GLIDE_MS = 500;
/** How often a moving map works out anew what it shows. */
const FOLLOW_MS = 150;

/** What a map shows first. With neither, it starts where the home map is. */
export interface FirstView {
  fit?: Geometry | null;
  fitFraming?: Framing;
  start?: Camera | null;
}

interface CameraControl {
  camera: Camera;
  size: Size;
  handle: MapHandle;
  onMove: (camera: Camera) => void;
  onResize: (size: Size) => void;
}

function cameraFor(geometry: Geometry, size: Size, framing?: Framing): Camera {
  return cameraShowing(boundsOf(positionsOf(geometry)), size, framing);
}

/** Steers a map view and follows where it is. */
export function useCamera(
  viewRef: RefObject<MapViewHandle | null>,
  { fit, fitFraming, start }: FirstView,
): CameraControl {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const firstCamera = useFirstCamera();
  const [camera, setCamera] = useState(() =>
    fit ? cameraFor(fit, size, fitFraming) : (start ?? firstCamera ?? WHOLE_WORLD),
  );
  const latest = useRef(camera);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMeasured = useRef(false);
  const isPlaced = useRef(camera !== WHOLE_WORLD);

  const moveTo = useCallback(
    (target: Camera, durationMs: number = GLIDE_MS) => {
      isPlaced.current = true;
      viewRef.current?.moveTo(target, durationMs);
    },
    [viewRef],
  );

  // On a first sign-in, the place to start arrives with the first sync.
  useEffect(() => {
    if (firstCamera && !isPlaced.current && isFarOut(latest.current)) moveTo(firstCamera, 0);
  }, [firstCamera, moveTo]);

  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    },
    [],
  );

  const handle = useMemo<MapHandle>(
    () => ({
      camera: () => latest.current,
      moveTo,
      show: (geometry, framing) => moveTo(cameraFor(geometry, size, framing)),
    }),
    [size, moveTo],
  );

  function onMove(moved: Camera): void {
    latest.current = moved;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      setCamera(latest.current);
    }, FOLLOW_MS);
  }

  function onResize({ width, height }: Size): void {
    const isHidden = width === 0 || height === 0;
    if (isHidden) return;
    setSize({ width, height });
    if (fit && !isMeasured.current) moveTo(cameraFor(fit, { width, height }, fitFraming), 0);
    isMeasured.current = true;
  }

  return { camera, size, handle, onMove, onResize };
}
