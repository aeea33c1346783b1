import { router } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';

/** Tells the user at once, wherever they are, of a write that the server did not take. */
export function useRefusalToasts(): void {
  const { outbox } = useServices();
  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, before) => {
        const failed = entries.find((entry) => entry.reason && !before.entries.includes(entry));
        if (!failed) return;
        showToast(t('sync.notSaved', { label: failed.label, reason: failed.reason }), {
          tone: 'danger',
          action: { label: t('sync.review'), onPress: () => router.navigate('/sync') },
        });
      }),
    [outbox],
  );
}
