import type { Broadcast } from '@muster/domain/calls/broadcast';
import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { BroadcastPlayer } from '@/modules/broadcast/components/BroadcastPlayer';
import { NoPicture } from './NoPicture';

export function BroadcastPicture({ broadcast }: { broadcast: Broadcast }): ReactElement | null {
  const isOnScreen = useIsOnScreen();
  const isOffline = useIsOffline();
  if (!isOnScreen) return null;
  if (isOffline) return <NoPicture fault="offline" />;
  return <BroadcastPlayer broadcast={broadcast} />;
}
