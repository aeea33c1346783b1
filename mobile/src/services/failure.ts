import type { Problem } from '@muster/domain/input/problem';
import { t } from '@/configs/translations';
import { describeProblem } from '@/configs/translations/sentences';

/** A call that did not succeed. Without a `status`, no answer came from Muster's server. */
export class CallFailure extends Error {
  constructor(
    readonly status?: number,
    readonly problem?: Problem,
  ) {
    super(problem?.code ?? 'unreachable');
  }
}

/** The server understood the call and said no, so sending it again would change nothing. */
export function isRefusal(error: unknown): boolean {
  const status = error instanceof CallFailure ? error.status : undefined;
  return status !== undefined && status < 500 && ![401, 408, 429].includes(status);
}

/** A sentence for the user. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof CallFailure)) return t('common.unexpected');
  if (!error.problem) return t('common.unreachable');
  return describeProblem(error.problem);
}
