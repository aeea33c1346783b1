import { appletSettingSchema, appletSwitchSchema } from '@muster/domain/applets/applet';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { switchApplet } from './service';

export function registerApplets(app: App, { db }: Context): void {
  app.put(
    '/applets/:key',
    {
      schema: {
        summary: 'Switch an applet on or off for my department',
        params: appletSettingSchema.pick({ key: true }),
        body: appletSwitchSchema,
        response: { 200: appletSettingSchema },
      },
    },
    (request) => {
      const { user, params, body } = request;
      return writeOnce(db, request, (tx) => switchApplet(tx, user, params.key, body));
    },
  );
}
