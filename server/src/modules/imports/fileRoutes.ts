import { importFileSchema, importSchema, newImportSchema } from '@muster/domain/imports/import';
import { idParamsSchema } from '@muster/domain/input/fields';
import { previewSchema } from '@muster/domain/sources/preview';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { requireAdmin } from '../auth/permissions';
import type { Reader } from '../sources/reader';
import { requireFile, storeFile } from './files';
import { readForm } from './form';
import { previewImport, startImport } from './service';

/** An import in steps, so that a phone uploads the file only once. */
export function registerImportFiles(app: App, { db }: Context, reader: Reader): void {
  app.post(
    '/import-files',
    {
      schema: {
        summary: 'Upload a file to preview and then import (multipart)',
        response: { 201: importFileSchema },
      },
    },
    async (request, reply) => {
      const admin = requireAdmin(request.user);
      const { file } = await readForm(request);
      reply.code(201);
      return writeOnce(db, request, (tx) => storeFile(tx, admin, file));
    },
  );

  app.post(
    '/import-files/:id/preview',
    {
      schema: {
        summary: 'See what importing an uploaded file would make',
        params: idParamsSchema,
        body: newImportSchema,
        response: { 200: previewSchema },
      },
    },
    ({ user, params, body }) => previewImport(db, reader, requireAdmin(user), params.id, body),
  );

  app.post(
    '/import-files/:id/imports',
    {
      schema: {
        summary: 'Import an uploaded file',
        params: idParamsSchema,
        body: newImportSchema,
        response: { 201: importSchema },
      },
    },
    (request, reply) => {
      const admin = requireAdmin(request.user);
      reply.code(201);
      return writeOnce(db, request, async (tx) =>
        startImport(tx, admin, await requireFile(tx, admin, request.params.id), request.body),
      );
    },
  );
}
