import { profileChangeSchema, userSchema } from '@muster/domain/accounts/user';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { changeProfile } from './service';

export function registerAccounts(app: App, { db }: Context): void {
  app.get(
    '/me',
    { schema: { summary: 'Read my account', response: { 200: userSchema } } },
    ({ user }) => user,
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change my account',
        body: profileChangeSchema,
        response: { 200: userSchema },
      },
    },
    (request) => writeOnce(db, request, (tx) => changeProfile(tx, request.user.id, request.body)),
  );
}
