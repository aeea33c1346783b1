import { z } from 'zod';
import { latLngSchema } from '../geometry/schema';
import { idSchema, instantSchema } from '../input/fields';
import type { MapObject } from '../objects/mapObject';

const alertWhenSchema = z.enum(['above', 'below']);

export const thresholdSchema = z.object({
  value: z.number('Enter a number.'),
  alertWhen: alertWhenSchema.default('above'),
  /** For a feed that measures several things: the one that the threshold is for. */
  metric: z.string().max(200).nullish(),
  /** How far back past the threshold a reading must go before it can alert again. */
  margin: z.number('Enter a number.').min(0, 'Enter 0 or more.').nullish(),
});
export type Threshold = z.infer<typeof thresholdSchema>;

/** What a sensor's connector writes into its object's `props`. */
const sensorSchema = z.object({
  value: z.number(),
  unit: z.string().default(''),
  metric: z.string().default(''),
  readAt: instantSchema.optional(),
  threshold: z.number().optional(),
  alertWhen: alertWhenSchema,
});
export type Sensor = z.infer<typeof sensorSchema>;

export const sensorPropKeys: string[] = Object.keys(sensorSchema.shape);

export function sensorOf({ source, props }: Pick<MapObject, 'source' | 'props'>): Sensor | null {
  if (source !== 'connector' || props.alertWhen === undefined) return null;
  return sensorSchema.safeParse(props).data ?? null;
}

export function isPastThreshold({
  value,
  threshold,
  alertWhen,
}: Pick<Sensor, 'value' | 'threshold' | 'alertWhen'>): boolean {
  if (threshold === undefined) return false;
  return alertWhen === 'above' ? value >= threshold : value <= threshold;
}

const DEFAULT_MARGIN_SHARE = 0.05;
const MARGIN_AROUND_ZERO = 0.5;

/** A reading that hovers at the threshold has not returned. */
export function hasClearlyReturned(value: number, threshold: Threshold): boolean {
  const margin =
    threshold.margin ?? (Math.abs(threshold.value) * DEFAULT_MARGIN_SHARE || MARGIN_AROUND_ZERO);
  return threshold.alertWhen === 'above'
    ? value < threshold.value - margin
    : value > threshold.value + margin;
}

/** `sensorId` is the id of the sensor's map object. */
export const readingSchema = latLngSchema.extend({
  id: idSchema,
  connectorId: idSchema,
  sensorId: idSchema,
  metric: z.string(),
  value: z.number(),
  unit: z.string(),
  at: instantSchema,
});
export type Reading = z.infer<typeof readingSchema>;
