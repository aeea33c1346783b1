import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MicrophoneSlashIcon } from '@/components/ui/icons';
import { InitialsTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import type { Peer } from '../peers/mesh';
import { Frame } from './Stage';

export function Portrait({ name, note }: { name: string; note?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.portrait}>
      <View style={styles.initials}>
        <InitialsTile name={name} />
      </View>
      {!!note && (
        <Text variant="label" color="muted" aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}

function PeerTile({ peer }: { peer: Peer }): ReactElement {
  const { name, status, stream, isCameraOn, isMuted } = peer;
  const { StreamView } = useServices().device.webrtc;
  const styles = useStyles();
  const colors = useColors();
  const isConnected = status === 'connected';
  return (
    <Frame>
      {isConnected && isCameraOn && stream ? (
        <View accessible role="img" aria-label={t('calls.videoOf', { name })} style={styles.video}>
          <StreamView stream={stream} fit="cover" />
        </View>
      ) : (
        <Portrait name={name} note={isConnected ? undefined : t(`calls.${status}`)} />
      )}
      <View style={styles.nameTag}>
        {isMuted && (
          <View accessible role="img" aria-label={t('calls.isMuted', { name })}>
            <MicrophoneSlashIcon size={16} weight="fill" color={colors.danger} />
          </View>
        )}
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
    </Frame>
  );
}

/** Up to two peers lie above each other, and more in rows of two. */
function inRows(peers: Peer[]): Peer[][] {
  const width = peers.length > 2 ? 2 : 1;
  const length = Math.ceil(peers.length / width);
  return Array.from({ length }, (_, row) => peers.slice(row * width, (row + 1) * width));
}

export function PeerGrid({ peers }: { peers: Peer[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {inRows(peers).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((peer) => (
            <PeerTile key={peer.id} peer={peer} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { flex: 1, gap: spacing.sm },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  video: { flex: 1 },
  portrait: { alignItems: 'center', gap: spacing.xl },
  initials: { transform: [{ scale: 1.5 }] },
  nameTag: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
  },
  name: { flexShrink: 1 },
}));
