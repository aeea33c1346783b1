import type { LatLng } from '@muster/domain/geometry/schema';
import { findNearby } from '@muster/domain/map/nearby';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { reportProgressRecords } from '@muster/domain/reports/report';
import { isOpenReport } from '@muster/domain/reports/steps';
import type { Records } from '@/store/records';

const NEARBY_M = 150;
const MOST_SHOWN = 5;

/** What the city already knows of this type near a place, and has not fixed. Nearest first. */
export function findSimilar(records: Records, typeId: string, place: LatLng): MapObject[] {
  const alike = records.all(objectRecords).filter((object) => object.typeId === typeId);
  return findNearby(alike, place, () => NEARBY_M)
    .filter(({ id }) => {
      const progress = records.get(reportProgressRecords, id);
      return !progress || isOpenReport(progress);
    })
    .slice(0, MOST_SHOWN)
    .map(({ object }) => object);
}
