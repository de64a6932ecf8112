import { range } from 'd3-array';
import {
  INSTRUMENTS,
  type InstrumentDefinition,
} from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { SourceError } from '../../domain/sources/SourceError';
import type { HttpClient } from '../../types/http.types';
import type { Quote } from '../../types/market.types';
import type { MarketSource, SourceRequest } from '../../types/source.types';
import { buildUrl } from '../buildUrl';
import { catchSourceError } from '../catchSourceError';
import { createMonthHistory } from '../markets/priceHistory';
import { readQuote } from '../markets/yahooQuote';
import {
  parseSeriesList,
  readPricePoints,
  seriesSchema,
} from '../markets/yahooSeries';
import {
  assertHasRecords,
  mapRecords,
  validateEnvelope,
  type MappedRecords,
} from '../parsing/validation';

type BatchResult = MappedRecords<Quote> | SourceError;

const { yahoo } = API_SOURCES;
const MAX_SPARK_SYMBOL_COUNT = 20;
/** A series has up to 480 bars. */
const SERIES_PER_TASK = 4;

// A one-day series can be empty or under an hour long, so 1D comes from this too.
const WEEK_PARAMETERS = { range: '5d', interval: '15m' };
const MONTH_PARAMETERS = { range: '1mo', interval: '1d' };

const SPARK_BATCHES = range(0, INSTRUMENTS.length, MAX_SPARK_SYMBOL_COUNT).map(
  start => INSTRUMENTS.slice(start, start + MAX_SPARK_SYMBOL_COUNT),
);

const buildSparkUrl = (instruments: InstrumentDefinition[]): string =>
  buildUrl(`${yahoo.url}/v7/finance/spark`, {
    symbols: instruments.map(({ symbol }) => symbol).join(','),
    ...WEEK_PARAMETERS,
  });

const buildChartUrl = (
  symbol: string,
  parameters: Record<string, string>,
): string =>
  buildUrl(
    `${yahoo.url}/v8/finance/chart/${encodeURIComponent(symbol)}`,
    parameters,
  );

/** Results are not in request order, and omit unknown symbols. */
const parseQuotes = (
  body: string,
  instruments: InstrumentDefinition[],
  { yieldToEventLoop }: SourceRequest,
) =>
  mapRecords(
    parseSeriesList(body),
    seriesSchema,
    series => {
      const instrument = instruments.find(
        ({ symbol }) => symbol === series.meta.symbol,
      );
      return instrument ? readQuote(series, instrument) : null;
    },
    { yieldToEventLoop, batchSize: SERIES_PER_TASK },
  );

const isError = (result: BatchResult) => result instanceof SourceError;

const isRateLimit = (result: BatchResult) =>
  isError(result) && result.code === 'rateLimited';

const isRejectedRequest = (result: BatchResult) =>
  isError(result) && result.code !== 'network' && result.code !== 'timeout';

/** If Yahoo refuses a spark request, the chart endpoint supplies its conflict signals. */
const fetchBatch = async (
  httpClient: HttpClient,
  batch: InstrumentDefinition[],
  request: SourceRequest,
): Promise<BatchResult[]> => {
  const fetchResult = (url: string, instruments: InstrumentDefinition[]) =>
    catchSourceError(
      httpClient
        .fetchText({ url, scheduleRequest: request.scheduleRequest })
        .then(({ body }) => parseQuotes(body, instruments, request)),
    );

  const results = [await fetchResult(buildSparkUrl(batch), batch)];
  if (!isRejectedRequest(results[0])) {
    return results;
  }
  for (const instrument of batch.filter(row => row.isConflictSignal)) {
    const url = buildChartUrl(instrument.symbol, WEEK_PARAMETERS);
    const result = await fetchResult(url, [instrument]);
    results.push(result);
    // If both endpoints are rate limited, each further request can extend the block.
    if (isRateLimit(result)) {
      break;
    }
  }
  return results;
};

export const createYahooSource = (httpClient: HttpClient): MarketSource => ({
  kind: 'market',
  id: yahoo.id,

  async fetchQuotes(request) {
    const batchResults = await Promise.all(
      SPARK_BATCHES.map(batch => fetchBatch(httpClient, batch, request)),
    );
    const results = batchResults.flat();
    const errors = results.filter(isError);
    const successes = results.flatMap(result =>
      isError(result) ? [] : result,
    );
    const records = successes.flatMap(result => result.records);
    const skipReasons = [
      ...new Set(successes.flatMap(result => result.skipReasons)),
    ];
    // A rate limit takes precedence, since it starts a backoff.
    const partialError = errors.find(isRateLimit) ?? errors[0];
    if (partialError && records.length === 0) {
      throw partialError;
    }
    assertHasRecords({ records, skipReasons }, 'quote for a requested symbol');
    return { quotes: records, skipReasons, partialError };
  },

  async fetchMonthHistory({ symbol, scheduleRequest }) {
    const url = buildChartUrl(symbol, MONTH_PARAMETERS);
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    const series = validateEnvelope(parseSeriesList(body)[0], seriesSchema);
    if (series.meta.symbol !== symbol) {
      throw new SourceError(
        'noValidRecords',
        `Response has no series for ${symbol}`,
      );
    }
    return createMonthHistory(readPricePoints(series));
  },
});
