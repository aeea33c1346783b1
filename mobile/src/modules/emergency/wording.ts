import type { Emergency } from '@muster/domain/emergencies/emergency';
import { t } from '@/configs/translations';

const MOST_NAMES = 3;

export function whoHasSeen({ acknowledgedBy }: Pick<Emergency, 'acknowledgedBy'>): string {
  if (acknowledgedBy.length === 0) return t('emergency.seenByNobody');
  const names = acknowledgedBy
    .slice(0, MOST_NAMES)
    .map(({ displayName }) => displayName)
    .join(', ');
  const count = acknowledgedBy.length - MOST_NAMES;
  return count > 0 ? t('emergency.seenByMany', { names, count }) : t('emergency.seenBy', { names });
}
