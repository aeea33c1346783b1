import { SECOND_MS } from '@muster/domain/time';
import { useState } from 'react';
import { useTimeout } from '@/hooks/useTimeout';

/** With no new picture for this long a source counts as dead, so a frozen one never passes for live. */
export const SILENCE_MS = 20 * SECOND_MS;
const RETRY_MS = 15 * SECOND_MS;

/** A signal that is lost is tried again after a while. */
export function useSignal(): { isLost: boolean; lose: () => void } {
  const [isLost, setLost] = useState(false);
  useTimeout(isLost, RETRY_MS, () => setLost(false));
  return { isLost, lose: () => setLost(true) };
}
