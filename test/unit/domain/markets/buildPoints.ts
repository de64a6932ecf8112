import type { PricePoint } from '../../../../src/types/market.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

/** Builds `count` points that end at `endTime`, with prices that rise from 100 in steps of 1. */
export const buildPoints = (
  count: number,
  { stepMs = HOUR_MS, endTime = NOW } = {},
): PricePoint[] =>
  Array.from({ length: count }, (_, index) => ({
    t: endTime - (count - 1 - index) * stepMs,
    v: 100 + index,
  }));
