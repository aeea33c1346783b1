import { z } from 'zod';
import { latLngSchema } from '../geometry/schema';
import { idSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';

/** A camera's source has the id of its map object, and a drone's that of its position's subject. */
export const videoSourceSchema = latLngSchema.extend({
  id: idSchema,
  connectorId: idSchema,
  kind: z.enum(['camera', 'drone']),
  name: z.string(),
  streamUrl: z.string().nullable(),
  /** A still that the camera refreshes. Many cameras offer nothing else. */
  imageUrl: z.string().nullable(),
  /** False when the feed says that it is out of service. */
  live: z.boolean(),
});
export type VideoSource = z.infer<typeof videoSourceSchema>;

/** For staff who see the connector's data. Never for residents, even when it is public. */
export const videoSourceRecords: RecordKind<VideoSource> = { name: 'videoSource' };
