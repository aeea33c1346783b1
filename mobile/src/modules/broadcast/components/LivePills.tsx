import type { Broadcast } from '@muster/domain/calls/broadcast';
import type { ReactElement } from 'react';
import { BroadcastIcon, EyeIcon } from '@/components/ui/icons';
import { Pill, PillRow } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import { Elapsed } from '@/modules/calls/components/Elapsed';

export function LivePills({
  broadcast,
  isFull,
}: {
  broadcast: Broadcast;
  isFull?: boolean;
}): ReactElement {
  return (
    <PillRow>
      <Pill tone="danger" icon={BroadcastIcon} label={t('broadcast.live')} />
      <Elapsed since={broadcast.startedAt} />
      <Pill
        tone={isFull ? 'pending' : 'muted'}
        icon={EyeIcon}
        label={t(isFull ? 'broadcast.full' : 'broadcast.watching', {
          count: broadcast.viewerCount,
        })}
      />
    </PillRow>
  );
}
