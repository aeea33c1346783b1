import { z } from 'zod';
import { queuedSchema } from '../incidents/timeline';
import { idSchema, instantSchema, titleSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';
import type { RecordKind } from '../sync/feed';

export const taskStateSchema = z.enum(['new', 'assigned', 'in_progress', 'done', 'cancelled']);
export type TaskState = z.infer<typeof taskStateSchema>;

const editableSchema = z.object({
  title: titleSchema,
  objectId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
});

export const taskSchema = editableSchema.extend({
  id: idSchema,
  incidentId: idSchema.nullable(),
  /** The department that answers for it: its latest assignee's, or else its author's. */
  departmentId: idSchema,
  assigneeName: z.string().nullable(),
  state: taskStateSchema,
  createdBy: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Task = z.infer<typeof taskSchema>;

export const newTaskSchema = editableSchema
  .extend({ ...queuedSchema.shape, id: idSchema, incidentId: idSchema.nullable() })
  .partial()
  .required({ title: true });
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangeSchema = editableSchema
  .extend({ ...queuedSchema.shape, state: taskStateSchema })
  .partial();
export type TaskChange = z.infer<typeof taskChangeSchema>;

export const taskQuerySchema = listQuerySchema.extend({
  incidentId: idSchema.optional(),
  assigneeId: idSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const taskRecords: RecordKind<Task> = { name: 'task' };
