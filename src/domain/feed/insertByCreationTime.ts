/** Returns a copy of `records`, which is newest first, with `record` at its position. */
export const insertByCreationTime = <Item extends { createdAt: number }>(
  records: readonly Item[],
  record: Item,
): Item[] => [
  ...records.filter(({ createdAt }) => createdAt > record.createdAt),
  record,
  ...records.filter(({ createdAt }) => createdAt <= record.createdAt),
];
