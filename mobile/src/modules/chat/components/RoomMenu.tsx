import { mayCloseChannel, type Channel } from '@muster/domain/chat/channel';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { BellSlashIcon, LockIcon, SirenIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { WhoReads } from '@/modules/conversations/components/WhoReads';
import { useChangeMark, useReadMarks } from '@/modules/conversations/hooks/useReadMarks';

interface Props {
  channel: Channel;
  onClose: () => void;
}

function MuteSwitch({ channel: { id, name } }: Pick<Props, 'channel'>): ReactElement {
  const changeMark = useChangeMark({ id, path: `/channels/${id}` });
  return (
    <SwitchRow
      icon={BellSlashIcon}
      title={t('chat.mute')}
      detail={t('chat.muteDetail')}
      value={useReadMarks().get(id)?.muted ?? false}
      onChange={(muted) =>
        changeMark(t(muted ? 'chat.muteNamed' : 'chat.unmuteNamed', { name }), { muted })
      }
    />
  );
}

export function RoomMenu({ channel, onClose }: Props): ReactElement {
  const { id, name, scope, closed } = channel;
  const me = useMe();
  const confirm = useConfirm();
  const closing = useOnlineAction((api) => api.post(`/channels/${id}/close`));

  function openIncident(): void {
    onClose();
    router.navigate(`/incidents/${id}`);
  }

  async function closeChat(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      title: t('chat.closeTitle', { name }),
      message: t('chat.closeMessage'),
      action: t('chat.close'),
    });
    if (isConfirmed) closing.mutate();
  }

  return (
    <Drawer title={name} onClose={onClose}>
      <WhoReads readership={channel} />
      {!closed && <MuteSwitch channel={channel} />}
      {scope === 'incident' && (
        <Button
          variant="outline"
          icon={SirenIcon}
          label={t('chat.openIncident')}
          onPress={openIncident}
        />
      )}
      {!closed && mayCloseChannel(me, channel) && (
        <Button variant="outline" icon={LockIcon} label={t('chat.close')} onPress={closeChat} />
      )}
    </Drawer>
  );
}
