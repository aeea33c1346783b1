import type { LatLng } from '../geometry/schema';
import { pinsOf, type Cell, type MarkerGrid, type Pin } from './markerGrid';
import { clamp, unproject, widened, worldPointsAt, type Viewport } from './viewport';

export const MOST_MARKERS_IN_VIEW = 200;

/** A grid's cells are between half this and this wide on the screen, as the zoom varies. */
const LARGEST_CELL_POINTS = 180;
const CLUSTER_RADIUS_POINTS = 26;
/** Markers are also drawn around the view, so that a pan does not reveal bare ground. */
export const OVERDRAW = 1.5;
const MOST_MARKERS_WITH_OVERDRAW = 3 * MOST_MARKERS_IN_VIEW;

export interface Cluster extends LatLng {
  count: number;
  pins: () => Pin[];
}

export interface Culled {
  pins: Pin[];
  clusters: Cluster[];
}

/** A cluster stands amid its pins, but far enough inside its cell never to overlap another. */
function clusterOf(cell: Cell, zoom: number): Cluster {
  const { count, size } = cell;
  const margin = CLUSTER_RADIUS_POINTS / worldPointsAt(zoom);
  const x = clamp(cell.sumX / count, cell.x + margin, cell.x + size - margin);
  const y = clamp(cell.sumY / count, cell.y + margin, cell.y + size - margin);
  return { ...unproject({ x, y }), count, pins: () => pinsOf(cell) };
}

/** Every marker by itself, or clusters by screen grid when more than 200 fall in the view. */
export function cull(grid: MarkerGrid, { bounds, zoom }: Viewport): Culled {
  const around = widened(bounds, OVERDRAW);
  const inView = grid.pinsIn(bounds, MOST_MARKERS_IN_VIEW);
  if (inView)
    return { pins: grid.pinsIn(around, MOST_MARKERS_WITH_OVERDRAW) ?? inView, clusters: [] };

  const cells = grid.cellsIn(around, LARGEST_CELL_POINTS / worldPointsAt(zoom));
  return {
    pins: cells.filter(({ count }) => count === 1).flatMap((cell) => pinsOf(cell)),
    clusters: cells.filter(({ count }) => count > 1).map((cell) => clusterOf(cell, zoom)),
  };
}
