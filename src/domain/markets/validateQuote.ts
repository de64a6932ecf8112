import { findInstrument } from '../../config/instruments';
import type { PricePoint, Quote } from '../../types/market.types';
import { isValidTime } from '../events/validateRecord';

export const filterValidPoints = (
  points: readonly PricePoint[],
  now: number,
): PricePoint[] =>
  points.filter(({ t, v }) => isValidTime(t, now) && Number.isFinite(v));

/** Returns `quote` without its unusable values. Throws if it has no usable price or time. */
export const validateQuote = (quote: Quote, now: number): Quote => {
  const { symbol, price, changePct, history, updatedAt } = quote;
  if (!findInstrument(symbol)) {
    throw new Error(`symbol is not a listed instrument: ${symbol}`);
  }
  if (!Number.isFinite(price)) {
    throw new Error(`price of ${symbol} is not a number: ${price}`);
  }
  if (!isValidTime(updatedAt, now)) {
    throw new Error(
      `updatedAt of ${symbol} is missing or over 12 hours ahead: ${updatedAt}`,
    );
  }
  return {
    ...quote,
    changePct: Number.isFinite(changePct) ? changePct : null,
    history: filterValidPoints(history, now),
    updatedAt: Math.min(updatedAt, now),
  };
};
