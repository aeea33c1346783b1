import type { Fix } from '@muster/domain/geometry/fix';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { LivePosition } from '@muster/domain/positions/position';
import { randomUUID } from 'node:crypto';
import { metresAway } from './builders';
import type { Caller } from './caller';

export function fixAt(place: LatLng, msFromNow: number = 0): Fix {
  const recordedAt = new Date(Date.now() + msFromNow).toISOString();
  return { accuracyM: 5, heading: null, recordedAt, ...place };
}

/** Switches sharing on, and reports a fix: at the town's centre, unless told otherwise. */
export async function sharePosition(
  caller: Caller,
  fix: Fix = fixAt(metresAway(0)),
): Promise<LivePosition> {
  await caller.patch('/me', { shareLocation: true });
  return caller.post('/positions', fix);
}

export async function raiseEmergency(
  caller: Caller,
  fix: Fix | null = fixAt(metresAway(0)),
): Promise<{ path: string; call: object }> {
  const path = `/emergencies/${randomUUID()}`;
  const call = { raisedAt: new Date().toISOString(), fix };
  await caller.put(path, call);
  return { path, call };
}
