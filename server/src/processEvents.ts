import { SECOND_MS } from '@muster/domain/time';
import type { App } from './context';

// Longer than a call to a feed or the push gateway may take, and shorter than Kubernetes waits.
const DRAIN_MS = 25 * SECOND_MS;

async function drainAndExit(app: App): Promise<void> {
  app.log.info('Stopping, once the requests and jobs under way are done');
  setTimeout(() => {
    app.log.warn('Stopped with work undone, which phones and other processes will repeat');
    process.exit(1);
  }, DRAIN_MS);
  // Otherwise each connection that is busy now would be kept open long after its answer.
  app.server.keepAliveTimeout = 1;
  await app.close();
  process.exit(0);
}

export function handleProcessEvents(app: App): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => drainAndExit(app));

  // graphile-worker does not await the query that records a job's end. Left to Node, losing the
  // database at that moment would end the process.
  process.on('unhandledRejection', (error) => app.log.error(error, 'Unhandled rejection'));
}
