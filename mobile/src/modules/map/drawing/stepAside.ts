import type { LatLng } from '@muster/domain/geometry/schema';
import { placeAtOffset, pointsBetween, worldPointsAt } from '@muster/domain/map/viewport';

/** Markers this far apart on the screen both show whole. */
const CLEAR_POINTS = 38;

// Clockwise from north, best first. None leads straight down, where the other marker has its label.
const BEARINGS = [45, -45, 90, -90, 0, 125, -125];

/** The shortest first, so that a marker stays as near its place as it can. */
const STEPS = [14, 28, 42, 56].flatMap((points) =>
  BEARINGS.map((degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return { x: points * Math.sin(angle), y: -points * Math.cos(angle) };
  }),
);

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
  const step = STEPS.find((each) => isFree(placeAtOffset(place, each, zoom)));
  return step ? placeAtOffset(place, step, zoom) : place;
}
