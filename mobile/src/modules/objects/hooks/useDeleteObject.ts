import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOutboxEntries, useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { findUnsentCreation, findUnsentDeletion } from '../unsent';
import { deleteObject, restoreObject } from '../writes';

interface Deletion {
  label: string;
  /** Resolves to whether the object is gone. */
  ask: () => Promise<boolean>;
}

/** Deletes a saved object, with undo, or discards one that was never sent. */
export function useDeleteObject(object: MapObject): Deletion {
  const { id, title } = object;
  const { outbox } = useServices();
  const me = useMe();
  const save = useSave();
  const confirm = useConfirm();
  const verb = findUnsentCreation(useOutboxEntries(), id) ? 'discard' : 'delete';
  const label = t(`common.${verb}`);

  async function undo(): Promise<void> {
    const deletion = findUnsentDeletion(outbox.entries, id);
    await (deletion ? outbox.remove([deletion.id]) : save(restoreObject(object)));
  }

  async function ask(): Promise<boolean> {
    const question = { title: t(`objects.${verb}Title`, { title }), action: label };
    if (!(await confirm({ ...question, message: t(`objects.${verb}Message`) }))) return false;

    // It may have been sent while the question was open.
    if (findUnsentCreation(outbox.entries, id)) {
      const entries = outbox.entries.filter(({ subjectId }) => subjectId === id);
      await outbox.remove(entries.map((entry) => entry.id));
      return true;
    }
    if (!mayChangeObject(me, object)) {
      showToast(t('objects.alreadySent'), { tone: 'danger' });
      return false;
    }
    if (!(await save(deleteObject(object)))) return false;
    showToast(t('objects.deleted', { title }), {
      action: { label: t('common.undo'), onPress: undo },
    });
    return true;
  }

  return { label, ask };
}
