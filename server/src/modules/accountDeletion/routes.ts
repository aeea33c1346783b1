import type { App, Context } from '../../context';
import { deleteAccount } from './service';

export function registerAccountDeletion(app: App, { db }: Context): void {
  app.delete('/me', { schema: { summary: 'Delete my account' } }, async ({ user }, reply) => {
    await db.transaction((tx) => deleteAccount(tx, user));
    return reply.code(204).send();
  });
}
