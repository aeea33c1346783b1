import {
  connectorSettingsSchema,
  credentialsSchema,
  type Connector,
} from '@muster/domain/connectors/connector';
import { defaultsByKind, isMovingKind, type FeedFormat } from '@muster/domain/connectors/kinds';
import { thresholdSchema } from '@muster/domain/sensors/sensor';
import { MINUTE_MS } from '@muster/domain/time';
import type { z } from 'zod';
import type { Draft } from '@/modules/sources/hooks/useSourceDraft';

/** Unsharing or deleting a connector rewrites each of its objects before the server answers. */
export const PATIENT = { timeout: 5 * MINUTE_MS };

export const connectorFormSchema = connectorSettingsSchema
  .extend({
    credentials: credentialsSchema.nullish(),
    threshold: thresholdSchema.required({ alertWhen: true }).nullable(),
  })
  .refine(({ kind, typeId }) => isMovingKind(kind) || typeId, {
    path: ['typeId'],
    when: () => true,
  });
export type ConnectorValues = z.infer<typeof connectorFormSchema>;
export type ConnectorDraft = Draft<ConnectorValues>;

export function initialValues(saved?: Connector): ConnectorValues {
  if (saved) return connectorSettingsSchema.parse(saved);
  return {
    ...defaultsByKind('cad_rms'),
    kind: 'cad_rms',
    name: '',
    endpoint: '',
    typeId: null,
    visibility: 'department',
    sharedWith: [],
    fieldMap: {},
    threshold: null,
  };
}

const ADDRESS_PATTERNS: [FeedFormat, RegExp][] = [
  ['arcgis', /\/(Feature|Map)Server/i],
  ['socrata', /\/resource\/\w{4}-\w{4}\.json/],
  ['mastodon', /\/api\/v1\/(timelines|accounts)\//],
  ['sensorthings', /\/v1\.[01]\/(Things|Datastreams|Observations)/],
  ['geojson', /\.geojson\b/i],
  ['csv', /\.csv\b/i],
];

/** The format that an address plainly shows, to save the admin choosing it. */
export function formatOfAddress(address: string): FeedFormat | undefined {
  return ADDRESS_PATTERNS.find(([, pattern]) => pattern.test(address))?.[0];
}
