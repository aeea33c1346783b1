import type { Extract, OsmItem } from '@muster/server/modules/routing/roads/extract';
import type { Tags } from '@muster/server/modules/routing/roads/wayTags';
import { metresAway } from './builders';

type Corner = [east: number, north: number];

/** Its corners are in metres from the town's centre. Streets meet where they share one. */
export interface Street {
  tags: Tags;
  corners: Corner[];
}

export function street(name: string, corners: Corner[], tags: Tags = {}): Street {
  return { corners, tags: { highway: 'residential', name, ...tags } };
}

/** A square of 100 m blocks, northeast of the town's centre. */
export function streetGrid(blocks: number): Street[] {
  const steps = Array.from({ length: blocks + 1 }, (_, index) => index * 100);
  return steps.flatMap((at, number) => {
    const eastward = steps.map((east): Corner => [east, at]);
    const northward = steps.map((north): Corner => [at, north]);
    return [street(`Street ${number}`, eastward), street(`Avenue ${number}`, northward)];
  });
}

export function osmItemsOf(streets: Street[]): OsmItem[] {
  const nodes = new Map<string, OsmItem & { type: 'node' }>();

  function nodeIdAt(corner: Corner): number {
    const { lat, lng } = metresAway(...corner);
    const node = nodes.get(corner.join()) ?? { type: 'node', id: nodes.size + 1, lat, lon: lng };
    nodes.set(corner.join(), node);
    return node.id;
  }

  const ways = streets.map(({ tags, corners }): OsmItem => ({
    type: 'way',
    tags,
    refs: corners.map(nodeIdAt),
  }));
  return [...nodes.values(), ...ways];
}

export function extractOf(streets: Street[]): Extract {
  const items = osmItemsOf(streets);
  return async (visit) => items.forEach(visit);
}
