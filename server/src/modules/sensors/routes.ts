import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import { readingSchema } from '@muster/domain/sensors/sensor';
import type { App, Context } from '../../context';
import { pruneReadings } from './queries';
import { listDayOfReadings } from './service';

export function registerSensors(app: App, { db, clock, jobs }: Context): void {
  app.get(
    '/objects/:id/readings',
    {
      schema: {
        summary: 'List a sensor’s lowest and highest readings of every ten minutes, for 24 hours',
        params: idParamsSchema,
        response: { 200: listSchemaOf(readingSchema) },
      },
    },
    ({ user, params }) => listDayOfReadings(db, user, params.id, clock.now()),
  );

  jobs.hourly('prune_sensor_readings', () => pruneReadings(db, clock.now()));
}
