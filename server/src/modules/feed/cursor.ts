import { idSchema } from '@muster/domain/input/fields';
import type { Audience } from '@muster/domain/sync/audience';
import { createHash } from 'node:crypto';
import { z } from 'zod';

const cursorSchema = z.object({
  /** The last change that the phone has. */
  seq: z.int().min(0),
  stamp: idSchema,
  rights: z.string(),
  /** While a copy is being made: the last record sent. */
  copiedTo: z.object({ kind: z.string().regex(/^\w*$/), id: idSchema }).optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function rightsFingerprint(audiences: Audience[]): string {
  return createHash('sha256').update(audiences.join()).digest('base64url').slice(0, 16);
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text = ''): Cursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
