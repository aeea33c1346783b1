import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import { limits } from '../limits';

export const joinCodeTextSchema = z
  .string('Enter the join code from your admin.')
  .trim()
  .toUpperCase()
  .min(1)
  .max(32);

export const joinSchema = z.object({ joinCode: joinCodeTextSchema });

export const grantedRoleSchema = z.enum(['responder', 'dispatcher']);

export const newJoinCodeSchema = z.object({
  id: idSchema.optional(),
  role: grantedRoleSchema,
  days: z.int().min(1).max(limits.joinCodeDays).default(7),
});
export type NewJoinCode = z.infer<typeof newJoinCodeSchema>;

export const joinCodeSchema = z.object({
  id: idSchema,
  code: z.string(),
  departmentId: idSchema,
  role: grantedRoleSchema,
  expiresAt: instantSchema,
});
export type JoinCode = z.infer<typeof joinCodeSchema>;
