import { z } from 'zod';
import { latLngSchema } from '../geometry/schema';
import { idSchema, instantSchema, nameSchema, textUpTo } from '../input/fields';
import type { RecordKind } from '../sync/feed';

export const organizationKindSchema = z.enum(['city', 'county', 'state', 'federal']);

const homeViewSchema = latLngSchema.extend({ zoom: z.number().min(0).max(22) });

/** The organization's own tiles: an ArcGIS map service's address, or an XYZ template. */
export const baseMapSchema = z.object({
  kind: z.enum(['arcgis', 'xyz']),
  url: z
    .url({ protocol: /^https$/, error: 'Enter an address that starts with https://.' })
    .max(2000),
  tileSize: z.literal([256, 512]),
  attribution: textUpTo(200),
});
export type BaseMap = z.infer<typeof baseMapSchema>;

export const organizationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: organizationKindSchema,
  emergencyNumber: z.string(),
  homeView: homeViewSchema.nullable(),
  /** Null outside the organization's staff, as the address may hold a key. */
  baseMap: baseMapSchema.nullable(),
  createdAt: instantSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

export const newBaseMapSchema = baseMapSchema
  .refine(
    ({ kind, url }) => kind !== 'xyz' || ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
    {
      path: ['url'],
      error: 'The address must hold {z}, {x} and {y}.',
    },
  )
  .refine(({ kind, url }) => kind !== 'arcgis' || /\/(Map|Image)Server\/?(\?|$)/i.test(url), {
    path: ['url'],
    error: 'The address must end in /MapServer or /ImageServer.',
  });

export const emergencyNumberSchema = textUpTo(24).regex(
  /^\+?[\d(][\d ().-]*\d$/,
  'Enter a phone number, like 911.',
);

export const organizationChangeSchema = z
  .object({
    emergencyNumber: emergencyNumberSchema,
    homeView: homeViewSchema.nullable(),
    baseMap: newBaseMapSchema.nullable(),
  })
  .partial();
export type OrganizationChange = z.infer<typeof organizationChangeSchema>;

export const organizationRecords: RecordKind<Organization> = { name: 'organization' };
