import { splitAtAntimeridian, type Bounds } from '../geometry/bounds';
import type { LatLng } from '../geometry/schema';
import { clamp, project, type Flat } from './viewport';

/** One marker of the thing with this id. */
export interface Pin extends LatLng, Flat {
  id: string;
}

/** A square of the map, at its northwest corner, that knows how many pins it holds and where. */
export interface Cell extends Flat {
  size: number;
  count: number;
  sumX: number;
  sumY: number;
  /** Null once they have been handed down to its quarters. */
  pins: Set<Pin> | null;
  quarters: (Cell | undefined)[];
}

const PINS_WORTH_SPLITTING = 32;
/** About half a metre. */
const SMALLEST_CELL = 2 ** -26;

function emptyCell(x: number, y: number, size: number): Cell {
  return { x, y, size, count: 0, sumX: 0, sumY: 0, pins: new Set(), quarters: [] };
}

function quarterIndex(cell: Cell, pin: Pin): number {
  const half = cell.size / 2;
  return (pin.x >= cell.x + half ? 1 : 0) + (pin.y >= cell.y + half ? 2 : 0);
}

function quarterFor(cell: Cell, pin: Pin): Cell {
  const index = quarterIndex(cell, pin);
  const half = cell.size / 2;
  cell.quarters[index] ??= emptyCell(
    cell.x + (index % 2) * half,
    cell.y + Math.floor(index / 2) * half,
    half,
  );
  return cell.quarters[index];
}

function add(cell: Cell, pin: Pin): void {
  cell.count += 1;
  cell.sumX += pin.x;
  cell.sumY += pin.y;
  if (!cell.pins) return add(quarterFor(cell, pin), pin);
  cell.pins.add(pin);
  if (cell.count > PINS_WORTH_SPLITTING && cell.size > SMALLEST_CELL) split(cell);
}

function remove(cell: Cell, pin: Pin): void {
  cell.count -= 1;
  cell.sumX -= pin.x;
  cell.sumY -= pin.y;
  if (cell.pins) return void cell.pins.delete(pin);
  const quarter = quarterFor(cell, pin);
  if (quarter.count === 1) cell.quarters[quarterIndex(cell, pin)] = undefined;
  else remove(quarter, pin);
}

function split(cell: Cell): void {
  cell.pins?.forEach((pin) => add(quarterFor(cell, pin), pin));
  cell.pins = null;
}

export function pinsOf(cell: Cell, found: Pin[] = []): Pin[] {
  cell.pins?.forEach((pin) => found.push(pin));
  for (const quarter of cell.quarters) if (quarter) pinsOf(quarter, found);
  return found;
}

interface Box {
  start: Flat;
  end: Flat;
}

function boxesOf(bounds: Bounds): Box[] {
  return splitAtAntimeridian(bounds).map(([west, south, east, north]) => ({
    start: project({ lng: west, lat: north }),
    end: project({ lng: east, lat: south }),
  }));
}

function touches({ start, end }: Box, { x, y }: Flat, size: number = 0): boolean {
  return x <= end.x && x + size >= start.x && y <= end.y && y + size >= start.y;
}

/**
 * A quadtree whose cells are the screen grids of all zoom levels. A changed pin updates one cell on
 * each level, and a view reads only the cells that it shows, however many pins they hold.
 */
export class MarkerGrid {
  private readonly world = emptyCell(0, 0, 1);
  private readonly pinsById = new Map<string, Pin[]>();

  set(id: string, places: LatLng[]): void {
    this.delete(id);
    const pins = places.map((place) => {
      const { x, y } = project(place);
      return { id, lat: place.lat, lng: place.lng, x, y: clamp(y, 0, 1) };
    });
    for (const pin of pins) add(this.world, pin);
    this.pinsById.set(id, pins);
  }

  delete(id: string): void {
    this.pinsById.get(id)?.forEach((pin) => remove(this.world, pin));
    this.pinsById.delete(id);
  }

  /** The pins within the bounds, or null as soon as there prove to be more than `most`. */
  pinsIn(bounds: Bounds, most: number): Pin[] | null {
    const found: Pin[] = [];
    function search(cell: Cell | undefined, box: Box): void {
      if (!cell || found.length > most || !touches(box, cell, cell.size)) return;
      cell.pins?.forEach((pin) => touches(box, pin) && found.push(pin));
      for (const quarter of cell.quarters) search(quarter, box);
    }
    for (const box of boxesOf(bounds)) search(this.world, box);
    return found.length > most ? null : found;
  }

  /** The occupied cells that touch the bounds, in the coarsest grid with cells of at most `size`. */
  cellsIn(bounds: Bounds, size: number): Cell[] {
    const boxes = boxesOf(bounds);
    const found: Cell[] = [];
    function search(cell: Cell | undefined): void {
      if (!cell?.count || !boxes.some((box) => touches(box, cell, cell.size))) return;
      if (cell.size <= size) return void found.push(cell);
      split(cell);
      cell.quarters.forEach(search);
    }
    search(this.world);
    return found;
  }
}
