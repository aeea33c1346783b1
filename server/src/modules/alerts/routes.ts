import {
  alertReadingSchema,
  alertSchema,
  newAlertReadingSchema,
} from '@muster/domain/alerts/alert';
import { listQuerySchema, listSchemaOf } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { userChanged } from '../accounts/service';
import { objectsChanged } from '../objects/store';
import { announceAlerts, announceAlertsJob, listAlerts, markRead, pruneAlerts } from './service';
import { followMembership, followObjectAccess } from './withdrawal';

export function registerAlerts(app: App, context: Context): void {
  const { db, jobs, reactions } = context;

  app.get(
    '/alerts',
    {
      schema: {
        summary: 'List my alerts, newest first',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(alertSchema) },
      },
    },
    ({ user, query }) => listAlerts(db, user, query),
  );

  app.post(
    '/alerts/read',
    {
      schema: {
        summary: 'Mark alerts as read',
        body: newAlertReadingSchema,
        response: { 200: alertReadingSchema },
      },
    },
    (request) => writeOnce(db, request, (tx) => markRead(tx, request.user, request.body)),
  );

  reactions.on(objectsChanged, (tx, { revisions }) => followObjectAccess(tx, revisions));
  reactions.on(userChanged, followMembership);
  jobs.handle(announceAlertsJob, (announcement) => announceAlerts(context, announcement));
  jobs.hourly('prune_alerts', () => db.transaction(pruneAlerts));
}
