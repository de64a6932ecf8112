export type InstrumentGroup = 'index' | 'commodity' | 'crypto' | 'sector';

export type HistoryRange = '1D' | '1W' | '1M';

/** `t` is the time in epoch milliseconds and `v` the price. */
export interface PricePoint {
  t: number;
  v: number;
}

export interface Quote {
  symbol: string;
  price: number;
  /** Null when the provider's response does not determine the change. */
  changePct: number | null;
  /** Oldest first. */
  history: PricePoint[];
  /** The provider's quote time, never the fetch time. */
  updatedAt: number;
}

/** CoinGecko supplies only the coins, and only while Yahoo fails. */
export type MarketSourceId = 'yahoo' | 'coingecko';

export interface CachedQuote extends Quote {
  sourceId: MarketSourceId;
  /** True if the latest response of the source lacked this instrument. */
  isOmitted?: boolean;
}
