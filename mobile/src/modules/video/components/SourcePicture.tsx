import type { VideoSource } from '@muster/domain/connectors/videoSource';
import type { ReactElement } from 'react';
import type { Fit } from '@/device/video/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useDialled } from '@/modules/calls/line';
import { useSignal } from '../hooks/useSignal';
import { NoPicture } from './NoPicture';
import { Stills } from './Stills';
import { Stream } from './Stream';

interface Props {
  source: VideoSource;
  fit?: Fit;
}

/** Fills its parent with the stream, or else with stills, or else with the reason for neither. */
export function SourcePicture({ source, fit = 'cover' }: Props): ReactElement | null {
  const { streamUrl, imageUrl, live } = source;
  const isOnScreen = useIsOnScreen();
  const isOffline = useIsOffline();
  // On iOS a player takes over the audio session, which would cut off a call's microphone.
  const isOnAir = useDialled() !== null;
  const stream = useSignal();
  const stills = useSignal();
  const hasStream = streamUrl !== null && /^https?:/i.test(streamUrl);

  if (!isOnScreen) return null;
  if (!live) return <NoPicture fault="outOfService" />;
  if (isOffline) return <NoPicture fault="offline" />;
  if (hasStream && !stream.isLost && !isOnAir) {
    return <Stream key={streamUrl} url={streamUrl} fit={fit} onLost={stream.lose} />;
  }
  if (imageUrl && !stills.isLost) return <Stills url={imageUrl} fit={fit} onLost={stills.lose} />;
  if (hasStream && isOnAir) return <NoPicture fault="onAir" />;
  return <NoPicture fault={hasStream || imageUrl ? 'noSignal' : 'unplayable'} />;
}
