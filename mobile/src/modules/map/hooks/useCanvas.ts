import type { Geometry } from '@muster/domain/geometry/schema';
import type { Camera, Framing, Viewport } from '@muster/domain/map/viewport';
import { createContext, use } from 'react';
import type { Marker } from '../drawing/marker';

export interface MapHandle {
  camera: () => Camera;
  moveTo: (camera: Camera) => void;
  show: (geometry: Geometry, framing?: Framing) => void;
}

export interface MarkerGroup {
  markers: readonly Marker[];
  open: (id: string) => void;
}

/** What a map gives to the sources that are drawn on it. */
export interface Canvas extends MapHandle {
  isDark: boolean;
  /** A tool wants every tap, so sources take none. */
  capturesTaps: boolean;
  /** Makes markers known until the returned function is called. */
  addMarkers: (group: MarkerGroup) => () => void;
  /** Opens a marker, or a list of all the known markers on its spot. */
  pressMarker: (marker: Marker) => void;
  listMarkers: (group: MarkerGroup) => void;
}

export const CanvasContext = createContext<Canvas | null>(null);
export const ViewportContext = createContext<Viewport | null>(null);

function insideCanvas<Value>(value: Value | null): Value {
  if (!value) throw new Error('This belongs inside a MapCanvas.');
  return value;
}

export function useCanvas(): Canvas {
  return insideCanvas(use(CanvasContext));
}

/** Changes a few times a second while the map moves. */
export function useViewport(): Viewport {
  return insideCanvas(use(ViewportContext));
}
