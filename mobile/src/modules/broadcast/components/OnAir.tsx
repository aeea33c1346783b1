import { broadcastRecords, MOST_DIRECT_VIEWERS } from '@muster/domain/calls/broadcast';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useRecord } from '@/hooks/useRecords';
import { Controls } from '@/modules/calls/components/Controls';
import { MyPicture } from '@/modules/calls/components/MyPicture';
import { Frame, StageRow } from '@/modules/calls/components/Stage';
import type { Line } from '@/modules/calls/line';
import { LivePills } from './LivePills';

function Standing({ line: { roster, relay } }: { line: Line }): ReactElement {
  const broadcast = useRecord(broadcastRecords, roster?.callId);
  if (!broadcast) return <Pill tone="pending" label={t('calls.connecting')} />;
  if (relay && relay.status !== 'connected')
    return <Pill tone="pending" label={t('broadcast.awaitingRelay')} />;
  return (
    <LivePills
      broadcast={broadcast}
      isFull={!relay && broadcast.viewerCount >= MOST_DIRECT_VIEWERS}
    />
  );
}

export function OnAir({ line }: { line: Line }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function askToEnd(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('broadcast.endTitle', { name: line.dialled.channelName }),
      message: t('broadcast.endMessage'),
      action: t('broadcast.endAction'),
      cancel: t('broadcast.stayLive'),
    });
    if (isConfirmed) line.controls.end();
    return isConfirmed;
  }

  usePreventRemove(true, async ({ data }) => {
    if (await askToEnd()) navigation.dispatch(data.action);
  });

  return (
    <>
      <StageRow>
        <Standing line={line} />
      </StageRow>
      <Frame accessible role="img" aria-label={t('calls.myVideo')}>
        <MyPicture line={line} />
      </Frame>
      <Controls line={line} onEnd={askToEnd} />
    </>
  );
}
