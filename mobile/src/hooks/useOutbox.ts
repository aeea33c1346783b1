import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useStore } from 'zustand';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import type { OutboxEntry } from '@/store/outbox/entry';
import type { Write } from '@/store/outbox/write';
import { useServices } from './useServices';

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useServices().outbox.store, (state) => state.entries);
}

export function useIsUploading(path: string): boolean {
  return useOutboxEntries().some(
    ({ request }) => request.via === 'upload' && request.path === path,
  );
}

/** Queues what the user saved. On false they have been told why, and the form should stay open. */
export function useSave(): (...writes: Write[]) => Promise<boolean> {
  const { outbox } = useServices();
  return async (...writes) => {
    try {
      for (const write of writes) await outbox.add(write);
    } catch {
      showToast(t('common.diskFull'), { tone: 'danger' });
      return false;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    return true;
  };
}
