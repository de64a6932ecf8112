import {
  array,
  number,
  object,
  string,
  ValidationError,
  type InferType,
} from 'yup';
import type { InstrumentDefinition } from '../../config/instruments';
import { SourceError } from '../../domain/sources/SourceError';
import type { PricePoint, Quote } from '../../types/market.types';
import { DAY_MS, SECOND_MS } from '../../utils/time';
import { getExcerpt } from '../parsing/createBodyError';
import { parseJson } from '../parsing/parseJson';
import { epochSecondsSchema, validateEnvelope } from '../parsing/validation';
import { createPricePoints, createQuoteHistory } from './priceHistory';

const resultSchema = object({
  result: array().nullable(),
  error: object({ description: string().nullable() })
    .default(undefined)
    .nullable(),
}).default(undefined);

const envelopeSchema = object({ spark: resultSchema, chart: resultSchema });

const sparkEntrySchema = object({ response: array().required() }).required();

// `chartPreviousClose` is not read: it is the close before the whole range.
export const seriesSchema = object({
  meta: object({
    symbol: string().required(),
    currency: string().nullable(),
    regularMarketPrice: number().notOneOf([0]).required(),
    regularMarketTime: epochSecondsSchema.required(),
    regularMarketChangePercent: number().nullable(),
    previousClose: number().nullable(),
    gmtoffset: number().nullable(),
  }).required(),
  // Before a session opens, a series has no timestamps and no closes.
  timestamp: array().nullable(),
  indicators: object({
    quote: array(object({ close: array().nullable() }).required()),
  }).default(undefined),
}).required();

type Series = InferType<typeof seriesSchema>;

/** Returns the unvalidated series of a v7 spark or a v8 chart response. */
export const parseSeriesList = (body: string): unknown[] => {
  const { spark, chart } = validateEnvelope(parseJson(body), envelopeSchema);
  const seriesList =
    chart?.result ??
    spark?.result?.map((entry: unknown) =>
      sparkEntrySchema.isValidSync(entry, { strict: true })
        ? entry.response[0]
        : undefined,
    );
  if (!seriesList) {
    const description = (spark ?? chart)?.error?.description;
    throw new SourceError(
      'invalidResponse',
      getExcerpt(description ?? 'Response has no spark or chart result'),
    );
  }
  return seriesList;
};

export const readPricePoints = (series: Series): PricePoint[] => {
  const closes = series.indicators?.quote?.[0]?.close ?? [];
  return createPricePoints(
    (series.timestamp ?? []).map((seconds: unknown, index) => ({
      t: typeof seconds === 'number' ? seconds * SECOND_MS : null,
      v: closes[index],
    })),
  );
};

const findPreviousClose = (
  {
    regularMarketTime,
    regularMarketPrice,
    previousClose,
    gmtoffset,
  }: Series['meta'],
  points: PricePoint[],
) => {
  const offsetMs = (gmtoffset ?? 0) * SECOND_MS;
  const quoteTime = regularMarketTime * SECOND_MS;
  const exchangeMidnight = quoteTime - ((quoteTime + offsetMs) % DAY_MS);
  const priorPoint = points.filter(point => point.t < exchangeMidnight).pop();
  // Between sessions, Yahoo sets `previousClose` to the current price.
  return (
    priorPoint?.v ??
    (previousClose === regularMarketPrice ? null : previousClose)
  );
};

const computeChangePct = (meta: Series['meta'], points: PricePoint[]) => {
  const previousClose = findPreviousClose(meta, points);
  if (!previousClose) {
    return null;
  }
  const change = meta.regularMarketPrice - previousClose;
  return Number(((100 * change) / Math.abs(previousClose)).toFixed(3));
};

/** An index is in points, whatever currency Yahoo gives it. */
const assertCurrency = (
  { currency }: Series['meta'],
  { symbol, unit }: InstrumentDefinition,
): void => {
  const expectedCurrency = unit === 'usCentsPerBushel' ? 'USX' : 'USD';
  if (unit !== 'points' && currency && currency !== expectedCurrency) {
    throw new ValidationError(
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
    changePct:
      meta.regularMarketChangePercent ?? computeChangePct(meta, points),
    history: createQuoteHistory(points),
    updatedAt: meta.regularMarketTime * SECOND_MS,
  };
};
