import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import { departmentSchema } from '@muster/domain/organizations/department';
import {
  organizationChangeSchema,
  organizationSchema,
} from '@muster/domain/organizations/organization';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { listDepartments } from './queries';
import { changeOrganization } from './service';

export function registerOrganizations(app: App, { db }: Context): void {
  app.get(
    '/departments',
    {
      schema: {
        summary: 'List the departments on this server',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(departmentSchema) },
      },
    },
    async ({ query }) => toList(await listDepartments(db, query), query.limit),
  );

  app.patch(
    '/organization',
    {
      schema: {
        summary: 'Change my organization’s emergency number, home view or base map',
        body: organizationChangeSchema,
        response: { 200: organizationSchema },
      },
    },
    (request) => writeOnce(db, request, (tx) => changeOrganization(tx, request.user, request.body)),
  );
}
