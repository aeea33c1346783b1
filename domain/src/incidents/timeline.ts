import { z } from 'zod';
import { idSchema, instantSchema, notesSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';
import type { RecordKind } from '../sync/feed';

const timelineKindSchema = z.enum([
  'opened',
  'renamed',
  'severity_changed',
  'moved',
  'activated',
  'resolved',
  'reopened',
  'dismissed',
  'closed',
  'department_added',
  'department_removed',
  'participant_added',
  'participant_removed',
  'commander_changed',
  'object_linked',
  'object_unlinked',
  'object_shared',
  'object_deleted',
  'hazard_acknowledged',
  'hazard_cleared',
  'task_created',
  'task_edited',
  'task_assigned',
  'task_unassigned',
  'task_started',
  'task_done',
  'task_cancelled',
  'roll_call_started',
  'roll_call_ok',
  'roll_call_help',
  'emergency_raised',
  'emergency_cancelled',
  'note',
]);
export type TimelineKind = z.infer<typeof timelineKindSchema>;

export const timelineEntrySchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  /** Orders entries that were done at the same instant. */
  seq: z.number(),
  kind: timelineKindSchema,
  /** Null when the server acted by itself. */
  actorName: z.string().nullable(),
  actorDeptId: idSchema.nullable(),
  /** The name of the person, department, task or object concerned, or a note's text. */
  subject: z.string().nullable(),
  /** An assignee's name, a severity or a reason for dismissal. */
  value: z.string().nullable(),
  objectId: idSchema.nullable(),
  doneAt: instantSchema,
  arrivedAt: instantSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** Part of every write that a phone may have queued: when its user really did it. */
export const queuedSchema = z.object({ doneAt: instantSchema.optional() });

export const newNoteSchema = queuedSchema.extend({
  id: idSchema.optional(),
  text: notesSchema.min(1, 'Enter a note.'),
});
export type NewNote = z.infer<typeof newNoteSchema>;

export const timelineQuerySchema = listQuerySchema.extend({
  order: z.enum(['oldest', 'newest']).default('oldest'),
});
export type TimelineQuery = z.infer<typeof timelineQuerySchema>;

/** Phones keep each incident's latest entries, and fetch earlier ones on demand. */
export const timelineRecords: RecordKind<TimelineEntry> = { name: 'timelineEntry' };
