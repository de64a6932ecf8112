import type { CachedQuote, Quote } from '../../types/market.types';
import { MINUTE_MS } from '../../utils/time';

const MAX_CURRENT_AGE_MS = 15 * MINUTE_MS;

export interface QuoteDelay {
  isDelayed: boolean;
  isSourceStale: boolean;
}

export interface QuotedState extends QuoteDelay {
  status: 'quoted';
  quote: CachedQuote;
}

/** What is known about an instrument's price. A sample carries no figures. */
export type QuoteState = QuotedState | { status: 'loading' | 'sample' };

/** A quote from the future counts too: after the clock is set back, its age is unknown. */
export const isQuoteDelayed = ({ updatedAt }: Quote, now: number): boolean =>
  Math.abs(now - updatedAt) > MAX_CURRENT_AGE_MS;
