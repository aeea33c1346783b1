import { SECOND_MS } from '@muster/domain/time';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';

/** The time, for ages that must keep growing when nothing else happens. */
export function useNow(everyMs: number = 20 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = onForeground(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
