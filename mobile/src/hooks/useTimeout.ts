import { useEffect, useEffectEvent } from 'react';

/** Calls back once `isRunning` has held for `ms` without a break. */
export function useTimeout(isRunning: boolean, ms: number, onElapsed: () => void): void {
  const elapse = useEffectEvent(onElapsed);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => elapse(), ms);
    return () => clearTimeout(timer);
  }, [isRunning, ms]);
}
