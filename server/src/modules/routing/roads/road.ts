import { metresBetween, nearestTo, toLatLng, toPosition } from '@muster/domain/geometry/distance';
import type { LatLng, Position } from '@muster/domain/geometry/schema';
import type { Line } from '@muster/domain/routing/route';

/** A stretch between two junctions. */
export interface Road {
  id: number;
  source: number;
  target: number;
  name: string;
  isOneWay: boolean;
  speedKph: number;
  lengthM: number;
  line: Line;
}

export function lineThrough(coordinates: Position[]): Line {
  return { type: 'LineString', coordinates };
}

export function courseThrough(coordinates: Position[]): Pick<Road, 'line' | 'lengthM'> {
  const places = coordinates.map(toLatLng);
  const steps = places.map((place, index) => metresBetween(places[index - 1] ?? place, place));
  return { line: lineThrough(coordinates), lengthM: steps.reduce((sum, step) => sum + step, 0) };
}

/** Cuts a road in two with a new junction at its nearest spot to `place`. */
export function cutRoad(road: Road, place: LatLng, junction: number): [Road, Road] {
  const { coordinates } = road.line;
  const distances = coordinates
    .slice(1)
    .map(
      (_, index) => nearestTo(place, lineThrough(coordinates.slice(index, index + 2))).distanceM,
    );
  const cutAt = distances.indexOf(Math.min(...distances)) + 1;
  const spot = toPosition(nearestTo(place, road.line).spot);
  return [
    { ...road, target: junction, ...courseThrough([...coordinates.slice(0, cutAt), spot]) },
    { ...road, source: junction, ...courseThrough([spot, ...coordinates.slice(cutAt)]) },
  ];
}
