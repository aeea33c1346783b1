import { SECOND_MS } from '@muster/domain/time';

const LONGEST_MS = 30 * SECOND_MS;

/** Doubles with each failure, and is spread out so that a city's phones do not retry in step. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_MS, 250 * 2 ** failures) * (0.5 + Math.random() / 2);
}
