import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { joinParts } from '@/utils/joinParts';
import { useCallIn, useEnterCall } from '../hooks/useEnterCall';
import { useDialled } from '../line';
import { CALL_ICONS } from '../wording';

/** Offers a channel's call to a member who is not in it. */
export function JoinBanner({ channelId }: { channelId: string }): ReactElement | null {
  const call = useCallIn(channelId);
  const dialled = useDialled();
  const enter = useEnterCall();
  const isOffline = useIsOffline();
  const isInIt = dialled?.channelId === channelId && dialled.kind === call?.kind;
  if (!call || isInIt || isOffline) return null;

  return (
    <Banner
      shape="strip"
      tone="action"
      icon={CALL_ICONS[call.kind]}
      message={joinParts(
        t(`calls.kinds.${call.kind}`),
        t('calls.inCall', { count: call.memberIds.length }),
      )}
      action={{ label: t('calls.join'), onPress: () => enter(call) }}
    />
  );
}
