import type { IceServer } from '@muster/domain/calls/signalling';
import { HOUR_MS, SECOND_MS } from '@muster/domain/time';
import { createHmac } from 'node:crypto';
import type { Settings } from '../../settings';

const LIFE_MS = HOUR_MS;

/** Credentials for coturn's `use-auth-secret`. Without a coturn, phones are given no server at all. */
export function mintIceServers(
  { TURN_URLS, TURN_SECRET }: Settings,
  userId: string,
  now: Date,
): IceServer[] {
  if (TURN_URLS.length === 0 || !TURN_SECRET) return [];
  const username = `${Math.floor((now.getTime() + LIFE_MS) / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
