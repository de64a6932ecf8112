export const appendToGroup = <Item, Key>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void => {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
};

/** Groups `items` by key. Groups and their items keep the input order. */
export const groupBy = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => appendToGroup(groups, getKey(item), item));
  return groups;
};

/** Returns a copy of `items` without `item` if it is present, and with it otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

/** Like `filter`, but returns `items` itself when nothing is removed, which keeps memoized results valid. */
export const filterStable = <Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): Item[] => {
  const matches = items.filter(predicate);
  return matches.length === items.length ? items : matches;
};

/** Compares the fields of two objects of one shape by identity. */
export const hasEqualFields = <Value extends object>(
  a: Value,
  b: Value,
): boolean =>
  (Object.keys(a) as (keyof Value)[]).every(key => a[key] === b[key]);
