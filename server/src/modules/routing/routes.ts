import { routeQuerySchema, routeSchema } from '@muster/domain/routing/route';
import type { App, Context } from '../../context';
import { planRoute } from './service';

const ROUTES_PER_MINUTE = 600;

export function registerRouting(app: App, context: Context): void {
  app.get(
    '/route',
    {
      config: { rateLimit: { max: ROUTES_PER_MINUTE } },
      schema: {
        summary: 'Find a driving route that goes around the hazards I may see',
        querystring: routeQuerySchema,
        response: { 200: routeSchema },
      },
    },
    ({ user, query }) => planRoute(context, user, query),
  );
}
