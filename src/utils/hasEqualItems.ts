/** Compares two arrays item by item, by identity unless `areEqual` is given. */
export const hasEqualItems = <Item>(
  a: readonly Item[],
  b: readonly Item[],
  areEqual: (a: Item, b: Item) => boolean = Object.is,
): boolean =>
  a.length === b.length && a.every((item, index) => areEqual(item, b[index]));
