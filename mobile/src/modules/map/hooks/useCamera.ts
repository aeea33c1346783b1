import { positionsOf, type Geometry } from '@muster/domain/geometry/schema';
import {
  boundsOf,
  cameraShowing,
  type Camera,
  type Framing,
  type Size,
} from '@muster/domain/map/viewport';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import type { MapViewHandle } from '@/device/map/types';
import type { MapHandle } from './useCanvas';
import { useFirstCamera, WHOLE_WORLD } from './useFirstCamera';

const GLIDE_MS = 500;
/** How often a moving map works out anew what it shows. */
const FOLLOW_MS = 150;

/** What a map shows first. With neither, it starts where the home map is. */
export interface FirstView {
  fit?: Geometry | null;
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
  view: RefObject<MapViewHandle | null>,
  { fit, start }: FirstView,
): CameraControl {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const firstCamera = useFirstCamera();
  const [camera, setCamera] = useState(() =>
    fit ? cameraFor(fit, size) : (start ?? firstCamera ?? WHOLE_WORLD),
  );
  const latest = useRef(camera);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMeasured = useRef(false);

  // On a first sign-in, the place to start arrives with the first sync.
  useEffect(() => {
    const isStillFarOut = latest.current.zoom < WHOLE_WORLD.zoom + 1;
    if (firstCamera && isStillFarOut) view.current?.moveTo(firstCamera, 0);
  }, [firstCamera, view]);

  useEffect(() => () => clearTimeout(timer.current), []);

  const handle = useMemo<MapHandle>(
    () => ({
      camera: () => latest.current,
      moveTo: (target) => view.current?.moveTo(target, GLIDE_MS),
      show: (geometry, framing) =>
        view.current?.moveTo(cameraFor(geometry, size, framing), GLIDE_MS),
    }),
    [size, view],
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
    if (fit && !isMeasured.current) view.current?.moveTo(cameraFor(fit, { width, height }), 0);
    isMeasured.current = true;
  }

  return { camera, size, handle, onMove, onResize };
}
