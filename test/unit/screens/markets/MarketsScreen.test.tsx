import { screen, within } from '@testing-library/react-native';
import { createFakeMarketSource } from '../../../../dev/fakes/fakeSources';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildQuote, NOW } from '../../../builders';
import {
  advanceTime,
  openTab,
  pressByRole,
  pullToRefresh,
} from '../../../renderApp';
import { startStore } from '../../../startStore';
import { ALL_BATCH_COUNT, getRow, renderMarkets } from './renderMarkets';

const getGroupLabel = (title: string) =>
  screen
    .getAllByTestId('quote-group-label')
    .find(label => within(label).queryByText(title));

it('mounts one row at first', async () => {
  await renderMarkets({ batchCount: 0 });

  expect(screen.getAllByTestId('instrument-row')).toHaveLength(1);
});

it('lists all 40 instruments', async () => {
  await renderMarkets({ batchCount: ALL_BATCH_COUNT });

  expect(screen.getAllByTestId('instrument-row')).toHaveLength(40);
});

it('reads out the price, unit and change of a row', async () => {
  await renderMarkets();

  expect(getRow('Brent oil')).toHaveAccessibleName(
    'Brent oil. $82.00. USD per barrel. +2.50% since previous close',
  );
});

it('shows no percentage for an unknown change', async () => {
  await renderMarkets({
    response: { quotes: [buildQuote({ changePct: null })] },
  });

  expect(getRow('Brent oil')).toHaveTextContent(/\$82\.00—$/);
});

describe('the mark "Delayed"', () => {
  const OLD_BRENT = buildQuote({ updatedAt: NOW - HOUR_MS });

  it('appears once a quote is over 15 minutes old', async () => {
    const quotes = [buildQuote({ updatedAt: NOW - 15 * MINUTE_MS })];
    await renderMarkets({ response: { quotes }, batchCount: 0 });
    expect(screen.queryByText('Delayed')).toBeNull();

    await advanceTime(MINUTE_MS);

    expect(getGroupLabel('Conflict signals')).toHaveTextContent(/Delayed/);
  });

  it('is on the label alone if it holds for the whole group', async () => {
    const quotes = [OLD_BRENT, { ...OLD_BRENT, symbol: 'GC=F' }];

    await renderMarkets({ response: { quotes } });

    expect(getGroupLabel('Commodities')).toHaveTextContent(/Delayed/);
    expect(getRow('Brent oil')).not.toHaveTextContent(/Delayed/);
  });

  it('is on the row alone if the group has a current quote', async () => {
    const quotes = [OLD_BRENT, buildQuote({ symbol: 'GC=F' })];

    await renderMarkets({ response: { quotes } });

    expect(getGroupLabel('Commodities')).not.toHaveTextContent(/Delayed/);
    expect(getRow('Brent oil')).toHaveTextContent(/Delayed/);
  });
});

it('keeps the price and marks it as stale after a failed refresh', async () => {
  const response = { quotes: [buildQuote()], status: 200 };
  await renderMarkets({ response });

  response.status = 503;
  await pullToRefresh();

  expect(getRow('Brent oil')).toHaveAccessibleName(
    /\$82\.00.*Source is out of date/,
  );
});

describe('a coin', () => {
  const buildBitcoin = (price: number) =>
    buildQuote({ symbol: 'BTC-USD', price });

  const renderBitcoin = (yahooStatus: number) =>
    renderMarkets({
      response: { status: yahooStatus, quotes: [buildBitcoin(100)] },
      otherSources: [
        createFakeMarketSource('coingecko', { quotes: [buildBitcoin(200)] }),
      ],
      batchCount: ALL_BATCH_COUNT,
    });

  it.each([
    [200, /\$100\.00/],
    [503, /\$200\.00/],
  ])(
    'after status %i from Yahoo has the price %s',
    async (status, expectedPrice) => {
      await renderBitcoin(status);

      expect(getRow('Bitcoin')).toHaveTextContent(expectedPrice);
    },
  );

  it('links to CoinGecko when the price comes from there', async () => {
    const { links } = await renderBitcoin(503);

    await pressByRole('link', 'Data provided by CoinGecko');

    expect(links.openUrl).toHaveBeenCalledWith('https://www.coingecko.com');
  });
});

describe('without quotes', () => {
  it('shows skeletons and no sample while the first request is pending', async () => {
    await renderMarkets({ response: { delayMs: Infinity } });

    const tiles = within(screen.getByTestId('signal-tiles'));
    expect(tiles.getAllByRole('progressbar')).toHaveLength(3);
    expect(getRow('Brent oil')).not.toHaveTextContent(/Sample/);
  });

  it.each([
    ['No usable answer from Yahoo Finance.', { response: { status: 503 } }],
    ['Yahoo Finance asked for a pause.', { response: { status: 429 } }],
    ['You’re offline. Grey lines', { isOnline: false }],
    ['The last update from Yahoo Finance was incomplete.', {}],
  ])('gives the reason "%s"', async (expectedReason, options) => {
    await renderMarkets({ ...options, batchCount: 0 });

    expect(
      screen.getByText(expectedReason, { exact: false }),
    ).toBeOnTheScreen();
  });

  it('names no basis of change above samples', async () => {
    await renderMarkets({ response: { status: 503 } });

    expect(screen.queryByText('Since previous close')).toBeNull();
  });

  it('explains the samples on Overview too', async () => {
    await renderMarkets({ response: { status: 503 } });

    await openTab('Overview');

    expect(
      screen.getByText(
        'No usable answer from Yahoo Finance. Grey lines are samples, not market data.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('regression fund-price-as-index', () => {
  it('shows the level of the index, without a currency sign', async () => {
    const quotes = [
      buildQuote({ symbol: 'SPY', price: 698.4 }),
      buildQuote({ symbol: '^GSPC', price: 7012.5 }),
    ];

    await renderMarkets({ response: { quotes } });

    expect(within(getRow('S&P 500')).getByText('7,012.50')).toBeOnTheScreen();
    expect(screen.queryByText(/698|\$/)).toBeNull();
  });
});

describe('regression sample-data-as-live', () => {
  const renderAfterFailure = () =>
    renderMarkets({
      response: { status: 503 },
      cachedQuotes: [
        buildQuote({
          symbol: 'GC=F',
          price: 4000,
          updatedAt: NOW - 3 * HOUR_MS,
        }),
      ],
    });

  it('shows a cached quote as delayed, and not as a sample', async () => {
    await renderAfterFailure();

    expect(getRow('Gold')).toHaveAccessibleName(/\$4,000\.00.*Delayed/);
    expect(getRow('Gold')).not.toHaveTextContent(/Sample/);
  });

  it('labels a row without a quote as a sample, with no figure', async () => {
    await renderAfterFailure();

    expect(getRow('Brent oil')).toHaveTextContent(/^\D*Sample$/);
  });

  it('stores neither a sample nor a success', async () => {
    const dependencies = await renderAfterFailure();
    await advanceTime(MINUTE_MS);

    const { quotes, sources } = (await startStore(dependencies)).getState();

    expect(Object.keys(quotes.bySymbol)).toEqual(['GC=F']);
    expect(sources.statuses.yahoo?.lastSuccessAt).toBeNull();
  });
});
