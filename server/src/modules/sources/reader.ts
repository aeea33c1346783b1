import { limits } from '@muster/domain/limits';
import { fileURLToPath } from 'node:url';
import { pool as createPool } from 'workerpool';
import type { App, Context } from '../../context';
import { faultIn, SourceError } from './faults';
import type { ReaderTasks } from './readerTasks';

const PROCESS_COUNT = 2;
const HEAP_MB = 1536;

export type Reader = <Task extends keyof ReaderTasks>(
  task: Task,
  ...input: Parameters<ReaderTasks[Task]>
) => Promise<Awaited<ReturnType<ReaderTasks[Task]>>>;

/**
 * Reads in other processes, started on first use. So a large source stalls no request, and one that
 * exhausts memory or time takes only its reader down.
 */
export function startReader(app: App, { readerScript, log }: Context): Reader {
  const pool = createPool(fileURLToPath(readerScript), {
    workerType: 'process',
    maxWorkers: PROCESS_COUNT,
    forkOpts: { serialization: 'advanced', execArgv: [`--max-old-space-size=${HEAP_MB}`] },
  });
  app.addHook('onClose', async () => void (await pool.terminate(true)));

  return async (task, ...input) => {
    try {
      return await pool.exec(task, input).timeout(limits.readTimeMs);
    } catch (error) {
      const fault = faultIn(error);
      if (!fault) log.error(error);
      throw new SourceError(fault?.code ?? 'too_complex', fault?.detail);
    }
  };
}
