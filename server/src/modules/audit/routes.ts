import { listSchemaOf, toList } from '@muster/domain/input/list';
import { auditEntrySchema, auditQuerySchema } from '@muster/domain/organizations/audit';
import type { App, Context } from '../../context';
import { userChanged } from '../accounts/service';
import { requireAdmin } from '../auth/permissions';
import { signedIn } from '../auth/service';
import { objectsChanged } from '../objects/store';
import { listAuditEntries, pruneAuditEntries } from './queries';
import { auditMove, auditObjects } from './reactions';
import { recordAudit } from './record';

export function registerAudit(app: App, { db, clock, jobs, reactions }: Context): void {
  app.get(
    '/audit',
    {
      schema: {
        summary: 'List my department’s audit log, newest first',
        querystring: auditQuerySchema,
        response: { 200: listSchemaOf(auditEntrySchema) },
      },
    },
    async ({ user, query }) =>
      toList(await listAuditEntries(db, requireAdmin(user).departmentId, query), query.limit),
  );

  reactions.on(signedIn, (tx, { user: { id, departmentId }, deviceName }) =>
    recordAudit(tx, { departmentId, action: 'signed_in', actorId: id, subject: deviceName }),
  );
  reactions.on(userChanged, auditMove);
  reactions.on(objectsChanged, auditObjects);
  jobs.hourly('prune_audit_entries', () => pruneAuditEntries(db, clock.now()));
}
