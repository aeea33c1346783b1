import { isEventKind } from '@muster/domain/connectors/kinds';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { forgetGoneBefore, listPresentRecords } from '../sources/queries';
import { listAllConnectors, lockConnector } from './queries';
import { hideRecords, isPastKeeping } from './results/objects';

// Long enough for a seasonal record, such as a winter shelter, to come back with its notes.
const REMEMBERED_DAYS = 400;

async function hideOldEvents(tx: Transaction, id: string): Promise<void> {
  const connector = await lockConnector(tx, id);
  if (!connector || !isEventKind(connector.kind)) return;
  const records = await listPresentRecords(tx, id);
  await hideRecords(
    tx,
    id,
    records.filter((record) => isPastKeeping(record, tx.now)),
  );
}

/** Each successful poll hides old events too. This covers feeds that are paused or failing. */
export async function pruneFeedRecords({ db, clock }: Context): Promise<void> {
  for (const { id } of await listAllConnectors(db)) {
    await db.transaction((tx) => hideOldEvents(tx, id));
  }
  await forgetGoneBefore(db, subDays(clock.now(), REMEMBERED_DAYS));
}
