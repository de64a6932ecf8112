// React Native provides this monotonic clock, but its types do not declare it.
declare const performance: { now(): number };

const BATCH_SIZE = 200;
/** On Android a yield lasts until the next frame, so not every batch ends in one. */
const MAX_TASK_DURATION_MS = 6;

interface BatchOptions {
  signal: AbortSignal;
  yieldToEventLoop(): Promise<void>;
}

/** Like `filter`, but yields to the event loop between batches. The result is incomplete if `signal` is aborted. */
export const filterInBatches = async <Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
  { signal, yieldToEventLoop }: BatchOptions,
): Promise<Item[]> => {
  const matches: Item[] = [];
  let taskStartedAt = performance.now();
  for (
    let index = 0;
    index < items.length && !signal.aborted;
    index += BATCH_SIZE
  ) {
    matches.push(...items.slice(index, index + BATCH_SIZE).filter(predicate));
    if (performance.now() - taskStartedAt >= MAX_TASK_DURATION_MS) {
      await yieldToEventLoop();
      taskStartedAt = performance.now();
    }
  }
  return matches;
};
