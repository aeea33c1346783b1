import { mailedCodeSchema } from '@muster/domain/accounts/signIn';
import type { App, Context } from '../../context';
import { signInConfig } from '../auth/routes';
import { withMailedCode } from '../auth/service';
import { deleteAccount, deleteAccountAt } from './service';

export function registerAccountDeletion(app: App, context: Context): void {
  app.delete('/me', { schema: { summary: 'Delete my account' } }, async ({ user }, reply) => {
    await context.db.transaction((tx) => deleteAccount(tx, user));
    return reply.code(204).send();
  });

  app.post(
    '/auth/delete-account',
    {
      config: signInConfig,
      schema: {
        summary: 'Delete my account with a sign-in code, as a deactivated member must',
        body: mailedCodeSchema,
      },
    },
    async ({ body }, reply) => {
      await withMailedCode(context, body, (tx) => deleteAccountAt(tx, body.email));
      return reply.code(204).send();
    },
  );
}
