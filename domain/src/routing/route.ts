import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geometry/schema';
import { idSchema, numbersIn } from '../input/fields';

const PLACE = 'Give a place as latitude,longitude.';

const placeTextSchema = z
  .string(PLACE)
  .transform(numbersIn)
  .pipe(z.tuple([latitudeSchema, longitudeSchema], PLACE))
  .transform(([lat, lng]) => ({ lat, lng }));

export const routeQuerySchema = z.object({ from: placeTextSchema, to: placeTextSchema });
export type RouteEnds = z.infer<typeof routeQuerySchema>;

const lineSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema], z.number())),
});
export type Line = z.infer<typeof lineSchema>;

const driveSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  line: lineSchema,
  /** In the order driven. An unnamed road has an empty name. */
  streets: z.array(z.object({ name: z.string(), distanceM: z.number() })),
});
export type Drive = z.infer<typeof driveSchema>;

const hazardsSchema = z.array(z.object({ id: idSchema, title: z.string() }));

export const routeSchema = driveSchema.extend({
  /** The hazards on the quickest way, which this one goes around. */
  avoided: hazardsSchema,
  /** The hazards whose zone it enters: an end lies inside, or there is no way around. */
  crossed: hazardsSchema,
});
export type Route = z.infer<typeof routeSchema>;
