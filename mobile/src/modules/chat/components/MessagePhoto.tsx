import { channelRecords } from '@muster/domain/chat/channel';
import { messageRecords, photoPathOf, type Message } from '@muster/domain/chat/message';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { PhotoViewer } from '@/modules/attachments/components/PhotoViewer';
import { ServerPhoto } from '@/modules/attachments/components/ServerPhoto';
import { useByline } from '@/modules/conversations/hooks/useWording';

export function MessagePhoto({ message }: { message: Message }): ReactElement {
  const { id, channelId } = message;
  const [isOpen, setOpen] = useState(false);
  const isInCopy = useRecord(messageRecords, id) !== undefined;
  const photo = {
    path: photoPathOf(message),
    owner: isInCopy ? { kind: messageRecords, id } : { kind: channelRecords, id: channelId },
    label: t('chat.photoFrom', { byline: useByline(message) }),
  };
  return (
    <>
      <Tappable aria-label={photo.label} onPress={() => setOpen(true)}>
        <ServerPhoto {...photo} style={styles.photo} />
      </Tappable>
      {isOpen && <PhotoViewer {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 240, height: 180 } });
