import { sum } from 'd3-array';

/**
 * Rounds each of `weights` up or down, by the largest remainder method, so
 * that the results add up to `total`, which is their rounded sum.
 */
export const apportionTotal = (
  total: number,
  weights: readonly number[],
): number[] => {
  const parts = weights.map(Math.floor);
  const indexesByRemainder = weights
    .map((_, index) => index)
    .sort((a, b) => (weights[b] % 1) - (weights[a] % 1) || a - b);
  for (const index of indexesByRemainder.slice(0, total - sum(parts))) {
    parts[index]++;
  }
  return parts;
};
