import { z } from 'zod';
import { idSchema, instantSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';

/** Lets two departments of different organizations share with each other. */
export const agreementSchema = z.object({
  id: idSchema,
  proposerDeptId: idSchema,
  partnerDeptId: idSchema,
  state: z.enum(['proposed', 'active']),
  expiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Agreement = z.infer<typeof agreementSchema>;

export const newAgreementSchema = z.object({
  id: idSchema.optional(),
  partnerDeptId: z.string('Choose a department.').pipe(idSchema),
  expiresAt: instantSchema.nullish(),
});
export type NewAgreement = z.infer<typeof newAgreementSchema>;

export function partiesOf({ proposerDeptId, partnerDeptId }: Agreement): [string, string] {
  return [proposerDeptId, partnerDeptId];
}

export function otherPartyOf(agreement: Agreement, departmentId: string | null): string {
  const { proposerDeptId, partnerDeptId } = agreement;
  return proposerDeptId === departmentId ? partnerDeptId : proposerDeptId;
}

export function awaitsAnswerFrom(agreement: Agreement, departmentId: string | null): boolean {
  return agreement.state === 'proposed' && agreement.partnerDeptId === departmentId;
}

export const agreementRecords: RecordKind<Agreement> = { name: 'agreement' };
