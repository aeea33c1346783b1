import type { Transaction } from '@muster/server/database/transaction';
import { startSession } from '@muster/server/modules/auth/sessions';
import type { Town } from '../town/town';

export interface SignedInTown extends Town {
  /** By user id. */
  tokens: Record<string, string>;
}

export async function signInEveryone(tx: Transaction, town: Town): Promise<SignedInTown> {
  const tokens: Record<string, string> = {};
  for (const { id } of Object.values(town.people)) {
    tokens[id] = await startSession(tx, id, 'Pixel 9');
  }
  return { ...town, tokens };
}
