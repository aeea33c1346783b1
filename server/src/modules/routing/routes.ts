import { limits } from '@muster/domain/limits';
import { routeQuerySchema, routeSchema } from '@muster/domain/routing/route';
import type { App, Context } from '../../context';
import { planRoute } from './service';

export function registerRouting(app: App, context: Context): void {
  app.get(
    '/route',
    {
      config: { rateLimit: { max: limits.routesPerMinute } },
      schema: {
        summary: 'Find a driving route that goes around the hazards I may see',
        querystring: routeQuerySchema,
        response: { 200: routeSchema },
      },
    },
    ({ user, query }) => planRoute(context, user, query),
  );
}
