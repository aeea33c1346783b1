import { applyChange } from '@muster/domain/objects/editing';
import { changeBetween } from '@muster/domain/objects/history';
import { objectRecords, type Editable, type WholeObject } from '@muster/domain/objects/mapObject';
import { isWhole, mayChangeObject } from '@muster/domain/objects/visibility';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import type { Write } from '@/store/outbox/write';
import { findUnsentCreation } from '../unsent';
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

  return async (seen, wanted, ...followUps) => {
    const change = changeBetween(seen, wanted);
    if (Object.keys(change).length === 0) return save(...followUps);

    const shown = records.get(objectRecords, seen.id);
    const latest = shown && isWhole(shown) ? shown : seen;
    const creation = findUnsentCreation(outbox.entries, seen.id);
    if (creation) {
      // Its files and notes have entries of their own.
      const bare = { ...latest, photos: undefined, documents: undefined, fieldNotes: undefined };
      return outbox.update(creation.id, addObject(applyChange(bare, change, new Date()))).then(
        () => save(...followUps),
        () => fail(t('common.diskFull')),
      );
    }
    if (!mayChangeObject(me, seen)) return fail(t('objects.alreadySent'));
    return save(editObject(latest, change, seen.updatedAt), ...followUps);
  };
}
