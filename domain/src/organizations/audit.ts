import { z } from 'zod';
import { roleSchema } from '../accounts/roles';
import { idSchema, instantSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';

export const auditTopicSchema = z.enum([
  'sign_ins',
  'members',
  'shares',
  'deletions',
  'exports',
  'settings',
]);
export type AuditTopic = z.infer<typeof auditTopicSchema>;

export const auditActionsByTopic = {
  sign_ins: ['signed_in', 'device_revoked'],
  members: [
    'member_joined',
    'member_left',
    'role_changed',
    'member_deactivated',
    'member_reactivated',
    'join_code_made',
    'join_code_revoked',
  ],
  shares: [
    'shared',
    'made_public',
    'unshared',
    'agreement_proposed',
    'agreement_accepted',
    'agreement_ended',
    'agreement_expired',
    'proposal_dropped',
  ],
  deletions: ['deleted', 'reply_deleted', 'type_deleted', 'type_archived'],
  exports: ['exported'],
  settings: ['organization_changed'],
} as const satisfies Record<AuditTopic, string[]>;

export const auditActionSchema = z.enum(Object.values(auditActionsByTopic).flat());
export type AuditAction = z.infer<typeof auditActionSchema>;

export function topicOf(action: AuditAction): AuditTopic {
  const covers = (topic: AuditTopic): boolean =>
    auditActionsByTopic[topic].some((each) => each === action);
  return auditTopicSchema.options.find(covers) ?? 'settings';
}

export const auditEntrySchema = z.object({
  id: idSchema,
  action: auditActionSchema,
  /** Null when nobody of this department did it. */
  actorName: z.string().nullable(),
  /** The member to whom it was done. */
  memberName: z.string().nullable(),
  /** The name of what it was done to: an object, a type, a device. Null for several objects. */
  subject: z.string().nullable(),
  role: roleSchema.nullable(),
  /** The other departments that it concerns. */
  departmentIds: z.array(idSchema),
  count: z.int(),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = listQuerySchema.extend({ topic: auditTopicSchema.optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;
