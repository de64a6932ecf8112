import { array, number, object, string, type InferType } from 'yup';
import { SourceError } from '../../domain/sources/SourceError';
import type { PricePoint } from '../../types/market.types';
import { SECOND_MS } from '../../utils/time';
import { getExcerpt } from '../parsing/createBodyError';
import { parseJson } from '../parsing/parseJson';
import { epochSecondsSchema, validateEnvelope } from '../parsing/validation';
import { createPricePoints } from './priceHistory';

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

export type Series = InferType<typeof seriesSchema>;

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
