import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirm } from '@/components/layouts/Confirmation';
import { t } from '@/configs/translations';

/**
 * Asks before a changed form is left, by a button, Back or a swipe. Call the returned function once
 * the form is saved, and then navigate.
 */
export function useLeaveGuard(isChanged: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    if (!isSaved.current) {
      const discards = await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        action: t('common.discard'),
        cancel: t('common.keepEditing'),
      });
      if (!discards) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
