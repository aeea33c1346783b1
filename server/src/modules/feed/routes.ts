import { audiencesOf } from '@muster/domain/sync/audience';
import { feedAnswerSchema, feedQuerySchema, followFeedEvent } from '@muster/domain/sync/feed';
import { SECOND_MS } from '@muster/domain/time';
import type { App, Context } from '../../context';
import { listenToDatabase } from '../../database/notifications';
import { whileRunning } from '../../lifecycle';
import { LiveFeed } from './liveFeed';
import { pruneFeed } from './queries';
import { readFeed, toPage } from './service';

// The longest that a lost notification delays a change.
const POLL_MS = 2 * SECOND_MS;

export function registerFeed(app: App, context: Context): void {
  const { db, clock, jobs, realtime, settings, log } = context;
  const liveFeed = new LiveFeed(context);
  // Read as a call arrives, since the phone compares it with the moment that it called.
  const readClock = (): string => clock.now().toISOString();

  app.get(
    '/changes',
    {
      schema: {
        summary: 'Read what changed past a cursor, or start a copy of all that I may see',
        querystring: feedQuerySchema,
        response: { 200: feedAnswerSchema },
      },
    },
    async ({ user, query }) => {
      const serverTime = readClock();
      return { ...toPage(await readFeed(db, audiencesOf(user), query.cursor)), serverTime };
    },
  );

  realtime.on(followFeedEvent, async ({ cursor }, socket) => {
    const serverTime = readClock();
    await liveFeed.follow(socket, cursor);
    return { serverTime };
  });
  realtime.io.on('connection', (socket) => socket.on('disconnect', () => liveFeed.drop(socket)));

  whileRunning(app, async () => {
    const deliver = (): void => void liveFeed.deliver();
    const stopListening = await listenToDatabase(
      settings.DATABASE_URL,
      { changes_committed: deliver },
      log,
    );
    const timer = setInterval(deliver, POLL_MS);
    return () => {
      clearInterval(timer);
      return stopListening();
    };
  });

  jobs.hourly('prune_feed', () => pruneFeed(db, clock.now()));
}
