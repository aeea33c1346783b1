import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../input/fields';
import { limits } from '../limits';
import { sharedWithSchema, visibilitySchema } from '../objects/mapObject';
import { thresholdSchema } from '../sensors/sensor';
import { faultSchema } from '../sources/faults';
import { fieldMapSchema } from '../sources/fieldMap';
import type { RecordKind } from '../sync/feed';
import { connectorKindSchema, feedFormatSchema } from './kinds';

const endpointSchema = z
  .url({ protocol: /^https?$/, error: 'Enter an address that starts with https:// or http://.' })
  .max(2000);

/** A token, which goes in `header` if one is named; or with `username`, a password. */
export const credentialsSchema = z.object({
  secret: z
    .string()
    .min(1, 'Enter the token or password.')
    .regex(/^[\x20-\x7e]{0,4000}$/, 'Use only letters, digits and punctuation.'),
  username: z.string().min(1, 'Enter a user name.').max(200).optional(),
  header: z
    .string()
    .regex(/^[\w-]{1,80}$/, 'Enter a header name such as X-Api-Key.')
    .optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const connectorSettingsSchema = z.object({
  name: nameSchema,
  kind: connectorKindSchema,
  format: feedFormatSchema,
  endpoint: endpointSchema,
  pollSec: z
    .int('Poll every 15 seconds to 24 hours.')
    .min(limits.minPollSec)
    .max(limits.maxPollSec),
  /** Null for vehicles and drones, which are positions rather than objects. */
  typeId: idSchema.nullable(),
  visibility: visibilitySchema,
  sharedWith: sharedWithSchema,
  fieldMap: fieldMapSchema,
  /** How long a hazard lasts when its record names no end. Null: while it is in the feed. */
  hazardMinutes: z.int().min(1).max(43_200).nullable(),
  /** How long an event feed's records stay on the map. */
  keepHours: z.int().min(1).max(8760),
  threshold: thresholdSchema.nullable(),
});
export type ConnectorSettings = z.infer<typeof connectorSettingsSchema>;

export const newConnectorSchema = connectorSettingsSchema
  .partial()
  .required({ name: true, kind: true, format: true, endpoint: true })
  .extend({ id: idSchema.optional(), credentials: credentialsSchema.nullish() });
export type NewConnector = z.infer<typeof newConnectorSchema>;

/** Null `credentials` removes them. Left out, they stay while the address keeps its host. */
export const connectorChangeSchema = connectorSettingsSchema
  .omit({ kind: true })
  .extend({ paused: z.boolean(), credentials: credentialsSchema.nullable() })
  .partial();
export type ConnectorChange = z.infer<typeof connectorChangeSchema>;

/** With the `id` of a saved connector, its credentials are used. */
export const connectorTestSchema = newConnectorSchema.partial({ name: true });
export type ConnectorTest = z.infer<typeof connectorTestSchema>;

/** A connector as its department's admins see it. */
export const connectorSchema = connectorSettingsSchema.extend({
  id: idSchema,
  departmentId: idSchema,
  status: z.enum(['ok', 'error', 'paused']),
  /** The last complete, successful poll. */
  lastSyncAt: instantSchema.nullable(),
  lastError: faultSchema.extend({ message: z.string() }).nullable(),
  /** Failed polls in a row. */
  failures: z.int(),
  recordCount: z.int(),
  refusedCount: z.int(),
  hasCredentials: z.boolean(),
});
export type Connector = z.infer<typeof connectorSchema>;

/**
 * What everyone who sees a connector's data knows of it. An unchanged poll sends phones nothing, so
 * `lastSyncAt` is exact only while `isStale`: the last poll failed, or the connector is paused.
 */
export type ConnectorSummary = Pick<
  Connector,
  'id' | 'departmentId' | 'name' | 'kind' | 'status' | 'lastSyncAt'
> & { isStale: boolean };

/** Only its department's admins get the `details`. */
export type ConnectorRecord = ConnectorSummary & { details?: Connector };

export const connectorRecords: RecordKind<ConnectorRecord> = { name: 'connector' };
