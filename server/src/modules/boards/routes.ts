import type { App, Context } from '../../context';
import { agreementEnded } from '../agreements/partners';
import { registerPostRoutes } from './postRoutes';
import { registerReplyRoutes } from './replyRoutes';
import { archiveQuietPosts, withdrawPosts } from './store';

export function registerBoards(app: App, context: Context): void {
  const { db, jobs, reactions } = context;
  registerPostRoutes(app, context);
  registerReplyRoutes(app, context);

  jobs.hourly('archive_posts', () => db.transaction(archiveQuietPosts));
  reactions.on(agreementEnded, withdrawPosts);
}
