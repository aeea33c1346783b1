import type { Position } from '@muster/domain/geometry/schema';
import type { Extract } from './extract';
import { courseThrough, type Road } from './road';
import { drivingOn } from './wayTags';

export type Way = Pick<Road, 'name' | 'isOneWay' | 'speedKph'> & { nodes: WayNode[] };

interface WayNode {
  id: number;
  /** How many times ways pass it. */
  uses: number;
  /** Missing where the extract cuts a way off. */
  position?: Position;
}

/** Reads the extract twice, so that only the nodes of roads are ever held in memory. */
export async function readWays(extract: Extract, report: (step: string) => void): Promise<Way[]> {
  const nodes = new Map<number, WayNode>();
  const ways: Way[] = [];

  function passNode(osmId: number): WayNode {
    const node = nodes.get(osmId) ?? { id: nodes.size + 1, uses: 0 };
    node.uses += 1;
    nodes.set(osmId, node);
    return node;
  }

  report('Reading the roads');
  await extract((item) => {
    const driving = item.type === 'way' && drivingOn(item.tags ?? {});
    if (!driving) return;
    const { name, direction, speedKph } = driving;
    const refs = direction === 'backward' ? [...item.refs].reverse() : item.refs;
    ways.push({ name, speedKph, isOneWay: direction !== 'both', nodes: refs.map(passNode) });
  });

  report(`Reading the course of ${ways.length.toLocaleString('en-US')} roads`);
  await extract((item) => {
    if (item.type !== 'node') return;
    const node = nodes.get(item.id);
    if (node) node.position = [item.lon, item.lat];
  });
  return ways;
}

export function splitAtJunctions({ nodes, ...driving }: Way): Omit<Road, 'id'>[] {
  const roads: Omit<Road, 'id'>[] = [];
  let source = 0;
  let course: Position[] = [];

  nodes.forEach(({ id, uses, position }, index) => {
    if (!position) return;
    if (course.length === 0) source = id;
    course.push(position);

    const isLast = !nodes[index + 1]?.position;
    if (!isLast && uses === 1) return;
    if (course.length > 1) roads.push({ ...driving, source, target: id, ...courseThrough(course) });
    source = id;
    course = isLast ? [] : [position];
  });
  return roads;
}
