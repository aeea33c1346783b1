import RBush, { type BBox } from 'rbush';
import { splitAtAntimeridian, type Bounds } from '../geometry/bounds';
import { positionsOf, type Geometry } from '../geometry/schema';
import { OVERDRAW } from './culling';
import { boundsOf, pointsBetween, widened, type Viewport } from './viewport';

const SMALLEST_DRAWN_POINTS = 16;
const MOST_SHAPES = 600;
const MOST_CORNERS = 100_000;

interface Entry extends BBox {
  id: string;
  pointsAtZoom0: number;
  cornerCount: number;
}

function toBox([minX, minY, maxX, maxY]: Bounds): BBox {
  return { minX, minY, maxX, maxY };
}

/** Finds the lines and areas to draw in a view. Each also has a marker, which stands for it otherwise. */
export class ShapeIndex {
  private readonly tree = new RBush<Entry>();
  private readonly entries = new Map<string, Entry>();
  /** The tree takes many entries at once far faster than one by one. */
  private readonly arrivals = new Set<Entry>();

  set(id: string, geometry: Geometry): void {
    this.delete(id);
    if (geometry.type === 'Point' || geometry.type === 'MultiPoint') return;

    const corners = positionsOf(geometry);
    const bounds = boundsOf(corners);
    const [west, south, east, north] = bounds;
    const pointsAtZoom0 = pointsBetween({ lng: west, lat: south }, { lng: east, lat: north }, 0);
    const entry = { ...toBox(bounds), id, pointsAtZoom0, cornerCount: corners.length };
    this.entries.set(id, entry);
    this.arrivals.add(entry);
  }

  delete(id: string): void {
    const entry = this.entries.get(id);
    if (entry && !this.arrivals.delete(entry)) this.tree.remove(entry);
    this.entries.delete(id);
  }

  /** Largest first. Specks are left out, and so are the smallest in a view too full to draw. */
  idsIn({ bounds, zoom }: Viewport): string[] {
    this.tree.load([...this.arrivals]);
    this.arrivals.clear();

    const smallest = SMALLEST_DRAWN_POINTS / 2 ** zoom;
    const largestFirst = splitAtAntimeridian(widened(bounds, OVERDRAW))
      .flatMap((half) => this.tree.search(toBox(half)))
      .filter(({ pointsAtZoom0 }) => pointsAtZoom0 >= smallest)
      .sort((a, b) => b.pointsAtZoom0 - a.pointsAtZoom0);

    const ids = new Set<string>();
    let cornersLeft = MOST_CORNERS;
    for (const { id, cornerCount } of largestFirst.slice(0, MOST_SHAPES)) {
      if (cornerCount > cornersLeft) continue;
      cornersLeft -= cornerCount;
      ids.add(id);
    }
    return [...ids];
  }
}
