import { limits } from '@muster/domain/limits';
import { fileURLToPath } from 'node:url';
import { pool as createPool, type Pool } from 'workerpool';
import type { App, Context } from '../../context';
import { faultIn, SourceError } from './faults';
import type { ReaderTasks, TaskAnswer } from './readerTasks';

const PROCESS_COUNT = 2;
const NODE_OPTIONS = [
  '--max-old-space-size=3072',
  '--max-semi-space-size=8',
  // Left to itself, V8 lets the heap grow to four times what is in use before it collects.
  '--heap-growing-percent=40',
];
const MOST_IDLE_BYTES = 180 * 1024 * 1024;

type Task = keyof ReaderTasks;
type Result<Name extends Task> = Awaited<ReturnType<ReaderTasks[Name]>>;

export type Reader = <Name extends Task>(
  task: Name,
  ...input: Parameters<ReaderTasks[Name]>
) => Promise<Result<Name>>;

/**
 * Reads in other processes, started on first use. So a large source stalls no request, and one that
 * exhausts memory or time takes only its reader down.
 */
export function startReader(app: App, { readerScript, log }: Context): Reader {
  const newPool = (): Pool =>
    createPool(fileURLToPath(readerScript), {
      workerType: 'process',
      maxWorkers: PROCESS_COUNT,
      forkOpts: { serialization: 'advanced', execArgv: NODE_OPTIONS },
    });
  let pool = newPool();
  app.addHook('onClose', async () => void (await pool.terminate(true)));

  /** An idle process keeps the memory that a large source made it take. */
  async function renewIfIdle(): Promise<void> {
    const used = pool;
    const { activeTasks, pendingTasks } = used.stats();
    if (activeTasks + pendingTasks > 0) return;
    pool = newPool();
    await used.terminate();
  }

  return async <Name extends Task>(task: Name, ...input: unknown[]): Promise<Result<Name>> => {
    try {
      const { result, memoryBytes }: TaskAnswer<Result<Name>> = await pool
        .exec('runTask', [task, input])
        .timeout(limits.readTimeMs);
      if (memoryBytes > MOST_IDLE_BYTES) await renewIfIdle();
      return result;
    } catch (error) {
      const fault = faultIn(error);
      if (!fault) log.error(error);
      throw new SourceError(fault?.code ?? 'too_complex', fault?.detail);
    }
  };
}
