import { attachmentPath, type AttachmentKind, type Photo } from '@muster/domain/objects/attachment';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayCurate } from '@muster/domain/objects/permissions';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOutboxEntries, useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { findUnsentUpload } from '@/modules/objects/unsent';
import type { Local } from '@/store/records';
import { removeAttachment } from '../writes';

/** Removes the attachment after asking the given question. Undefined for a user who may not. */
export function useRemoveAttachment(
  object: MapObject,
  kind: AttachmentKind,
  { id, pendingLocal }: Local<Photo>,
): ((question: string) => Promise<void>) | undefined {
  const { outbox } = useServices();
  const me = useMe();
  const save = useSave();
  const confirm = useConfirm();
  const path = attachmentPath(object.id, kind, id);
  const isUnsent = findUnsentUpload(useOutboxEntries(), object.id, path) !== undefined;
  // A removal would overtake an upload that is under way, since files have a lane of their own.
  const mayRemove = isUnsent || (mayCurate(me, object) && !pendingLocal);
  if (!mayRemove) return undefined;

  return async (title) => {
    const message = t('attachments.removeMessage');
    if (!(await confirm({ title, message, action: t('common.remove') }))) return;
    const upload = findUnsentUpload(outbox.entries, object.id, path);
    await (upload ? outbox.remove([upload.id]) : save(removeAttachment(object, kind, id)));
  };
}
