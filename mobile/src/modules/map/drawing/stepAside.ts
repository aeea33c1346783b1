import type { LatLng } from '@muster/domain/geometry/schema';
import { placeAtOffset, pointsBetween, worldPointsAt } from '@muster/domain/map/viewport';

/** Markers this far apart on the screen both show whole. */
const CLEAR_POINTS = 38;

const UP_AND_RIGHT = { x: 30, y: -30 };

// Best first. None lies straight below, where the other marker has its label.
const STEPS = [
  UP_AND_RIGHT,
  { x: -30, y: -30 },
  { x: 42, y: 0 },
  { x: -42, y: 0 },
  { x: 42, y: 30 },
  { x: -42, y: 30 },
];

/** Where to draw a marker so that it covers none of the others: at its place, or a step away. */
export function stepAside({ lat, lng }: LatLng, others: readonly LatLng[], zoom: number): LatLng {
  const place = { lat, lng };
  // Longitude alone rules out most of the others, and costs far less than projecting them.
  const clearDegrees = (360 * CLEAR_POINTS) / worldPointsAt(zoom);
  const isFree = (spot: LatLng): boolean =>
    others.every(
      (other) =>
        Math.abs(other.lng - spot.lng) >= clearDegrees ||
        pointsBetween(spot, other, zoom) >= CLEAR_POINTS,
    );

  if (isFree(place)) return place;
  const step = STEPS.find((each) => isFree(placeAtOffset(place, each, zoom))) ?? UP_AND_RIGHT;
  return placeAtOffset(place, step, zoom);
}
