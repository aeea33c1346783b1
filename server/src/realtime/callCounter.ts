import { limits } from '@muster/domain/limits';
import { MINUTE_MS } from '@muster/domain/time';
import { tooManyCalls } from '../refusals';

/** Counts one socket's events, and throws for those past the limit of the current minute. */
export function createCallCounter(): () => void {
  let windowStart = performance.now();
  let calls = 0;
  return () => {
    if (performance.now() - windowStart > MINUTE_MS) {
      windowStart = performance.now();
      calls = 0;
    }
    calls += 1;
    if (calls > limits.callsPerSessionMinute) throw tooManyCalls('Too many tries. Wait a minute.');
  };
}
