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
import {
  getRow,
  layOutList,
  renderInstrument,
  renderMarkets,
} from './renderMarkets';

const INDEX_QUOTE = buildQuote({ symbol: '^GSPC' });

const getTile = (name: RegExp) =>
  within(screen.getByTestId('signal-tiles')).getByRole('button', { name });

const getGroupLabel = (title: string) =>
  screen
    .getAllByTestId('quote-group-label')
    .find(label => within(label).queryByText(title));

it('mounts one row at first', async () => {
  await renderMarkets();

  expect(screen.getAllByTestId('instrument-row')).toHaveLength(1);
});

it('lists all 40 instruments', async () => {
  await renderMarkets();

  await layOutList();

  expect(screen.getAllByTestId('instrument-row')).toHaveLength(40);
});

it('reads out the price, unit and change of a row', async () => {
  await renderMarkets({ response: { quotes: [INDEX_QUOTE] } });

  expect(getRow('S&P 500')).toHaveAccessibleName(
    'S&P 500. 82.00. points. +2.50% since previous close',
  );
});

it('shows no percentage for an unknown change', async () => {
  await renderMarkets({
    response: { quotes: [{ ...INDEX_QUOTE, changePct: null }] },
  });

  expect(getRow('S&P 500')).toHaveTextContent(/82\.00—$/);
});

describe('the mark "Delayed"', () => {
  const OLD_QUOTE = { ...INDEX_QUOTE, updatedAt: NOW - HOUR_MS };

  it('appears once a quote is over 15 minutes old', async () => {
    const quotes = [buildQuote({ updatedAt: NOW - 15 * MINUTE_MS })];
    await renderMarkets({ response: { quotes } });
    expect(screen.queryByText('Delayed')).toBeNull();

    await advanceTime(MINUTE_MS);

    expect(getGroupLabel('Conflict signals')).toHaveTextContent(/Delayed/);
  });

  it('is on the label alone if it holds for the whole group', async () => {
    const quotes = [OLD_QUOTE, { ...OLD_QUOTE, symbol: '^DJI' }];

    await renderMarkets({ response: { quotes } });

    expect(getGroupLabel('Indices')).toHaveTextContent(/Delayed/);
    expect(getRow('S&P 500')).not.toHaveTextContent(/Delayed/);
  });

  it('is on the row alone if the group has a current quote', async () => {
    const quotes = [OLD_QUOTE, buildQuote({ symbol: '^DJI' })];

    await renderMarkets({ response: { quotes } });

    expect(getGroupLabel('Indices')).not.toHaveTextContent(/Delayed/);
    expect(getRow('S&P 500')).toHaveTextContent(/Delayed/);
  });
});

it('keeps the price and marks it as stale after a failed refresh', async () => {
  const response = { quotes: [INDEX_QUOTE], status: 200 };
  await renderMarkets({ response });

  response.status = 503;
  await pullToRefresh();

  expect(getRow('S&P 500')).toHaveAccessibleName(
    /82\.00.*Source is out of date/,
  );
});

describe('a coin', () => {
  const quotes = [buildQuote({ symbol: 'BTC-USD' })];

  const buildOptions = (yahooStatus: number) => ({
    response: { status: yahooStatus, quotes },
    otherSources: [createFakeMarketSource('coingecko', { quotes })],
  });

  it.each([
    [200, 'Yahoo Finance'],
    [503, 'CoinGecko'],
  ])(
    'after status %i from Yahoo has a price from %s',
    async (status, expectedSource) => {
      await renderInstrument('BTC-USD', buildOptions(status));

      expect(
        screen.getByText(`Data provided by ${expectedSource}`),
      ).toBeOnTheScreen();
    },
  );

  it('links to CoinGecko when the price comes from there', async () => {
    const { links } = await renderMarkets(buildOptions(503));
    await layOutList();

    await pressByRole('link', 'Data provided by CoinGecko');

    expect(links.openUrl).toHaveBeenCalledWith('https://www.coingecko.com');
  });
});

describe('without quotes', () => {
  it('shows skeletons and no sample while the first request is pending', async () => {
    await renderMarkets({ response: { delayMs: Infinity } });

    const tiles = within(screen.getByTestId('signal-tiles'));
    expect(tiles.getAllByRole('progressbar')).toHaveLength(3);
    expect(getRow('S&P 500')).not.toHaveTextContent(/Sample/);
  });

  it.each([
    ['No usable answer from Yahoo Finance.', { response: { status: 503 } }],
    ['Yahoo Finance asked for a pause.', { response: { status: 429 } }],
    ['You’re offline. Grey lines', { isOnline: false }],
    ['The last update from Yahoo Finance was incomplete.', {}],
  ])('gives the reason "%s"', async (expectedReason, options) => {
    await renderMarkets({ ...options });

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

    expect(getTile(/^Gold/)).toHaveAccessibleName(/\$4,000\.00.*Delayed/);
    expect(getTile(/^Gold/)).not.toHaveTextContent(/Sample/);
  });

  it('labels a row without a quote as a sample, with no figure', async () => {
    await renderAfterFailure();

    expect(getRow('S&P 500')).toHaveTextContent(/^S&P 500\D*Sample$/);
  });

  it('stores neither a sample nor a success', async () => {
    const dependencies = await renderAfterFailure();
    await advanceTime(MINUTE_MS);

    const { quotes, sources } = (await startStore(dependencies)).getState();

    expect(Object.keys(quotes.bySymbol)).toEqual(['GC=F']);
    expect(sources.statuses.yahoo?.lastSuccessAt).toBeNull();
  });
});
