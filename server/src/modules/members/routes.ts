import {
  memberChangeSchema,
  memberDeviceSchema,
  memberSchema,
} from '@muster/domain/accounts/member';
import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { requireAdmin } from '../auth/permissions';
import { listMembers } from './queries';
import { changeMember, listDevices, revokeDevice } from './service';

export function registerMembers(app: App, { db }: Context): void {
  app.get(
    '/members',
    {
      schema: {
        summary: 'List my department’s members',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(memberSchema) },
      },
    },
    async ({ user, query }) =>
      toList(await listMembers(db, requireAdmin(user).departmentId, query), query.limit),
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        summary: 'Change a member’s role, or deactivate or reactivate them',
        params: idParamsSchema,
        body: memberChangeSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) =>
        changeMember(tx, request.user, request.params.id, request.body),
      ),
  );

  app.get(
    '/members/:id/devices',
    {
      schema: {
        summary: 'List the devices on which a member is signed in',
        params: idParamsSchema,
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(memberDeviceSchema) },
      },
    },
    (request) => listDevices(db, request, request.params.id, request.query),
  );

  app.delete(
    '/members/:id/devices/:deviceId',
    {
      schema: {
        summary: 'Sign a member’s device out, which wipes its copy',
        params: idParamsSchema.extend({ deviceId: idSchema }),
      },
    },
    async (request, reply) => {
      await writeOnce(db, request, (tx) => revokeDevice(tx, request.user, request.params));
      return reply.code(204).send();
    },
  );
}
