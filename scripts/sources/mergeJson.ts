const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Concatenates the arrays of two JSON values of one shape. Other fields come from `first`. */
export const mergeJson = (first: unknown, second: unknown): unknown => {
  if (Array.isArray(first)) {
    return Array.isArray(second) ? [...first, ...second] : first;
  }
  if (isObject(first) && isObject(second)) {
    return Object.fromEntries(
      Object.entries(first).map(([key, value]) => [
        key,
        mergeJson(value, second[key]),
      ]),
    );
  }
  return first;
};
