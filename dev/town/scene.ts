import { MINUTE_MS } from '@muster/domain/time';
import type { Context } from '@muster/server/context';
import type { Transaction } from '@muster/server/database/transaction';
import type { Landmarks } from './landmarks';
import type { Town } from './town';

/** What each feature's demo data builds on. */
export interface Scene extends Town {
  landmarks: Landmarks;
  context: Context;
}

export function minutesAgo(tx: Transaction, minutes: number): Transaction {
  return { ...tx, now: new Date(tx.now.getTime() - minutes * MINUTE_MS) };
}
