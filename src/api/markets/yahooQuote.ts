import type { InstrumentDefinition } from '../../config/instruments';
import { isDailySeries } from '../../domain/markets/priceSeries';
import type { PricePoint, Quote } from '../../types/market.types';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../utils/time';
import { createQuoteHistory } from './priceHistory';
import { readPricePoints, type Series } from './yahooSeries';

type Meta = Series['meta'];

const findLastPointBefore = (points: PricePoint[], time: number) =>
  points.filter(point => point.t < time).pop();

/** Returns undefined if no bar is within an hour of that time. */
const findPriceDayAgo = (meta: Meta, points: PricePoint[]) => {
  const time = meta.regularMarketTime * SECOND_MS - DAY_MS;
  const point = findLastPointBefore(points, time + 1);
  return point && time - point.t <= HOUR_MS ? point.v : undefined;
};

/** Returns the last price before midnight at the exchange. */
const findPreviousDayPrice = (meta: Meta, points: PricePoint[]) => {
  const offsetMs = (meta.gmtoffset ?? 0) * SECOND_MS;
  const quoteTime = meta.regularMarketTime * SECOND_MS;
  const midnight = quoteTime - ((quoteTime + offsetMs) % DAY_MS);
  return findLastPointBefore(points, midnight)?.v;
};

const findPreviousClose = (
  meta: Meta,
  points: PricePoint[],
  { group }: InstrumentDefinition,
) => {
  // Between sessions, Yahoo sets `previousClose` to the current price.
  const reportedClose =
    meta.previousClose === meta.regularMarketPrice ? null : meta.previousClose;
  // `previousClose` of an Asian index can be one trading day too old.
  if (group !== 'commodity') {
    return findPreviousDayPrice(meta, points) ?? reportedClose;
  }
  // A future trades through midnight, so an intraday bar is not its close.
  return (
    reportedClose ??
    (isDailySeries(points) ? findPreviousDayPrice(meta, points) : null)
  );
};

const computeChangePct = (price: number, basisPrice?: number | null) =>
  basisPrice
    ? Number(((100 * (price - basisPrice)) / Math.abs(basisPrice)).toFixed(3))
    : null;

const readChangePct = (
  meta: Meta,
  points: PricePoint[],
  instrument: InstrumentDefinition,
): number | null => {
  const price = meta.regularMarketPrice;
  // Yahoo measures a coin against a daily close, and the app over 24 hours.
  if (instrument.group === 'crypto') {
    return computeChangePct(price, findPriceDayAgo(meta, points));
  }
  return (
    meta.regularMarketChangePercent ??
    computeChangePct(price, findPreviousClose(meta, points, instrument))
  );
};

/** An index is in points, whatever currency Yahoo gives it. */
const assertCurrency = (
  { currency }: Meta,
  { symbol, unit }: InstrumentDefinition,
): void => {
  const expectedCurrency = unit === 'usCentsPerBushel' ? 'USX' : 'USD';
  if (unit !== 'points' && currency && currency !== expectedCurrency) {
    throw new Error(
      `${symbol} is quoted in ${currency}, expected ${expectedCurrency}`,
    );
  }
};

export const readQuote = (
  series: Series,
  instrument: InstrumentDefinition,
): Quote => {
  const { meta } = series;
  assertCurrency(meta, instrument);
  const points = readPricePoints(series);
  return {
    symbol: instrument.symbol,
    price: meta.regularMarketPrice,
    changePct: readChangePct(meta, points, instrument),
    history: createQuoteHistory(points),
    updatedAt: meta.regularMarketTime * SECOND_MS,
  };
};
