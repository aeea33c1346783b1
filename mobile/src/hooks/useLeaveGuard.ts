import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { discardQuestion, useConfirm } from './useConfirm';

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
      if (!(await confirm(discardQuestion()))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
