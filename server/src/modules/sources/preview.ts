import type { Preview } from '@muster/domain/sources/preview';
import type { Queryable } from '../../database/database';
import { SourceError } from './faults';
import { nothingMapped, type Item, type Mapped } from './item';
import { unpack } from './packing';
import { checkMapped, placeItems } from './placing';

const SAMPLE_COUNT = 50;
const REFUSAL_COUNT = 5;

function describe(mapped: Mapped): Preview {
  const { fields, fieldMap, hasShapes, recordPaths, metrics, lockedVideoCount, fault } = mapped;
  const nothingUsable = { usableCount: 0, refusedCount: 0, samples: [], refused: [] };
  return {
    fields,
    fieldMap,
    hasShapes,
    recordPaths,
    metrics,
    lockedVideoCount,
    tooOldCount: mapped.tooOldCount,
    endedCount: mapped.endedCount,
    fault,
    coordinateSystem: null,
    ...nothingUsable,
  };
}

function toSample({ row, title, geometry, props, measurement }: Item): Preview['samples'][number] {
  const reading = measurement && {
    value: `${measurement.readings.at(-1)?.value} ${measurement.unit}`.trim(),
  };
  return { row, title, geometry, props: { ...reading, ...props } };
}

/** Goes the way of a real import or poll, as far as its first chunk, and saves nothing. */
export async function previewSource(
  db: Queryable,
  read: () => Promise<Mapped>,
  { repairs }: { repairs: boolean },
): Promise<Preview> {
  let mapped = nothingMapped;
  try {
    mapped = await read();
    const coordinateSystem = await checkMapped(db, mapped);
    const firstItems = mapped.chunks.slice(0, 1).flatMap(unpack);
    const placed = await placeItems(db, firstItems, { epsg: mapped.epsg, repairs });
    const refused = [...mapped.refused, ...placed.refused];
    return {
      ...describe(mapped),
      coordinateSystem,
      usableCount: mapped.itemCount - placed.refused.length + mapped.notices.length,
      refusedCount: refused.length,
      refused: refused.slice(0, REFUSAL_COUNT),
      samples: placed.items.slice(0, SAMPLE_COUNT).map(toSample),
    };
  } catch (error) {
    if (error instanceof SourceError) return { ...describe(mapped), fault: error.fault };
    throw error;
  }
}
