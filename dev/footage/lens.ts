/** Metres east, north and up from the middle of a crossroads. */
export type Spot = [east: number, north: number, up: number];

export const PICTURE = { width: 768, height: 432 };

/** Where a camera hangs, as seen from the middle of the crossroads, at which it looks. */
export interface Viewpoint {
  bearing: number;
  elevation: number;
  /** Pixels to a metre in the middle of the picture. */
  zoom: number;
}

/** Where a spot falls in the picture, and how many pixels a metre takes there. */
export type Lens = (spot: Spot) => { x: number; y: number; scale: number };

/** Far enough that nothing lies behind the camera. */
const DISTANCE_M = 130;

const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number): number => sin(degrees + 90);

export function lensAt({ bearing, elevation, zoom }: Viewpoint): Lens {
  return ([east, north, up]) => {
    const nearer = east * sin(bearing) + north * cos(bearing);
    const right = north * sin(bearing) - east * cos(bearing);
    const lower = nearer * sin(elevation) - up * cos(elevation);
    const depth = DISTANCE_M - nearer * cos(elevation) - up * sin(elevation);
    const scale = (zoom * DISTANCE_M) / depth;
    return { x: PICTURE.width / 2 + right * scale, y: PICTURE.height * 0.6 + lower * scale, scale };
  };
}
