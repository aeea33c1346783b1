import { router } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { draftsStore, routeOf } from '../draft';

/** At start, returns to a form that was killed at the camera, and offers any other unfinished one. */
export function useDraftRecovery(): void {
  const { stores } = useServices();

  useEffect(() => {
    const saved = Object.values(stores.get(draftsStore).getState());
    const draft = saved.find((each) => each?.step === 'photo') ?? saved.find(Boolean);
    if (!draft) return;

    const reopen = (): void => router.navigate(routeOf(draft));
    if (draft.step === 'photo') return reopen();
    showToast(t('objects.form.unsaved', { title: draft.title }), {
      tone: 'info',
      action: { label: t('common.continue'), onPress: reopen },
    });
  }, [stores]);
}
