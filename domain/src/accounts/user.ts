import { z } from 'zod';
import { idSchema, nameSchema } from '../input/fields';
import { languageSchema } from '../language';
import { limits } from '../limits';
import type { RecordKind } from '../sync/feed';
import { roleSchema, type Staff } from './roles';

export const alertRadiusSchema = z
  .int('Choose a radius from 100 to 10,000 metres.')
  .min(limits.minAlertRadiusM)
  .max(limits.maxAlertRadiusM);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  /** False until the user has chosen a display name. */
  isNamed: z.boolean(),
  role: roleSchema,
  departmentId: idSchema.nullable(),
  orgId: idSchema.nullable(),
  active: z.boolean(),
  language: languageSchema,
  shareLocation: z.boolean(),
  alertRadiusM: alertRadiusSchema,
  followedTypeIds: z.array(idSchema),
});
export type User = z.infer<typeof userSchema>;
export type StaffUser = Staff<User>;

export const profileChangeSchema = z
  .object({
    displayName: nameSchema,
    language: languageSchema,
    shareLocation: z.boolean(),
    alertRadiusM: alertRadiusSchema,
    followedTypeIds: z.array(idSchema).max(limits.followedTypes),
    /** A resident's city. */
    orgId: idSchema,
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** A colleague. Only their department's admins get the email address. */
export type Member = Pick<StaffUser, 'id' | 'displayName' | 'role' | 'departmentId' | 'active'> & {
  email?: string;
};

/** Holds one record: the signed-in user. */
export const accountRecords: RecordKind<User> = { name: 'account' };
export const memberRecords: RecordKind<Member> = { name: 'member' };
