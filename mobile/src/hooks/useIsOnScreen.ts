import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the one on top, and the app is in front. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
  return isFocused && isInFront;
}
