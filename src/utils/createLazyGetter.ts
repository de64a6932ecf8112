/** Defers `createValue` to the first call, which keeps table indexing out of app startup. */
export const createLazyGetter = <Value>(
  createValue: () => Value,
): (() => Value) => {
  let value: Value | undefined;
  return () => (value ??= createValue());
};
