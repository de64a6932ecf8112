import type { InstrumentDefinition } from '../../config/instruments';
import type { PricePoint, Quote } from '../../types/market.types';

export const PERCENT_FRACTION_DIGITS = 2;

/** Returns what `Quote.changePct` is measured against. */
export const getChangeBasis = ({ group }: InstrumentDefinition) =>
  group === 'crypto' ? 'dayAgo' : 'previousClose';

/** Returns 1, -1, or 0 for a change that is unknown or is displayed as zero. */
export const getChangeSign = (changePct: number | null): number =>
  changePct === null
    ? 0
    : Math.sign(Number(changePct.toFixed(PERCENT_FRACTION_DIGITS)));

/**
 * Returns the price that `changePct` is measured against. Providers round the
 * percentage, so the result can position a line but must not be printed.
 */
export const estimateBasisPrice = ({
  price,
  changePct,
}: Quote): number | null =>
  changePct === null || changePct <= -100
    ? null
    : price / (1 + changePct / 100);

export const computeChangeSince = (start: PricePoint, { price }: Quote) => {
  const amount = price - start.v;
  return {
    amount,
    changePct: start.v === 0 ? null : (100 * amount) / Math.abs(start.v),
  };
};
