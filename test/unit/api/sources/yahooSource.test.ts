import { createYahooSource } from '../../../../src/api/sources/yahooSource';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import type { HttpClient } from '../../../../src/types/http.types';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const SPARK_BODY = readFixture('yahoo.json');
const RATE_LIMIT_ERROR = new SourceError('rateLimited', 'HTTP status 429', 429);
const QUOTE_TIME = Date.UTC(2027, 0, 8, 21, 59);
const DAILY_BARS = {
  timestamp: [6, 7, 8].map(day => Date.UTC(2027, 0, day, 5) / 1000),
  indicators: { quote: [{ close: [79, 80, 82] }] },
};
const NO_BARS = { indicators: { quote: [{}] } };

const buildChartBody = (meta: object, bars: object = DAILY_BARS): string => {
  const series = {
    meta: {
      symbol: 'BZ=F',
      currency: 'USD',
      regularMarketPrice: 82,
      regularMarketTime: QUOTE_TIME / 1000,
      chartPreviousClose: 70,
      previousClose: 82,
      gmtoffset: -18000,
      ...meta,
    },
    ...bars,
  };
  return JSON.stringify({ chart: { result: [series], error: null } });
};

const fetchQuotes = (client: HttpClient) =>
  createYahooSource(client).fetchQuotes(buildSourceRequest());

const fetchQuote = async (body: string, symbol = 'BZ=F') => {
  const { quotes } = await fetchQuotes(createStubClient(body));
  return quotes.find(quote => quote.symbol === symbol);
};

describe('Yahoo quotes', () => {
  it('requests all 40 symbols in two batches', async () => {
    const client = createStubClient(SPARK_BODY);

    await fetchQuotes(client);

    expect(
      client.getQueries().map(query => query.symbols.split(',').length),
    ).toEqual([20, 20]);
  });

  it('maps the regular session, and drops a null close with its timestamp', async () => {
    expect(await fetchQuote(SPARK_BODY)).toEqual({
      symbol: 'BZ=F',
      price: 82,
      changePct: 2.5,
      history: [
        { t: NOW - 45 * MINUTE_MS, v: 81.4 },
        { t: NOW - 15 * MINUTE_MS, v: 82 },
      ],
      updatedAt: NOW - 10 * MINUTE_MS,
    });
  });

  it('treats a close of 0 as a missing point', async () => {
    const body = readFixture('../regressions/yahoo-zero-close.json');

    const { history } = await fetchQuote(body, 'GC=F');

    expect(history.map(({ v }) => v)).toEqual([
      4000, 4002, 4001, 4010, 4015, 4020,
    ]);
  });

  it('matches by symbol, so a tracking fund never prices its index', async () => {
    expect(await fetchQuote(SPARK_BODY, '^GSPC')).toMatchObject({
      price: 7012.5,
    });
  });

  it('computes a missing change from the close of the previous trading day', async () => {
    expect(await fetchQuote(buildChartBody({}))).toMatchObject({
      changePct: 2.5,
      updatedAt: QUOTE_TIME,
    });
  });

  it('finds the previous trading day in the time zone of the exchange', async () => {
    const regularMarketTime = Date.UTC(2027, 0, 9, 1) / 1000;

    expect(
      await fetchQuote(buildChartBody({ regularMarketTime })),
    ).toMatchObject({ changePct: 2.5 });
  });

  it.each([
    [{ regularMarketChangePercent: -2.364 }, -2.364],
    [{ previousClose: 80 }, 2.5],
    [{ previousClose: 82 }, null],
  ])(
    'gives a series without bars and with %j the change %s',
    async (meta, changePct) => {
      expect(await fetchQuote(buildChartBody(meta, NO_BARS))).toMatchObject({
        changePct,
        history: [],
      });
    },
  );

  it.each([
    [
      'has no price',
      '"regularMarketPrice": 584.25',
      '"regularMarketPrice": null',
    ],
    ['is not in the unit of its instrument', '"USX"', '"USD"'],
  ])(
    'skips a quote that %s, and keeps the rest',
    async (_, original, replacement) => {
      const client = createStubClient(
        SPARK_BODY.replace(original, replacement),
      );

      const { quotes, skipReasons } = await fetchQuotes(client);

      expect(quotes.map(quote => quote.symbol)).toEqual(['BZ=F', '^GSPC']);
      expect(skipReasons).toHaveLength(1);
    },
  );

  it('returns one batch with the error of the other', async () => {
    const client = createStubClient(({ search }) =>
      search.includes('XLK') ? SPARK_BODY : RATE_LIMIT_ERROR,
    );

    expect(await fetchQuotes(client)).toMatchObject({
      quotes: [{ symbol: 'ZW=F', price: 584.25 }],
      partialError: RATE_LIMIT_ERROR,
    });
  });

  it.each([
    new SourceError('httpStatus', 'HTTP status 401', 401),
    RATE_LIMIT_ERROR,
  ])(
    'requests the conflict signals from the chart endpoint after %s from spark',
    async error => {
      const client = createStubClient(({ pathname }) => {
        const [, symbol] = pathname.split('/chart/');
        return symbol
          ? buildChartBody({ symbol: decodeURIComponent(symbol) })
          : error;
      });

      const { quotes } = await fetchQuotes(client);

      expect(quotes.map(quote => quote.symbol)).toEqual([
        '^VIX',
        'BZ=F',
        'GC=F',
      ]);
    },
  );

  it('reports a rate limit in preference to another error', async () => {
    const client = createStubClient(({ search }) =>
      search.includes('GSPC')
        ? new SourceError('network', 'Network Error')
        : RATE_LIMIT_ERROR,
    );

    await expect(fetchQuotes(client)).rejects.toBe(RATE_LIMIT_ERROR);
  });

  it('stops after one chart request if that is rate limited too', async () => {
    const client = createStubClient(RATE_LIMIT_ERROR);

    await expect(fetchQuotes(client)).rejects.toBe(RATE_LIMIT_ERROR);
    expect(client.requests).toHaveLength(3);
  });

  it('fails if no requested symbol is in the response', async () => {
    await expect(fetchQuote('{"spark":{"result":[]}}')).rejects.toMatchObject({
      code: 'noValidRecords',
    });
  });
});

