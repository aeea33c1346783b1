/**
 * Makes `work` run one at a time. Calls made while it runs share a single run after it, so each
 * caller awaits a run that began after their call.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let isQueued = false;

  function begin(): Promise<void> {
    isQueued = false;
    return work();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      latest = latest.then(begin, begin);
    }
    return latest;
  };
}
