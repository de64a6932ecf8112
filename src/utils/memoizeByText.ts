/** Caches the results of `compute`, and clears the cache when it reaches `maxSize` entries. */
export const memoizeByText = <Value>(
  compute: (text: string) => Value,
  maxSize: number,
): ((text: string) => Value) => {
  const cache = new Map<string, Value>();
  return text => {
    let value = cache.get(text);
    if (value === undefined) {
      if (cache.size >= maxSize) {
        cache.clear();
      }
      value = compute(text);
      cache.set(text, value);
    }
    return value;
  };
};
