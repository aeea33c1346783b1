import type { Fault } from '@muster/domain/sources/faults';
import { SECOND_MS } from '@muster/domain/time';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/transaction';
import { inChunks } from '../../inChunks';
import { enqueue, type Job } from '../../jobs';
import { toRefusal } from '../../refusals';
import { findUser } from '../accounts/queries';
import { findObjectType } from '../objectTypes/queries';
import { SourceError } from '../sources/faults';
import { findHome } from '../sources/home';
import { unpack } from '../sources/packing';
import { checkMapped, placeItems } from '../sources/placing';
import { hasPresentRecords } from '../sources/queries';
import type { Reader } from '../sources/reader';
import { saveChunk } from './chunks';
import type { ImportRun } from './items';
import { endImport, findRunningImport, setTotal, type ImportOrder } from './queries';
import { fileMapping, mapUploadedFile } from './reading';

export const importJob: Job<{ id: string }> = { name: 'import_file' };

const TURN_CHECK_MS = SECOND_MS;
// While PostgreSQL writes one chunk, the server prepares the next.
const CHUNKS_AT_ONCE = 4;

const jobKeyOf = (id: string): string => `import ${id}`;

export function scheduleImport(tx: Transaction, id: string, delayMs: number = 0): Promise<void> {
  const runAt = new Date(tx.now.getTime() + delayMs);
  return enqueue(tx, importJob, { id }, { runAt, key: jobKeyOf(id) });
}

async function saveChunks(db: Database, run: ImportRun): Promise<void> {
  const { chunks, refused, epsg } = run.mapped;
  const waiting = [...chunks.entries()];

  async function saveWaitingChunks(): Promise<void> {
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      const [position, chunk] = next;
      const placed = await placeItems(db, unpack(chunk), { epsg, repairs: false });
      await db.transaction((tx) => saveChunk(tx, run, { position, ...placed }));
    }
  }

  const savers = Array.from({ length: CHUNKS_AT_ONCE }, saveWaitingChunks);
  // If one fails, the others finish before the import is said to have ended.
  await Promise.allSettled(savers);
  await Promise.all(savers);

  for (const [index, rows] of inChunks(refused).entries()) {
    const chunk = { position: chunks.length + index, items: [], refused: rows };
    await db.transaction((tx) => saveChunk(tx, run, chunk));
  }
}

async function importFile(db: Database, reader: Reader, order: ImportOrder): Promise<void> {
  const type = await findObjectType(db, order.typeId);
  const author = order.createdBy && (await findUser(db, order.createdBy));
  if (!type || !author) throw new SourceError('server_error');

  const file = { id: order.fileId, name: order.fileName };
  const mapping = fileMapping(order, type, await findHome(db, order.departmentId));
  const mapped = await mapUploadedFile(db, reader, file, mapping);
  await checkMapped(db, mapped);
  await setTotal(db, order.id, mapped.itemCount + mapped.refused.length);
  const isFirst = !(await hasPresentRecords(db, type.id));
  await saveChunks(db, { order, type, author, mapped, isFirst });
}

/** Run again after a crash or an outage, it goes on from the chunks that are not yet saved. */
export async function runImport({ db, log }: Context, reader: Reader, id: string): Promise<void> {
  const order = await findRunningImport(db, id);
  if (!order) return;
  if (order.mustWait) return db.transaction((tx) => scheduleImport(tx, id, TURN_CHECK_MS));

  let fault: Fault | null = null;
  try {
    await importFile(db, reader, order);
  } catch (error) {
    const isPassing = !(error instanceof SourceError) && toRefusal(error, log).status === 503;
    if (isPassing) throw error;
    fault = error instanceof SourceError ? error.fault : { code: 'server_error' };
  }
  await db.transaction((tx) => endImport(tx, id, fault));
}
