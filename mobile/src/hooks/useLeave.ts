import { router, useNavigation, type Href } from 'expo-router';
import { goBack } from '@/utils/goBack';

/** Goes back, or puts another screen in this one's place. */
export type Leave = (replacement?: Href) => void;

/**
 * Leaves this screen after a wait, such as for the server's answer. The router acts on whichever
 * screen is on top, so a covered screen leaves once it is uncovered, and a closed one does nothing.
 */
export function useLeave(): Leave {
  const navigation = useNavigation();

  return (replacement) => {
    const leave = replacement ? () => router.replace(replacement) : goBack;
    if (navigation.isFocused()) return leave();

    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      leave();
    });
  };
}
