import { callKindSchema } from '@muster/domain/calls/call';
import { channelRecords } from '@muster/domain/chat/channel';
import { useState, type ReactElement } from 'react';
import { MenuDrawer } from '@/components/layouts/MenuDrawer';
import { ActionTile } from '@/components/ui/ActionTiles';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { useCallIn, useEnterCall } from '../hooks/useEnterCall';
import { CALL_ICONS } from '../wording';

/** Absent for someone who is not in the channel. */
export function CallTile({ channelId }: { channelId: string }): ReactElement | null {
  const channel = useRecord(channelRecords, channelId);
  const live = useCallIn(channelId);
  const enter = useEnterCall();
  const [isChoosing, setChoosing] = useState(false);
  if (!channel) return null;

  return (
    <>
      <ActionTile
        icon={CALL_ICONS.video}
        label={t('calls.call')}
        onPress={() => (live ? enter(live) : setChoosing(true))}
      />
      {isChoosing && (
        <MenuDrawer
          title={channel.name}
          onClose={() => setChoosing(false)}
          items={callKindSchema.options.map((kind) => ({
            icon: CALL_ICONS[kind],
            label: t(`calls.kinds.${kind}`),
            onPress: () => enter({ channelId, channelName: channel.name, kind }),
          }))}
        />
      )}
    </>
  );
}
