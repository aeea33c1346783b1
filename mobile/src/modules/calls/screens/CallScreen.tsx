import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { PhoneDisconnectIcon, VideoCameraSlashIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { RecorderDenied } from '@/modules/camera/components/RecorderDenied';
import { FLOATING_SHADOW, radius, spacing } from '@/styles/theme';
import { goBack } from '@/utils/goBack';
import { Controls } from '../components/Controls';
import { Elapsed } from '../components/Elapsed';
import { MyPicture } from '../components/MyPicture';
import { PeerGrid, Portrait } from '../components/PeerGrid';
import { Frame, Stage, StageRow } from '../components/Stage';
import { useLine, type Line } from '../line';

function Ended({ ending = { reason: 'ended' } }: Pick<Line, 'ending'>): ReactElement {
  if (ending.denied) return <RecorderDenied recorder={ending.denied} />;
  return (
    <Empty
      icon={PhoneDisconnectIcon}
      title={t(`calls.endings.${ending.reason}`)}
      message={ending.message}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}

function UnderWay({ line }: { line: Line }): ReactElement {
  const { dialled, roster, peers, hasCamera, isCameraOn, controls } = line;

  function hangUp(): void {
    controls.end();
    goBack();
  }

  return (
    <>
      <StageRow>{!!roster?.answeredAt && <Elapsed since={roster.answeredAt} />}</StageRow>
      {dialled.kind === 'video' && !hasCamera && (
        <Banner
          tone="pending"
          icon={VideoCameraSlashIcon}
          message={t('calls.denied.camera.title')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <View style={styles.pictures}>
        {peers.length > 0 ? (
          <PeerGrid peers={peers} />
        ) : (
          <Frame>
            <Portrait
              name={dialled.channelName}
              note={t(roster ? 'calls.ringing' : 'calls.connecting')}
            />
          </Frame>
        )}
        {isCameraOn && (
          <Frame accessible role="img" aria-label={t('calls.myVideo')} style={styles.mine}>
            <MyPicture line={line} isOnTop />
          </Frame>
        )}
      </View>
      <Controls line={line} onEnd={hangUp} />
    </>
  );
}

export function CallScreen(): ReactElement {
  const latest = useLine();
  const line = latest?.dialled.kind === 'broadcast' ? null : latest;
  return (
    <Stage title={line?.dialled.channelName ?? t('calls.call')}>
      {line && !line.ending ? <UnderWay line={line} /> : <Ended ending={line?.ending} />}
    </Stage>
  );
}

const styles = StyleSheet.create({
  pictures: { flex: 1 },
  mine: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 90,
    height: 120,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
});