describe('the change of a Yahoo quote with hourly bars', () => {
  /** The last of `closes` is the current price, at 00:59 in New York. */
  const fetchChange = async (
    symbol: string,
    meta: object,
    closes: number[],
  ) => {
    const endTime = Date.UTC(2027, 0, 8, 5, 59);
    const body = buildChartBody(
      {
        symbol,
        regularMarketPrice: closes.at(-1),
        regularMarketTime: endTime / 1000,
        ...meta,
      },
      {
        timestamp: closes.map(
          (_, index) =>
            (endTime - (closes.length - 1 - index) * HOUR_MS) / 1000,
        ),
        indicators: { quote: [{ close: closes }] },
      },
    );
    return (await fetchQuote(body, symbol)).changePct;
  };
  const EVENING_JUMP = [80, 80, 88, 88, 88];

  it('includes the evening session of a future', async () => {
    expect(await fetchChange('BZ=F', { previousClose: 80 }, EVENING_JUMP)).toBe(
      10,
    );
  });

  it('is unknown for a future without a previous close', async () => {
    expect(
      await fetchChange('BZ=F', { previousClose: null }, EVENING_JUMP),
    ).toBeNull();
  });

  it('ignores the outdated previous close of an index', async () => {
    expect(
      await fetchChange('^N225', { previousClose: 50 }, [80, 80, 88]),
    ).toBe(10);
  });

  it('is measured over 24 hours for a coin', async () => {
    const closes = [70, 80, ...Array(24).fill(88)];

    expect(
      await fetchChange('BTC-USD', { regularMarketChangePercent: 0 }, closes),
    ).toBe(10);
  });

  it('is unknown for a coin without a price 24 hours earlier', async () => {
    expect(await fetchChange('BTC-USD', {}, EVENING_JUMP)).toBeNull();
  });
});

describe('Yahoo history', () => {
  const fetchMonth = (client: HttpClient) =>
    createYahooSource(client).fetchMonthHistory({
      ...buildSourceRequest(),
      symbol: 'BZ=F',
    });

  it('returns the daily closes of a month', async () => {
    const client = createStubClient(buildChartBody({}));

    const history = await fetchMonth(client);

    expect(client.requests[0].url).toContain(
      '/chart/BZ%3DF?range=1mo&interval=1d',
    );
    expect(history.map(point => point.v)).toEqual([79, 80, 82]);
  });

  it('rejects with the description of an error envelope', async () => {
    const client = createStubClient(
      '{"chart":{"result":null,"error":{"code":"Not Found","description":"No such symbol"}}}',
    );

    await expect(fetchMonth(client)).rejects.toMatchObject({
      code: 'invalidResponse',
      message: 'No such symbol',
    });
  });

  it('rejects the series of another symbol', async () => {
    const client = createStubClient(buildChartBody({ symbol: 'CL=F' }));

    await expect(fetchMonth(client)).rejects.toMatchObject({
      code: 'noValidRecords',
    });
  });
});
