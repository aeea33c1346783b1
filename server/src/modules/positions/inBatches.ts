import { setTimeout as delay } from 'node:timers/promises';

const GATHER_MS = 50;

/** Gathers the items that arrive close together, and gives each caller the result of their batch. */
export function inBatches<Item, Result>(
  work: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let open: { items: Item[]; result: Promise<Result> } | undefined;
  let running: Promise<unknown> = Promise.resolve();

  // One batch runs at a time, so a busy database gets larger batches rather than more of them.
  async function runWhenFree(items: Item[]): Promise<Result> {
    await Promise.allSettled([running, delay(GATHER_MS)]);
    open = undefined;
    const result = work(items);
    running = result;
    return result;
  }

  return (item) => {
    if (!open) {
      const items: Item[] = [];
      open = { items, result: runWhenFree(items) };
    }
    open.items.push(item);
    return open.result;
  };
}
