import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** Keeps the screen on while the app is in front. Each reason to do so has a tag of its own. */
export function useKeepAwake(tag: string, isWanted: boolean = true): void {
  const { keepAwake } = useServices().device;
  useEffect(() => {
    if (!isWanted) return;
    void keepAwake.hold(tag);
    // Android may give the app a new window when it returns, which must be asked anew.
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? keepAwake.hold(tag) : keepAwake.release(tag),
    );
    return () => {
      subscription.remove();
      void keepAwake.release(tag);
    };
  }, [keepAwake, tag, isWanted]);
}
