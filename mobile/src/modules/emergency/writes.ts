import type { User } from '@muster/domain/accounts/user';
import { emergencyRecords, type Emergency } from '@muster/domain/emergencies/emergency';
import { t } from '@/configs/translations';
import { effect, type Write } from '@/store/outbox/write';

export function acknowledgeEmergency(me: User, { id, displayName }: Emergency): Write {
  const helper = { id: me.id, displayName: me.displayName };
  return {
    label: t('emergency.acknowledgeOf', { name: displayName }),
    subjectId: id,
    request: { via: 'http', method: 'POST', path: `/emergencies/${id}/acknowledgements` },
    effects: [effect.append(emergencyRecords, id, 'acknowledgedBy', helper)],
  };
}
