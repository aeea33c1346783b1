import type { Geometry } from '@muster/domain/geometry/schema';
import { atBlock } from './grid';

export function point(east: number, north: number): Geometry {
  return { type: 'Point', coordinates: atBlock(east, north) };
}

export function line(...corners: [east: number, north: number][]): Geometry {
  return { type: 'LineString', coordinates: corners.map((corner) => atBlock(...corner)) };
}

export function area(west: number, south: number, east: number, north: number): Geometry {
  const start = atBlock(west, south);
  const outline = [start, atBlock(east, south), atBlock(east, north), atBlock(west, north), start];
  return { type: 'Polygon', coordinates: [outline] };
}
