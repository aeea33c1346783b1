import { broadcastRecords } from '@muster/domain/calls/broadcast';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { BroadcastIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRecords } from '@/hooks/useRecords';

export function WatchBanner({ channelId }: { channelId: string }): ReactElement | null {
  const broadcast = useRecords(broadcastRecords).find((each) => each.channelId === channelId);
  const isOffline = useIsOffline();
  if (!broadcast || isOffline) return null;
  return (
    <Banner
      shape="strip"
      tone="danger"
      icon={BroadcastIcon}
      message={t('broadcast.isLive', { name: broadcast.hostName })}
      action={{
        label: t('broadcast.watch'),
        onPress: () => router.push(`/broadcasts/${broadcast.id}`),
      }}
    />
  );
}
