import type { WholeIncident } from '@muster/domain/incidents/incident';
import { CLOSE_AFTER_MS } from '@muster/domain/incidents/states';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ArchiveIcon, TimerIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { formatMoment } from '@/utils/formatTime';

export function EndBanner({ incident }: { incident: WholeIncident }): ReactElement | null {
  const { resolvedAt, closedAt, dismissReason } = incident;
  if (closedAt) {
    const message = dismissReason
      ? t('incidents.dismissedAs', { reason: t(`incidents.reasons.${dismissReason}`) })
      : t('incidents.closedAt', { moment: formatMoment(closedAt) });
    return <Banner tone="muted" icon={ArchiveIcon} message={message} />;
  }
  if (!resolvedAt) return null;
  const moment = formatMoment(Date.parse(resolvedAt) + CLOSE_AFTER_MS);
  return <Banner tone="info" icon={TimerIcon} message={t('incidents.closesAt', { moment })} />;
}
