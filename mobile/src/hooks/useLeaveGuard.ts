import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { discardQuestion, useConfirm } from './useConfirm';
import { useLeave, type Leave } from './useLeave';

/** The ways out of a form that has been saved. */
interface LeaveGuard {
  leave: Leave;
  /** For a form that navigates by itself. */
  allowLeaving: () => void;
}

/** Asks before a changed form is left, by a button, Back or a swipe. */
export function useLeaveGuard(isChanged: boolean, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leave = useLeave();
  const isSaved = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await confirm(discardQuestion()))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  function allowLeaving(): void {
    isSaved.current = true;
  }

  return {
    allowLeaving,
    leave(replacement) {
      allowLeaving();
      leave(replacement);
    },
  };
}
