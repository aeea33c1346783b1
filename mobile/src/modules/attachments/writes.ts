import {
  attachmentPath,
  type AttachmentKind,
  type ObjectDocument,
} from '@muster/domain/objects/attachment';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { effect, type Write } from '@/store/outbox/write';

interface NewAttachment {
  id: string;
  kind: AttachmentKind;
  file: LocalFile;
  bytes?: number;
}

export function addAttachment(object: MapObject, attachment: NewAttachment): Write {
  const { id, kind, file, bytes = 0 } = attachment;
  const item: ObjectDocument = { id, name: file.name, bytes, createdAt: new Date().toISOString() };
  return {
    label: t(`attachments.write.${kind}`, { title: object.title, name: file.name }),
    subjectId: object.id,
    request: { via: 'upload', path: attachmentPath(object.id, kind, id), file },
    effects: [effect.append(objectRecords, object.id, kind, item)],
  };
}

export function removeAttachment(object: MapObject, kind: AttachmentKind, id: string): Write {
  const others = object[kind]?.filter((attachment) => attachment.id !== id);
  return {
    label: t('attachments.write.remove', { title: object.title }),
    subjectId: object.id,
    request: { via: 'http', method: 'DELETE', path: attachmentPath(object.id, kind, id) },
    effects: [effect.change(objectRecords, object.id, { [kind]: others })],
  };
}
