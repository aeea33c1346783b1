import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when another screen covers this one, as one that a call or a notification opens. */
export function useOnCovered(onCovered: () => void): void {
  const isFocused = useIsFocused();
  const notify = useEffectEvent(onCovered);
  useEffect(() => {
    if (!isFocused) notify();
  }, [isFocused]);
}
