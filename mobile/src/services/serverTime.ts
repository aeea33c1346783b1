import type { ServerTime } from '@muster/domain/sync/feed';
import type { StoreDefinition } from '@/store/stores';
import type { Core } from './core';

type Needs = Pick<Core, 'stores'>;

/** How far the phone's clock is ahead of the server's. A slow one ends nothing early, and counts as right. */
export const clockLeadStore: StoreDefinition<{ leadMs: number }> = {
  name: 'clockLead',
  keep: 'phone',
  initial: { leadMs: 0 },
};

/** It measures from when the call was made, so that a slow answer does not look like a fast clock. */
export async function withClockCheck<Answer extends ServerTime>(
  { stores }: Needs,
  call: () => Promise<Answer>,
): Promise<Answer> {
  const calledAt = Date.now();
  const answer = await call();
  const leadMs = Math.max(0, calledAt - Date.parse(answer.serverTime));
  const store = stores.get(clockLeadStore);
  if (leadMs !== store.getState().leadMs) store.setState({ leadMs });
  return answer;
}

export function toServerTime({ stores }: Needs, phoneTime: number): number {
  return phoneTime - stores.get(clockLeadStore).getState().leadMs;
}

/** The time by which hazards and public alerts expire. */
export function serverNow(needs: Needs): number {
  return toServerTime(needs, Date.now());
}
