import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';
import { participantSchema, type Participant } from './incident';
import { queuedSchema } from './timeline';

const statusSchema = z.enum(['ok', 'help']);
export type RollCallStatus = z.infer<typeof statusSchema>;

const answerSchema = z.object({
  id: idSchema,
  userId: idSchema,
  status: statusSchema,
  doneAt: instantSchema,
});
export type RollCallAnswer = z.infer<typeof answerSchema>;

export const rollCallSchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  startedBy: idSchema,
  startedByName: z.string(),
  startedAt: instantSchema,
  /** The participants when it started, less the one who called it and any who have left since. */
  asked: z.array(participantSchema),
  answers: z.array(answerSchema),
});
export type RollCall = z.infer<typeof rollCallSchema>;

export const newAnswerSchema = queuedSchema.extend({
  id: idSchema.optional(),
  status: statusSchema,
});
export type NewAnswer = z.infer<typeof newAnswerSchema>;

export type Standing = RollCallStatus | 'waiting';

/** Null for someone who was not asked. A person may answer again, and their last answer counts. */
export function standingOf({ asked, answers }: RollCall, userId: string): Standing | null {
  if (!asked.some(({ id }) => id === userId)) return null;
  return answers.filter((answer) => answer.userId === userId).at(-1)?.status ?? 'waiting';
}

export function peopleWhoAre(standing: Standing, rollCall: RollCall): Participant[] {
  return rollCall.asked.filter(({ id }) => standingOf(rollCall, id) === standing);
}

/** Phones keep each incident's latest roll call. */
export const rollCallRecords: RecordKind<RollCall> = { name: 'rollCall' };
