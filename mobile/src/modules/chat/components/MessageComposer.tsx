import type { StaffUser } from '@muster/domain/accounts/user';
import type { Channel } from '@muster/domain/chat/channel';
import { captionSchema, messageTextSchema } from '@muster/domain/chat/message';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { useState, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import type { PhotoSource } from '@/device/photos/types';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSave } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { usePickPhoto } from '@/modules/attachments/hooks/usePickPhoto';
import { Composer } from '@/modules/conversations/components/Composer';
import { WhoReads } from '@/modules/conversations/components/WhoReads';
import { keptFiles } from '@/services/keptFiles';
import { sendPhoto, sendText } from '../writes';
import { AttachButton } from './AttachButton';
import { AttachedCard, AttachedPhoto } from './Attached';

interface Props {
  channel: Channel;
  author: StaffUser;
  firstObjectId?: string;
  onSent: () => void;
}

export function MessageComposer({ channel, author, firstObjectId, onSent }: Props): ReactElement {
  const services = useServices();
  const { randomId } = services.device;
  const save = useSave();
  const pickPhoto = usePickPhoto();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const [objectId, setObjectId] = useState(firstObjectId);
  const object = useRecord(objectRecords, objectId);
  useLeaveGuard(photo !== null, () => replacePhoto(null));

  function replacePhoto(next: LocalFile | null): void {
    if (photo) keptFiles(services).discard(photo);
    setPhoto(next);
  }

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const picked = await pickPhoto(source);
    if (picked) replacePhoto(picked);
  }

  // The words go on their own, so that a slow upload never delays them.
  async function send(text: string): Promise<boolean> {
    const words = text
      ? [sendText({ id: randomId(), channel, author }, text, object?.id ?? null)]
      : [];
    const photos = photo ? [sendPhoto({ id: randomId(), channel, author }, photo)] : [];
    setPhoto(null);
    if (!(await save(...words, ...photos))) {
      setPhoto(photo);
      return false;
    }
    setObjectId(undefined);
    onSent();
    return true;
  }

  return (
    <>
      {channel.scope === 'public' && <WhoReads shape="strip" readership={channel} />}
      <Composer
        subjectId={channel.id}
        label={t('chat.message')}
        schema={photo && !object ? captionSchema : messageTextSchema}
        onSend={send}
        leading={<AttachButton onPhoto={attachPhoto} onObject={setObjectId} />}
      >
        {photo && <AttachedPhoto photo={photo} onRemove={() => replacePhoto(null)} />}
        {object && (
          <AttachedCard object={object} channel={channel} onRemove={() => setObjectId(undefined)} />
        )}
      </Composer>
    </>
  );
}
