/**
 * Starts a round at each interval, unless the last is still under way. The returned function stops
 * that, and waits for the last round to end.
 */
export function repeatEvery(
  intervalMs: number,
  makeRound: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= makeRound()
      .catch(onError)
      .finally(() => (round = undefined));
  }, intervalMs);
  return async () => {
    clearInterval(timer);
    await round;
  };
}
