import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import { limits } from '@muster/domain/limits';
import { z } from 'zod';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { notFound } from '../../refusals';
import { readUpload } from '../attachments/transfer';
import { requireAdmin } from '../auth/permissions';
import { drawIcon } from './drawIcon';
import { findIcon, insertIcon, pruneUnusedIcons } from './queries';

export function registerIcons(app: App, { db, clock, jobs }: Context): void {
  app.post(
    '/icons',
    {
      config: { rateLimit: { max: limits.iconUploadsPerMinute } },
      schema: {
        summary: 'Upload a PNG or SVG as `file`. Its id serves as a type’s iconKey',
        consumes: ['multipart/form-data'],
        response: { 201: z.object({ id: idSchema }) },
      },
    },
    async (request, reply) => {
      const { departmentId } = requireAdmin(request.user);
      const png = await drawIcon((await readUpload(request)).content);
      reply.code(201);
      return writeOnce(db, request, (tx) => insertIcon(tx, departmentId, png));
    },
  );

  // The map library fetches marker images by itself, with no session. The id cannot be guessed.
  app.get(
    '/icons/:id',
    {
      config: { anonymous: true },
      schema: { summary: 'Read an uploaded icon, as PNG', params: idParamsSchema },
    },
    async ({ params }, reply) => {
      const icon = await findIcon(db, params.id);
      if (!icon) throw notFound('icon');
      return reply
        .type('image/png')
        .header('Cache-Control', 'private, max-age=31536000, immutable')
        .header('Cross-Origin-Resource-Policy', 'cross-origin')
        .send(icon.png);
    },
  );

  jobs.hourly('prune_icons', () => pruneUnusedIcons(db, clock.now()));
}
