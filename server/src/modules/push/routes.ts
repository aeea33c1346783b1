import { pushDeviceSchema, pushStatusSchema } from '@muster/domain/alerts/push';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { saveDevice } from './queries';
import { addressPush, addressPushJob, deliverPush, deliverPushJob } from './service';

export function registerPush(app: App, { db, jobs, settings, createPushSender }: Context): void {
  const sender = createPushSender(db, settings);

  app.post(
    '/devices',
    {
      schema: {
        summary: 'Send this session’s pushes to a phone',
        body: pushDeviceSchema,
        response: { 200: pushStatusSchema },
      },
    },
    async (request) => {
      await writeOnce(db, request, (tx) => saveDevice(tx, request.sessionId, request.body));
      return { hasGateway: settings.PUSH_GATEWAY_URL !== undefined };
    },
  );

  jobs.handle(addressPushJob, async (push) => {
    if (sender) await db.transaction((tx) => addressPush(tx, push));
  });
  jobs.handleApart(deliverPushJob, async (batch) => {
    if (sender) await deliverPush(db, sender, batch);
  });
}
