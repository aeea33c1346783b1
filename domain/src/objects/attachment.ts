import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';

export const PHOTO_TYPE = 'image/jpeg';
export const DOCUMENT_TYPE = 'application/pdf';

/** A photo's longer side is scaled down to this. */
export const PHOTO_EDGE_PIXELS = 2048;

/** All that the public learns of a photo, so it names neither an author nor a file. */
export const photoSchema = z.object({ id: idSchema, createdAt: instantSchema });
export type Photo = z.infer<typeof photoSchema>;

export const documentSchema = photoSchema.extend({ name: z.string(), bytes: z.int() });
export type ObjectDocument = z.infer<typeof documentSchema>;

/** Each is the name of an object's list, and of its address. */
export const attachmentKindSchema = z.enum(['photos', 'documents']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

/** Where an attachment is uploaded, fetched and deleted. */
export function attachmentPath(objectId: string, kind: AttachmentKind, id: string): string {
  return `/objects/${objectId}/${kind}/${id}`;
}
