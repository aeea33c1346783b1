import { z } from 'zod';
import { idSchema, instantSchema, notesSchema } from '../input/fields';

export const inspectionResultSchema = z.enum(['pass', 'fail'], 'Choose pass or fail.');
export type InspectionResult = z.infer<typeof inspectionResultSchema>;

export const fieldNoteSchema = z.object({
  id: idSchema,
  text: notesSchema,
  /** Set on a note that records an inspection. */
  result: inspectionResultSchema.nullish(),
  /** The photo itself is sent after the note, to `notePhotoPath`. */
  hasPhoto: z.boolean().optional(),
  authorId: idSchema,
  authorName: z.string(),
  createdAt: instantSchema,
});
export type FieldNote = z.infer<typeof fieldNoteSchema>;

export const newFieldNoteSchema = fieldNoteSchema
  .pick({ id: true, text: true, result: true })
  .partial({ id: true })
  .refine(({ text, result }) => text !== '' || !!result, {
    path: ['text'],
    error: 'Enter a note.',
  });
export type NewFieldNote = z.infer<typeof newFieldNoteSchema>;

export function notePhotoPath(objectId: string, noteId: string): string {
  return `/objects/${objectId}/field-notes/${noteId}/photo`;
}
