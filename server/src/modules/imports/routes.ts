import {
  importSchema,
  importSummarySchema,
  newImportSchema,
  refusalQuerySchema,
  refusedRowSchema,
} from '@muster/domain/imports/import';
import { idParamsSchema } from '@muster/domain/input/fields';
import { listQuerySchema, listSchemaOf, toList } from '@muster/domain/input/list';
import type { App, Context } from '../../context';
import { parseInput } from '../../http/input';
import { writeOnce } from '../../http/writeOnce';
import { requireAdmin } from '../auth/permissions';
import { startReader } from '../sources/reader';
import { registerSourceLookups } from '../sources/routes';
import { registerImportFiles } from './fileRoutes';
import { pruneFiles, storeFile } from './files';
import { readForm } from './form';
import { listImportsOf } from './queries';
import { importJob, runImport } from './run';
import { getImport, listRefusals, startImport, undoImport } from './service';
import { continueUndo, undoJob } from './undo';

export function registerImports(app: App, context: Context): void {
  const { db, jobs, clock } = context;
  const reader = startReader(app, context);
  registerImportFiles(app, context, reader);
  registerSourceLookups(app, context);

  app.post(
    '/imports',
    {
      schema: {
        summary: 'Import a file (multipart: typeId, visibility, sharedWith, mapping, file)',
        response: { 201: importSchema },
      },
    },
    async (request, reply) => {
      const { admin, fields, file } = await readForm(request);
      const input = parseInput(newImportSchema, fields);
      reply.code(201);
      return writeOnce(db, request, async (tx) =>
        startImport(tx, admin, await storeFile(tx, admin, file), input),
      );
    },
  );

  app.get(
    '/imports',
    {
      schema: {
        summary: 'List my department’s imports, newest first',
        querystring: listQuerySchema,
        response: { 200: listSchemaOf(importSummarySchema) },
      },
    },
    async ({ user, query }) =>
      toList(await listImportsOf(db, requireAdmin(user).departmentId, query), query.limit),
  );

  app.get(
    '/imports/:id',
    {
      schema: {
        summary: 'Read an import’s progress or result',
        params: idParamsSchema,
        response: { 200: importSchema },
      },
    },
    ({ user, params }) => getImport(db, requireAdmin(user), params.id),
  );

  app.get(
    '/imports/:id/refusals',
    {
      schema: {
        summary: 'List the rows that an import refused',
        params: idParamsSchema,
        querystring: refusalQuerySchema,
        response: { 200: listSchemaOf(refusedRowSchema) },
      },
    },
    ({ user, params, query }) => listRefusals(db, requireAdmin(user), params.id, query),
  );

  app.post(
    '/imports/:id/undo',
    {
      schema: {
        summary: 'Undo an import, sparing objects that were edited or noted since',
        params: idParamsSchema,
        response: { 200: importSummarySchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) => undoImport(tx, requireAdmin(request.user), request.params.id)),
  );

  jobs.handle(importJob, ({ id }) => runImport(context, reader, id));
  jobs.handle(undoJob, ({ id, actorId }) => db.transaction((tx) => continueUndo(tx, id, actorId)));
  jobs.hourly('prune_import_files', () => pruneFiles(db, clock.now()));
}
