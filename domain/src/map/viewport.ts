import type { Bounds } from '../geometry/bounds';
import type { LatLng, Position } from '../geometry/schema';

/** The map is always flat with north up, so these three numbers say all about the camera. */
export interface Camera extends LatLng {
  zoom: number;
}

/** In points on the screen. */
export interface Size {
  width: number;
  height: number;
}

/** In points on the screen, rightwards and downwards. */
export interface Offset {
  x: number;
  y: number;
}

/** How many points of each edge of the map lie under bars and sheets. */
export type Covered = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** A place on the Web Mercator square, from 0 at the northwest corner to 1 at the southeast. */
export interface Flat {
  x: number;
  y: number;
}

export const MAX_ZOOM = 20;
export const STREET_ZOOM = 16;

const MAX_LATITUDE = 85.051128;
const WORLD_POINTS_AT_ZOOM_0 = 512;
const FIT_MARGIN_POINTS = 40;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function worldPointsAt(zoom: number): number {
  return WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom;
}

export function project({ lat, lng }: LatLng): Flat {
  const sine = Math.sin((clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unproject({ x, y }: Flat): LatLng {
  const wrappedX = x < 0 || x > 1 ? x - Math.floor(x) : x;
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (wrappedX - 0.5) * 360,
  };
}

/** How far apart two places are on the screen. */
export function pointsBetween(from: LatLng, to: LatLng, zoom: number): number {
  const { x, y } = offsetBetween(from, to, zoom);
  return Math.hypot(x, y);
}

/** How far right of `from` and below it a place lies on the screen. */
export function offsetBetween(from: LatLng, to: LatLng, zoom: number): Offset {
  const [a, b] = [project(from), project(to)];
  const theShortWayRound = b.x - a.x - Math.round(b.x - a.x);
  return { x: theShortWayRound * worldPointsAt(zoom), y: (b.y - a.y) * worldPointsAt(zoom) };
}

export function placeAtOffset(from: LatLng, offset: Offset, zoom: number): LatLng {
  const { x, y } = project(from);
  const world = worldPointsAt(zoom);
  return unproject({ x: x + offset.x / world, y: y + offset.y / world });
}

function boundsAround({ x, y }: Flat, halfWidth: number, halfHeight: number): Bounds {
  const southwest = unproject({ x: x - halfWidth, y: y + halfHeight });
  const northeast = unproject({ x: x + halfWidth, y: y - halfHeight });
  const spansHalfTheWorld = halfWidth >= 0.25;
  if (spansHalfTheWorld) return [-180, southwest.lat, 180, northeast.lat];
  return [southwest.lng, southwest.lat, northeast.lng, northeast.lat];
}

export function viewportOf(camera: Camera, { width, height }: Size): Viewport {
  const world = worldPointsAt(camera.zoom);
  const bounds = boundsAround(project(camera), width / world / 2, height / world / 2);
  return { bounds, zoom: camera.zoom };
}

/** The same view, `factor` times as wide and as tall. */
export function widened([west, south, east, north]: Bounds, factor: number): Bounds {
  const start = project({ lng: west, lat: north });
  const end = project({ lng: east < west ? east + 360 : east, lat: south });
  const centre = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return boundsAround(centre, (end.x - centre.x) * factor, (end.y - centre.y) * factor);
}

export function boundsOf(positions: Position[]): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const [lng, lat] of positions) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export interface Framing {
  covered?: Covered;
  maxZoom?: number;
}

/** The camera that shows all of `bounds` in the middle of the map's uncovered part. */
export function cameraShowing(bounds: Bounds, size: Size, framing: Framing = {}): Camera {
  const [west, south, east, north] = bounds;
  const { top = 0, right = 0, bottom = 0, left = 0 } = framing.covered ?? {};
  const start = project({ lng: west, lat: north });
  const end = project({ lng: east, lat: south });

  function zoomToFit(span: number, points: number): number {
    const room = Math.max(FIT_MARGIN_POINTS, points - 2 * FIT_MARGIN_POINTS);
    return Math.log2(room / span / WORLD_POINTS_AT_ZOOM_0);
  }
  const fittingZoom = Math.min(
    zoomToFit(end.x - start.x, size.width - left - right),
    zoomToFit(end.y - start.y, size.height - top - bottom),
  );
  const zoom = clamp(fittingZoom, 0, framing.maxZoom ?? STREET_ZOOM);

  const world = worldPointsAt(zoom);
  const x = (start.x + end.x + (right - left) / world) / 2;
  const y = (start.y + end.y + (bottom - top) / world) / 2;
  return { ...unproject({ x, y }), zoom };
}
