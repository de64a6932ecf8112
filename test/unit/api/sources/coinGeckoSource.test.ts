import { createCoinGeckoSource } from '../../../../src/api/sources/coinGeckoSource';
import { INSTRUMENTS } from '../../../../src/config/instruments';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readJsonFixture } from '../httpStubs';

const [BITCOIN, XRP] = readJsonFixture('coingecko.json');

const fetchCoins = (coins: object[]) =>
  createCoinGeckoSource(createStubClient(JSON.stringify(coins))).fetchQuotes(
    buildSourceRequest(),
  );

describe('createCoinGeckoSource', () => {
  it('quotes every crypto instrument with one request', async () => {
    const client = createStubClient(({ searchParams }) =>
      JSON.stringify(
        searchParams
          .get('ids')
          ?.split(',')
          .map(id => ({ ...BITCOIN, id })),
      ),
    );

    const { quotes } =
      await createCoinGeckoSource(client).fetchQuotes(buildSourceRequest());

    expect(quotes.map(({ symbol }) => symbol)).toEqual(
      INSTRUMENTS.filter(({ group }) => group === 'crypto').map(
        ({ symbol }) => symbol,
      ),
    );
  });

  it('maps a quote, with an hourly sparkline that ends at the hour of the quote', async () => {
    expect((await fetchCoins([BITCOIN])).quotes).toEqual([
      {
        symbol: 'BTC-USD',
        price: 71284,
        changePct: -1.85,
        history: [
          { t: NOW - 3 * HOUR_MS, v: 71502.24 },
          { t: NOW - 2 * HOUR_MS, v: 71390.5 },
          { t: NOW - HOUR_MS, v: 71301.41 },
        ],
        updatedAt: Date.UTC(2027, 0, 8, 11, 58, 30),
      },
    ]);
  });

  it('keeps a missing change null', async () => {
    expect((await fetchCoins([XRP])).quotes).toMatchObject([
      { changePct: null, history: [] },
    ]);
  });

  it('skips a coin without a price, and keeps the rest', async () => {
    expect(
      await fetchCoins([{ ...BITCOIN, current_price: null }, XRP]),
    ).toMatchObject({
      quotes: [{ symbol: 'XRP-USD' }],
      skipReasons: [expect.stringContaining('current_price')],
    });
  });

  it('fails if no requested coin is in the response', async () => {
    await expect(
      fetchCoins([{ ...BITCOIN, id: 'examplecoin' }]),
    ).rejects.toMatchObject({ code: 'noValidRecords' });
  });

  it('returns the market chart of 30 days', async () => {
    const client = createStubClient(
      JSON.stringify({
        prices: [
          [NOW - DAY_MS, 1.41],
          [NOW, 1.38],
        ],
      }),
    );

    const history = await createCoinGeckoSource(client).fetchMonthHistory({
      ...buildSourceRequest(),
      symbol: 'XRP-USD',
    });

    expect(client.requests[0].url).toContain(
      '/coins/ripple/market_chart?vs_currency=usd&days=30',
    );
    expect(history).toEqual([
      { t: NOW - DAY_MS, v: 1.41 },
      { t: NOW, v: 1.38 },
    ]);
  });
});
