import { SECOND_MS } from '@muster/domain/time';
import { metresAway } from '../support/world';

export const NEARBY = 'Hazard nearby: Gas main strike';
export const DANGER = 'Danger zone: Gas main strike';
export const ALL_CLEAR = 'All clear: Gas main strike';

export const IN_RANGE = { level: 'range', whereabouts: 'range' };

/** Shares a position so many metres east of the town's centre. A date in the future counts as now. */
export async function beAt(caller, east: number, changes = {}) {
  await caller.patch('/me', { shareLocation: true });
  const recordedAt = '2100-01-01T00:00:00Z';
  await caller.post('/positions', { ...metresAway(east), accuracyM: 5, recordedAt, ...changes });
}

export async function alertsOf(caller) {
  return (await caller.get('/alerts')).items;
}

export async function alertTitlesOf(caller) {
  return (await alertsOf(caller)).map(({ title }) => title);
}

/** Includes the pushes that were waiting for the phone to confirm its warning. */
export async function pushTitlesOf(world, caller) {
  await world.passTime(2 * SECOND_MS);
  const { pushes } = await world.recordings();
  return pushes.filter(({ userId }) => userId === caller.id).map(({ title }) => title);
}

/** What a phone sends once it has warned its user inside a danger zone. */
export function reportWarning(caller, hazard, changes = {}) {
  const now = new Date().toISOString();
  return caller.put(`/objects/${hazard.id}/warning`, {
    level: 'zone',
    whereabouts: 'zone',
    hasLeft: false,
    isApproximate: false,
    firedAt: now,
    soundedAt: now,
    acknowledgedAt: null,
    ...changes,
  });
}

export function acknowledge(caller, hazard, changes = {}) {
  return reportWarning(caller, hazard, { acknowledgedAt: new Date().toISOString(), ...changes });
}
