import { act } from '@testing-library/react-native';

/**
 * Stops the timer of `ms` that `start` sets, and returns what runs it. Fake timers would stall the
 * real sockets.
 */
export async function holdTimer(ms: number, start: () => unknown) {
  const setTimer = jest.spyOn(globalThis, 'setTimeout');
  try {
    await start();
    const index = setTimer.mock.calls.findLastIndex(([, delay]) => delay === ms);
    const [elapse] = setTimer.mock.calls[index];
    clearTimeout(setTimer.mock.results[index].value);
    return () => act(async () => elapse());
  } finally {
    setTimer.mockRestore();
  }
}
