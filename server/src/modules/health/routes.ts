import sql from 'sql-template-tag';
import { z } from 'zod';
import type { App, Context } from '../../context';

export function registerHealth(app: App, { db }: Context): void {
  app.get(
    '/health',
    {
      config: { anonymous: true },
      schema: {
        summary: 'Check that the server reaches its database',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await db.run(sql`select 1`);
      return { status: 'ok' };
    },
  );
}
