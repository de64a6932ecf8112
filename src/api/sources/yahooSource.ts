import {
  INSTRUMENTS,
  type InstrumentDefinition,
} from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { SourceError } from '../../domain/sources/SourceError';
import type { HttpClient, RequestScheduler } from '../../types/http.types';
import type { MarketSource, QuoteResponse } from '../../types/source.types';
import { buildUrl } from '../buildUrl';
import { createMonthHistory } from '../markets/priceHistory';
import {
  parseSeriesList,
  readPricePoints,
  readQuote,
  seriesSchema,
} from '../markets/yahooSeries';
import { mapRecords } from '../parsing/validation';

interface QuoteRequest {
  url: string;
  instruments: InstrumentDefinition[];
}

type BatchResult = QuoteResponse & { partialError?: SourceError };

const { yahoo } = API_SOURCES;
const MAX_SPARK_SYMBOL_COUNT = 20;

// A one-day series can be empty or under an hour long, so 1D comes from this too.
const WEEK_PARAMETERS = { range: '5d', interval: '15m' };
const MONTH_PARAMETERS = { range: '1mo', interval: '1d' };

const buildChartUrl = (
  symbol: string,
  parameters: Record<string, string>,
): string =>
  buildUrl(
    `${yahoo.url}/v8/finance/chart/${encodeURIComponent(symbol)}`,
    parameters,
  );

const createSparkRequests = (): QuoteRequest[] => {
  const remaining = INSTRUMENTS.filter(({ sourceId }) => sourceId === yahoo.id);
  const requests: QuoteRequest[] = [];
  while (remaining.length > 0) {
    const instruments = remaining.splice(0, MAX_SPARK_SYMBOL_COUNT);
    const url = buildUrl(`${yahoo.url}/v7/finance/spark`, {
      symbols: instruments.map(({ symbol }) => symbol).join(','),
      ...WEEK_PARAMETERS,
    });
    requests.push({ url, instruments });
  }
  return requests;
};

/** Resolves with a failure too, so that it does not discard other results. */
const fetchBatchResult = async (
  httpClient: HttpClient,
  { url, instruments }: QuoteRequest,
  scheduleRequest: RequestScheduler,
): Promise<BatchResult> => {
  try {
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    // Results are not in request order, and omit unknown symbols.
    const { records, skipReasons } = mapRecords(
      parseSeriesList(body),
      seriesSchema,
      series => {
        const instrument = instruments.find(
          ({ symbol }) => symbol === series.meta.symbol,
        );
        return instrument ? readQuote(series, instrument) : null;
      },
    );
    return { quotes: records, skipReasons };
  } catch (error) {
    if (!(error instanceof SourceError)) {
      throw error;
    }
    return { quotes: [], skipReasons: [], partialError: error };
  }
};

/** If Yahoo refuses a spark request, the chart endpoint supplies its conflict signals. */
const fetchWithFallback = async (
  httpClient: HttpClient,
  request: QuoteRequest,
  scheduleRequest: RequestScheduler,
): Promise<BatchResult[]> => {
  const result = await fetchBatchResult(httpClient, request, scheduleRequest);
  const code = result.partialError?.code;
  if (code !== 'httpStatus' && code !== 'invalidResponse') {
    return [result];
  }
  const chartResults = request.instruments
    .filter(instrument => instrument.isConflictSignal)
    .map(instrument => ({
      url: buildChartUrl(instrument.symbol, WEEK_PARAMETERS),
      instruments: [instrument],
    }))
    .map(chartRequest =>
      fetchBatchResult(httpClient, chartRequest, scheduleRequest),
    );
  return [result, ...(await Promise.all(chartResults))];
};

export const createYahooSource = (httpClient: HttpClient): MarketSource => ({
  kind: 'market',
  id: yahoo.id,

  async fetchQuotes({ scheduleRequest }) {
    const batches = await Promise.all(
      createSparkRequests().map(request =>
        fetchWithFallback(httpClient, request, scheduleRequest),
      ),
    );
    const results = batches.flat();
    const quotes = results.flatMap(result => result.quotes);
    const errors = results.flatMap(result => result.partialError ?? []);
    // A rate limit takes precedence, since it starts a backoff.
    const partialError =
      errors.find(({ code }) => code === 'rateLimited') ?? errors[0];
    if (quotes.length === 0) {
      throw (
        partialError ??
        new SourceError(
          'noValidRecords',
          'Response has no valid quote for a requested symbol',
        )
      );
    }
    const skipReasons = new Set(results.flatMap(result => result.skipReasons));
    return { quotes, skipReasons: Array.from(skipReasons), partialError };
  },

  async fetchMonthHistory({ symbol, scheduleRequest }) {
    const url = buildChartUrl(symbol, MONTH_PARAMETERS);
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    const { records } = mapRecords(
      parseSeriesList(body),
      seriesSchema,
      series =>
        series.meta.symbol === symbol ? readPricePoints(series) : null,
    );
    if (records.length === 0) {
      throw new SourceError(
        'noValidRecords',
        `Response has no valid series for ${symbol}`,
      );
    }
    return createMonthHistory(records[0]);
  },
});
