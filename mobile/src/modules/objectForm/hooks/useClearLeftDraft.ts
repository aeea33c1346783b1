import { t } from '@/configs/translations';
import { discardQuestion, useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { keptFiles } from '@/services/keptFiles';
import { draftsStore, routeOf, type Draft } from '../draft';

/** The form would resume a left draft in place of a prepared one. False if the user keeps theirs. */
export function useClearLeftDraft(): (prepared: Draft) => Promise<boolean> {
  const services = useServices();
  const confirm = useConfirm();
  const store = services.stores.get(draftsStore);

  return async (prepared) => {
    const route = routeOf(prepared);
    const left = store.getState()[route];
    if (!left) return true;

    const message = t('objects.form.unsaved', { title: left.title });
    if (!(await confirm({ ...discardQuestion(), message }))) return false;
    for (const photo of left.newPhotos) keptFiles(services).discard(photo);
    store.setState({ [route]: undefined });
    return true;
  };
}
