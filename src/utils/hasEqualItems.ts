/** Compares two arrays item by item, by identity. */
export const hasEqualItems = <Item>(
  a: readonly Item[],
  b: readonly Item[],
): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);
