import { area } from '@turf/area';
import { length } from '@turf/length';
import type { Geometry, Position } from './schema';

/** Along every line, or around every outline and hole. */
export function lengthM(geometry: Geometry): number {
  return length({ type: 'Feature', geometry, properties: null }, { units: 'meters' });
}

/** Of every part, less the holes. Zero for points and lines. */
export function areaM2(geometry: Geometry): number {
  return area(geometry);
}

type Edge = [Position, Position];

function straddles([from, to]: Edge, [first, second]: Edge): boolean {
  const sideOf = ([x, y]: Position): number =>
    Math.sign((to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]));
  return sideOf(first) * sideOf(second) < 0;
}

/** Such an outline has no true area: its loops would cancel each other out. */
export function crossesItself(corners: Position[]): boolean {
  const edges = corners.map((corner, index): Edge => [corners.at(index - 1) ?? corner, corner]);
  return edges.some((a) => edges.some((b) => straddles(a, b) && straddles(b, a)));
}
