import { assignRows, type Frame, type Rows } from '@muster/domain/ar/layout';
import type { Sighting } from '@muster/domain/ar/sightings';
import { useState } from 'react';

/** Each arrangement starts from the one before it. */
export function useRows(sightings: Sighting[], frame: Frame): Rows {
  const [last, setLast] = useState(() => ({
    sightings,
    frame,
    rows: assignRows(sightings, frame),
  }));
  if (last.sightings !== sightings || last.frame !== frame) {
    setLast({ sightings, frame, rows: assignRows(sightings, frame, last.rows) });
  }
  return last.rows;
}
