import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { ClockIcon } from './icons';
import { Pill } from './Pill';

/** Marks what still waits in the outbox. */
export function PendingPill(): ReactElement {
  return <Pill tone="pending" icon={ClockIcon} label={t('common.pending')} />;
}
