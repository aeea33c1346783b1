import { toLatLng, toPosition } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import {
  withCorner,
  withCornerMoved,
  withKind,
  withoutCorner,
  type Sketch,
  type SketchKind,
} from '@muster/domain/geometry/sketch';
import { pointsBetween } from '@muster/domain/map/viewport';
import { useState } from 'react';
import { GRIP_RADIUS, type Draggable } from '../components/Grips';

export interface Sketching {
  /** With a corner that is being dragged at the finger. */
  sketch: Sketch;
  corners: Draggable;
  /** The corner that was picked up, which the next tap puts down. */
  heldIndex: number | null;
  canUndo: boolean;
  tap: (place: LatLng, zoom: number) => void;
  /** Moves the held corner there, or else adds one. */
  put: (place: LatLng) => void;
  removeHeld: () => void;
  setKind: (kind: SketchKind) => void;
  clear: () => void;
  undo: () => void;
  /** Unlike `clear`, this cannot be undone. */
  startOver: (sketch: Sketch) => void;
}

/** A corner is moved by dragging it, or by two taps, which is easier in gloves. */
export function useSketching(sketch: Sketch, onChange: (sketch: Sketch) => void): Sketching {
  const [history, setHistory] = useState<Sketch[]>([]);
  const [heldIndex, setHeldIndex] = useState<number | null>(null);
  const [midDrag, setMidDrag] = useState<Sketch | null>(null);

  function change(changed: Sketch, past: Sketch[] = [...history, sketch]): void {
    setHistory(past);
    setHeldIndex(null);
    setMidDrag(null);
    onChange(changed);
  }

  function put(place: LatLng): void {
    const corner = toPosition(place);
    change(
      heldIndex === null ? withCorner(sketch, corner) : withCornerMoved(sketch, heldIndex, corner),
    );
  }

  function tap(place: LatLng, zoom: number): void {
    const gaps = sketch.corners.map((corner) => pointsBetween(place, toLatLng(corner), zoom));
    const smallestGap = Math.min(...gaps);
    if (sketch.kind === 'point' || heldIndex !== null || smallestGap > GRIP_RADIUS) put(place);
    else setHeldIndex(gaps.indexOf(smallestGap));
  }

  // A restored draft has no history, so there undo takes back the last corner.
  function undo(): void {
    const earlier = history.at(-1) ?? withoutCorner(sketch, sketch.corners.length - 1);
    change(earlier, history.slice(0, -1));
  }

  return {
    sketch: midDrag ?? sketch,
    corners: {
      places: sketch.corners.map(toLatLng),
      onDrag: (index, place) => setMidDrag(withCornerMoved(sketch, index, toPosition(place))),
      onDrop: (index, place) => change(withCornerMoved(sketch, index, toPosition(place))),
    },
    heldIndex,
    canUndo: history.length > 0 || (sketch.kind !== 'point' && sketch.corners.length > 0),
    tap,
    put,
    undo,
    startOver: (fresh) => change(fresh, []),
    removeHeld: () => heldIndex !== null && change(withoutCorner(sketch, heldIndex)),
    setKind: (kind) => change(withKind(sketch, kind)),
    clear: () => change({ ...sketch, corners: [] }),
  };
}
