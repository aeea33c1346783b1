import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import { roleSchema } from './roles';
import { userSchema, type Member } from './user';

/** A member as their own department's admins see them. */
export const memberSchema = userSchema.pick({
  id: true,
  email: true,
  displayName: true,
  role: true,
  departmentId: true,
  active: true,
  shareLocation: true,
  alertRadiusM: true,
});
export type ManagedMember = z.infer<typeof memberSchema>;

export const staffRoleSchema = roleSchema.exclude(
  ['resident'],
  'Choose responder, dispatcher or admin.',
);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const memberChangeSchema = z
  .object({ role: staffRoleSchema, active: z.boolean() })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

/** A phone on which a member has signed in and not signed out. */
export const memberDeviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  createdAt: instantSchema,
  /** Accurate to an hour. */
  lastSeenAt: instantSchema,
  /** The one that is asking. */
  isCurrent: z.boolean(),
});
export type MemberDevice = z.infer<typeof memberDeviceSchema>;

export function isLastAdmin(
  id: string,
  department: Pick<Member, 'id' | 'role' | 'active'>[],
): boolean {
  const admins = department.filter(({ role, active }) => active && role === 'admin');
  return admins.length === 1 && admins[0]?.id === id;
}
