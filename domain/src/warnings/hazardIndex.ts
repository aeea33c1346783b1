import { bbox } from '@turf/bbox';
import RBush, { type BBox } from 'rbush';
import type { Hazard } from './hazard';
import type { Move } from './move';

// A little short, so that a box is never too small.
const METRES_PER_DEGREE = 111_000;
const HIGHEST_LATITUDE = 89.99;

function widen({ minX, minY, maxX, maxY }: BBox, metres: number): BBox {
  const north = metres / METRES_PER_DEGREE;
  const latitude = Math.min(HIGHEST_LATITUDE, Math.max(-minY, maxY) + north);
  const east = north / Math.cos((latitude * Math.PI) / 180);
  return { minX: minX - east, minY: minY - north, maxX: maxX + east, maxY: maxY + north };
}

/** The box around a move, and its twin a turn of the globe away for hazards across the antimeridian. */
export function boxesAround({ from, to }: Move, metres: number): BBox[] {
  const [minX, maxX] = [Math.min(from.lng, to.lng), Math.max(from.lng, to.lng)];
  const [minY, maxY] = [Math.min(from.lat, to.lat), Math.max(from.lat, to.lat)];
  const box = widen({ minX, minY, maxX, maxY }, metres);
  const turn = to.lng > 0 ? -360 : 360;
  return [box, { ...box, minX: box.minX + turn, maxX: box.maxX + turn }];
}

export class HazardIndex<Item extends Hazard> {
  private readonly tree = new RBush<BBox & { hazard: Item }>();

  constructor(hazards: Item[]) {
    const entries = hazards.map((hazard) => {
      const [minX, minY, maxX, maxY] = bbox(hazard.geometry);
      return { ...widen({ minX, minY, maxX, maxY }, hazard.hazardRadiusM), hazard };
    });
    this.tree.load(entries);
  }

  /** Every hazard whose zone comes within `metres` of the move, and a few that lie farther. */
  near(move: Move, metres: number): Item[] {
    const entries = boxesAround(move, metres).flatMap((box) => this.tree.search(box));
    return [...new Set(entries)].map(({ hazard }) => hazard);
  }
}
