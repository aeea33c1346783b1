import { metresBetween, toPosition } from '@muster/domain/geometry/distance';
import type { Router } from '@muster/server/modules/routing/router';

const METRES_PER_SECOND = 8;

/** Needs neither roads nor pgRouting, and goes around nothing. */
export const straightLineRouter: Router = {
  async findDrive(_db, { from, to }) {
    const distanceM = Math.round(metresBetween(from, to));
    return {
      distanceM,
      durationS: Math.round(distanceM / METRES_PER_SECOND),
      line: { type: 'LineString', coordinates: [toPosition(from), toPosition(to)] },
      streets: [],
    };
  },
};
