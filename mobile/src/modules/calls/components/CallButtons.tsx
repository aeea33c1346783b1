import { callKindSchema, carriesCalls } from '@muster/domain/calls/call';
import type { Channel } from '@muster/domain/chat/channel';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useCallIn, useEnterCall } from '../hooks/useEnterCall';
import { CALL_ICONS } from '../wording';

/** Offline they fade, and still take a tap, to say why. */
export function CallButtons({ channel }: { channel: Channel }): ReactElement | null {
  const isOffline = useIsOffline();
  const enter = useEnterCall();
  const live = useCallIn(channel.id);
  if (!carriesCalls(channel)) return null;

  return (
    <View style={[styles.row, isOffline && styles.faded]}>
      {(live ? [live.kind] : callKindSchema.options).map((kind) => (
        <IconButton
          key={kind}
          icon={CALL_ICONS[kind]}
          color={live ? 'action' : 'text'}
          label={t(`calls.kinds.${kind}`)}
          onPress={() => enter(live ?? { channelId: channel.id, channelName: channel.name, kind })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  faded: { opacity: 0.4 },
});
