import type { Broadcast } from '@muster/domain/calls/broadcast';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/hooks/useServices';
import { MyPicture } from '@/modules/calls/components/MyPicture';
import { useLine } from '@/modules/calls/line';
import { spacing, themed } from '@/styles/theme';
import { useHasSocket } from '../hooks/useHasSocket';
import { useWatching } from '../hooks/useWatching';
import { describeEnding } from '../wording';

interface Props {
  broadcast: Broadcast;
  /** The whole picture, with sound. A tile is cropped and silent. */
  isFullScreen?: boolean;
}

function Notice({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  return (
    <View style={useStyles().notice}>
      <Text variant="label" color="muted" centered aria-live="polite">
        {message}
      </Text>
      {onRetry && <Button variant="outline" label={t('common.tryAgain')} onPress={onRetry} />}
    </View>
  );
}

function Viewer({
  broadcast,
  isFullScreen = false,
  onRetry,
}: Props & { onRetry: () => void }): ReactElement {
  const { StreamView } = useServices().device.webrtc;
  const styles = useStyles();
  const { status, stream, ending } = useWatching(broadcast, isFullScreen);

  if (ending)
    return <Notice message={describeEnding(ending)} onRetry={isFullScreen ? onRetry : undefined} />;
  if (status === 'reconnecting') return <Notice message={t('calls.reconnecting')} />;
  if (status === 'connecting' || !stream) return <Notice message={t('calls.connecting')} />;
  return (
    <View
      accessible
      role="img"
      aria-label={t('calls.videoOf', { name: broadcast.hostName })}
      style={styles.picture}
    >
      <StreamView stream={stream} fit={isFullScreen ? 'contain' : 'cover'} />
    </View>
  );
}

/** Covers its parent with a live broadcast. It counts as a viewer for as long as it is mounted. */
export function BroadcastPlayer(props: Props): ReactElement {
  const { id } = props.broadcast;
  const line = useLine();
  const hasSocket = useHasSocket();
  const isOffline = useIsOffline();
  const [tries, setTries] = useState(0);

  if (line?.roster?.callId === id && !line.ending) return <MyPicture line={line} />;
  if (!hasSocket)
    return <Notice message={t(isOffline ? 'broadcast.offline' : 'calls.connecting')} />;
  return <Viewer key={`${id} ${tries}`} {...props} onRetry={() => setTries(tries + 1)} />;
}

const useStyles = themed((colors) => ({
  picture: { position: 'absolute', inset: 0 },
  notice: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    backgroundColor: colors.tile,
  },
}));
