import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Tags } from './wayTags';

export type OsmItem =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

/** Goes through an extract from its start, and may be called again. */
export type Extract = (visit: (item: OsmItem) => void) => Promise<void>;

export function pbfExtract(path: string): Extract {
  const damaged = (): Error => new Error(`${path} is not a whole OpenStreetMap PBF file.`);

  return async (visit) => {
    const parser = new OSMTransform({ withTags: { node: false, way: true, relation: false } });
    // The parser throws at a damaged file. Fed by a pipe, it would throw where nothing can catch.
    for await (const chunk of createReadStream(path)) {
      try {
        parser.write(chunk);
        for (let batch = parser.read(); batch; batch = parser.read()) batch.forEach(visit);
      } catch {
        throw damaged();
      }
    }
    await finished(parser.end().resume()).catch(() => Promise.reject(damaged()));
  };
}
