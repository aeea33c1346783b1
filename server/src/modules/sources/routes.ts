import { textUpTo } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { coordinateSystemSchema } from '@muster/domain/sources/preview';
import { z } from 'zod';
import type { App, Context } from '../../context';
import { requireAdmin } from '../auth/permissions';
import { plainName } from './mapping/names';
import { findCoordinateSystems, MOST_MATCHES } from './placing';

const searchSchema = z.object({ search: textUpTo(limits.nameLength).default('') });

function findTimeZones(search: string): string[] {
  const zones = ['UTC', ...Intl.supportedValuesOf('timeZone')];
  return zones.filter((zone) => plainName(zone).includes(plainName(search))).slice(0, MOST_MATCHES);
}

/** The lists that an admin picks from while mapping a file or a feed. */
export function registerSourceLookups(app: App, { db }: Context): void {
  app.get(
    '/coordinate-systems',
    {
      schema: {
        summary: 'Find coordinate systems by name or EPSG code',
        querystring: searchSchema,
        response: { 200: listSchemaOf(coordinateSystemSchema) },
      },
    },
    async ({ user, query }) => {
      requireAdmin(user);
      return { items: await findCoordinateSystems(db, query.search), nextCursor: null };
    },
  );

  app.get(
    '/time-zones',
    {
      schema: {
        summary: 'Find time zones by name',
        querystring: searchSchema,
        response: { 200: listSchemaOf(z.string()) },
      },
    },
    ({ query }) => ({ items: findTimeZones(query.search), nextCursor: null }),
  );
}
