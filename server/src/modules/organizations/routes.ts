import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import { departmentSchema } from '@muster/domain/organizations/department';
import type { App, Context } from '../../context';
import { listDepartments } from './queries';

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
}
