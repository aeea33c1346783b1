import { SECOND_MS } from '@muster/domain/time';
import { t } from '@/configs/translations';
import { formatDuration } from '@/utils/formatTime';

export function formatPeriod(seconds: number): string {
  const isWholeMinutes = seconds % 60 === 0;
  return isWholeMinutes
    ? formatDuration(seconds * SECOND_MS)
    : t('connectors.seconds', { count: seconds });
}
