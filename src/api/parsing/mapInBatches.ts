import type { SourceRequest } from '../../types/source.types';

const DEFAULT_BATCH_SIZE = 25;

export interface BatchOptions extends Pick<SourceRequest, 'yieldToEventLoop'> {
  batchSize?: number;
}

/** Returns the result of `mapBatch` for each batch of `items`, and yields before each. */
export const mapInBatches = async <Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
  { yieldToEventLoop, batchSize = DEFAULT_BATCH_SIZE }: BatchOptions,
): Promise<Result[]> => {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    await yieldToEventLoop();
    results.push(mapBatch(items.slice(start, start + batchSize)));
  }
  return results;
};
