import { applyChange } from '@muster/domain/objects/editing';
import { changeBetween } from '@muster/domain/objects/history';
import { objectRecords, type Editable, type WholeObject } from '@muster/domain/objects/mapObject';
import { isWhole, mayChangeObject } from '@muster/domain/objects/visibility';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { isUpload } from '@/store/outbox/entry';
import type { Write } from '@/store/outbox/write';
import { findRefusedCreation, findUnsentCreation, refusedEntries } from '../unsent';
import { addObject, editObject } from '../writes';

type ChangeObject = (
  seen: WholeObject,
  wanted: Editable,
  ...followUps: Write[]
) => Promise<boolean>;

function fail(message: string): false {
  showToast(message, { tone: 'danger' });
  return false;
}

/** Saves what differs from the version that the user started from. On false they were told why not. */
export function useChangeObject(): ChangeObject {
  const { outbox, records } = useServices();
  const me = useMe();
  const save = useSave();

  async function replaceCreation(entryId: string, object: WholeObject): Promise<void> {
    // Its files and notes have entries of their own.
    const bare = { ...object, photos: undefined, documents: undefined, fieldNotes: undefined };
    await outbox.retry(entryId, addObject(bare));
    // The files of a refused object were refused with it.
    for (const { id } of refusedEntries(outbox.entries, object.id).filter(isUpload)) {
      await outbox.retry(id);
    }
  }

  return async (seen, wanted, ...followUps) => {
    const change = changeBetween(seen, wanted);
    const shown = records.get(objectRecords, seen.id);
    const latest = shown && isWhole(shown) ? shown : seen;
    const creation =
      findUnsentCreation(outbox.entries, seen.id) ?? findRefusedCreation(outbox.entries, seen.id);
    if (creation) {
      return replaceCreation(creation.id, applyChange(latest, change, new Date())).then(
        () => save(...followUps),
        () => fail(t('common.diskFull')),
      );
    }
    if (Object.keys(change).length === 0) return save(...followUps);
    if (!mayChangeObject(me, seen)) return fail(t('objects.alreadySent'));
    return save(editObject(latest, change, seen.updatedAt), ...followUps);
  };
}
