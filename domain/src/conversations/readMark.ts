import { z } from 'zod';
import { idSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';

/** Messages and replies are numbered from 1, with no gaps. */
export const seqSchema = z.int32().min(0);

/** How far one user has read in a channel or a post, and whether they muted it. */
export const readMarkSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  readSeq: seqSchema,
  muted: z.boolean(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const readMarkChangeSchema = readMarkSchema.pick({ readSeq: true, muted: true }).partial();
export type ReadMarkChange = z.infer<typeof readMarkChangeSchema>;

export const readMarkRecords: RecordKind<ReadMark> = { name: 'readMark' };
