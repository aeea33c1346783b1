import type { JoinCode } from '@muster/domain/accounts/joinCode';
import { format } from 'date-fns/format';
import { t } from '@/configs/translations';
import { formatMoment } from '@/utils/formatTime';

/** "7KM4P-QX92D", which is easier to read aloud. The server ignores the dash. */
export function formatCode({ code }: JoinCode): string {
  const half = code.length / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}

export function describeExpiry({ expiresAt }: JoinCode): string {
  return t('admin.joinCodes.expires', { when: formatMoment(expiresAt) });
}

/** It may be read days later, so it gives the date rather than "tomorrow". */
export function invitationWith(joinCode: JoinCode, department: string): string {
  const when = format(joinCode.expiresAt, 'PP, HH:mm');
  return t('admin.joinCodes.invitation', { department, code: formatCode(joinCode), when });
}
