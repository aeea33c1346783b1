import { awaitsAnswerFrom, type Agreement } from '@muster/domain/organizations/agreement';

/** An agreement's state as one of its two sides sees it. */
export type Standing = 'active' | 'ourTurn' | 'theirTurn';

export function standingOf(agreement: Agreement, departmentId: string | null): Standing {
  if (agreement.state === 'active') return 'active';
  return awaitsAnswerFrom(agreement, departmentId) ? 'ourTurn' : 'theirTurn';
}
