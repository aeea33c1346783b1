import { addSeconds } from 'date-fns/addSeconds';
import type { Transaction } from '../../database/transaction';
import { cancelJob, enqueue, type Job } from '../../jobs';
import { lockConnector } from './queries';

export const pollJob: Job<{ id: string }> = { name: 'poll_connector' };

const jobKeyOf = (id: string): string => `poll ${id}`;

/** A connector has one waiting poll at most, and its polls never overlap. */
function oneAtATime(id: string): { key: string; queue: string } {
  return { key: jobKeyOf(id), queue: jobKeyOf(id) };
}

export function schedulePoll(tx: Transaction, id: string): Promise<void> {
  return enqueue(tx, pollJob, { id }, oneAtATime(id));
}

export function cancelPoll(tx: Transaction, id: string): Promise<void> {
  return cancelJob(tx, jobKeyOf(id));
}

/** A poll that an admin asked for meanwhile is not put off. */
export async function scheduleNextPoll(
  tx: Transaction,
  id: string,
  startedAt: Date,
): Promise<void> {
  const connector = await lockConnector(tx, id);
  if (!connector || connector.paused) return;
  const runAt = addSeconds(startedAt, connector.pollSec);
  await enqueue(tx, pollJob, { id }, { ...oneAtATime(id), runAt, keepsWaitingTime: true });
}
