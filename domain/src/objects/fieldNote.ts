import { z } from 'zod';
import { idSchema, instantSchema, notesSchema } from '../input/fields';

export const fieldNoteSchema = z.object({
  id: idSchema,
  text: notesSchema.min(1, 'Enter a note.'),
  authorId: idSchema,
  authorName: z.string(),
  createdAt: instantSchema,
});
export type FieldNote = z.infer<typeof fieldNoteSchema>;

export const newFieldNoteSchema = fieldNoteSchema
  .pick({ id: true, text: true })
  .partial({ id: true });
export type NewFieldNote = z.infer<typeof newFieldNoteSchema>;
