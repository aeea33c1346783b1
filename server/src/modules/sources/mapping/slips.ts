import { metresBetween, toLatLng } from '@muster/domain/geometry/distance';
import { positionsOf, type Geometry, type LatLng } from '@muster/domain/geometry/schema';
import type { RowFault } from '@muster/domain/sources/faults';
import { RowError, SourceError } from '../faults';

const SLIPS = ['missing_minus', 'swapped_from_home'] as const;

const FAR_M = 500_000;
// Another city's records would hardly come this much nearer by chance.
const TIMES_NEARER = 25;

function withMinusSigns({ lat, lng }: LatLng): LatLng[] {
  const [south, west] = [-Math.abs(lat), -Math.abs(lng)];
  return [
    { lat, lng: west },
    { lat: south, lng },
    { lat: south, lng: west },
  ];
}

/** Refuses a far place only if it would be near home with a minus sign, or with its axes swapped. */
export function checkForSlip(geometry: Geometry, home: LatLng | undefined): void {
  const [first] = positionsOf(geometry);
  if (!home || !first) return;
  const written = toLatLng(first);
  const distanceM = metresBetween(written, home);
  if (distanceM < FAR_M) return;

  const isNear = (place: LatLng): boolean => metresBetween(place, home) < distanceM / TIMES_NEARER;
  const swapped = { lat: written.lng, lng: written.lat };
  const detail = `${written.lat}, ${written.lng}`;
  if (withMinusSigns(written).some(isNear)) throw new RowError('missing_minus', detail);
  if (Math.abs(swapped.lat) <= 90 && [swapped, ...withMinusSigns(swapped)].some(isNear)) {
    throw new RowError('swapped_from_home', detail);
  }
}

/** When most records have the same slip, the others cannot be trusted either. */
export function checkForCommonSlip(refused: RowFault[], usableCount: number): void {
  for (const slip of SLIPS) {
    const rows = refused.filter(({ code }) => code === slip);
    if (rows.length > usableCount) throw new SourceError(slip, rows[0]?.detail);
  }
}
