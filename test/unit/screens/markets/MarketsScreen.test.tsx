import { screen, within } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, buildQuote, NOW } from '../../../builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressByRole,
  pullToRefresh,
} from '../../../renderApp';
import { startStore } from '../../../startStore';
import { getRow, openInstrument, renderMarkets } from './renderMarkets';

it('lists all 40 instruments', async () => {
  await renderMarkets();

  expect(screen.getAllByTestId('instrument-row')).toHaveLength(40);
});

it('reads out the price, unit and change of a row', async () => {
  await renderMarkets();

  expect(getRow('Brent oil')).toHaveAccessibleName(
    'Brent oil. $82.00. USD per barrel. +2.50% since previous close',
  );
});

it('shows no percentage for an unknown change', async () => {
  await renderMarkets({ reply: { quotes: [buildQuote({ changePct: null })] } });

  expect(getRow('Brent oil')).toHaveTextContent(/\$82\.00—$/);
});

it('marks the row and the tile as delayed once a quote is over 15 minutes old', async () => {
  const quotes = [buildQuote({ updatedAt: NOW - 15 * MINUTE_MS })];
  await renderMarkets({ reply: { quotes } });
  expect(screen.queryByText('Delayed')).toBeNull();

  await advanceTime(MINUTE_MS);

  expect(getRow('Brent oil')).toHaveTextContent(/Delayed/);
  expect(screen.getByTestId('signal-tiles')).toHaveTextContent(/Delayed/);
});

it('keeps the price and marks it as stale after a failed refresh', async () => {
  const reply = { quotes: [buildQuote()], status: 200 };
  await renderMarkets({ reply });

  reply.status = 503;
  await pullToRefresh();

  expect(getRow('Brent oil')).toHaveAccessibleName(
    /\$82\.00.*Source is out of date/,
  );
});

it('links the crypto prices to CoinGecko', async () => {
  const { links } = await renderMarkets();

  await pressByRole('link', 'Data provided by CoinGecko');

  expect(links.openUrl).toHaveBeenCalledWith('https://www.coingecko.com');
});

describe('without quotes', () => {
  it('shows skeletons and no sample while the first request is pending', async () => {
    await renderMarkets({ reply: { delayMs: Infinity } });

    const tiles = within(screen.getByTestId('signal-tiles'));
    expect(tiles.getAllByRole('progressbar')).toHaveLength(3);
    expect(getRow('Brent oil')).not.toHaveTextContent(/Sample/);
  });

  it.each([
    ['No usable answer from Yahoo Finance.', { reply: { status: 503 } }],
    ['Yahoo Finance asked for a pause.', { reply: { status: 429 } }],
    ['You’re offline.', { isOnline: false }],
    ['The last update from Yahoo Finance was incomplete.', {}],
  ])('gives the reason "%s"', async (expectedReason, options) => {
    await renderMarkets(options);

    expect(
      screen.getByText(expectedReason, { exact: false }),
    ).toBeOnTheScreen();
  });

  it('names no basis of change above samples', async () => {
    await renderMarkets({ reply: { status: 503 } });

    expect(screen.queryByText(/^Change /)).toBeNull();
  });

  it('explains the samples on Overview too', async () => {
    await renderMarkets({ reply: { status: 503 } });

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

    await renderMarkets({ reply: { quotes } });

    expect(within(getRow('S&P 500')).getByText('7,012.50')).toBeOnTheScreen();
    expect(screen.queryByText(/698|\$/)).toBeNull();
  });
});

describe('regression sample-data-as-live', () => {
  const renderAfterFailure = () =>
    renderMarkets({
      reply: { status: 503 },
      cachedQuotes: [
        buildQuote({
          symbol: 'GC=F',
          price: 4000,
          updatedAt: NOW - 3 * HOUR_MS,
        }),
      ],
      events: [buildEvent({ severity: 5 })],
    });

  it('shows a cached quote as delayed, and not as a sample', async () => {
    await renderAfterFailure();

    expect(getRow('Gold')).toHaveTextContent(/Delayed\$4,000\.00/);
    expect(getRow('Gold')).not.toHaveTextContent(/Sample/);
  });

  it('labels a row without a quote as a sample, with no figure', async () => {
    await renderAfterFailure();

    expect(getRow('Brent oil')).toHaveTextContent(/^\D*Sample$/);
  });

  it('shows no figure or news in the detail of a sample', async () => {
    await renderAfterFailure();

    await openInstrument('Brent oil');

    expect(screen.getByText('Sample')).toBeOnTheScreen();
    expect(screen.queryByText(/\d/)).toBeNull();
    expect(screen.queryByTestId('event-row')).toBeNull();
  });

  it('shares the cached quote with its time, and no sample', async () => {
    const { links } = await renderAfterFailure();
    await openTab('Overview');
    await pressButton(/Your brief/);

    await pressButton('Share');

    const { message } = links.shareText.mock.calls[0][0];
    expect(message).toContain(
      'Gold: 4,000.00 USD per ounce, +2.50% since previous close (Yahoo Finance, 2027-01-08 09:00 UTC)',
    );
    expect(message).not.toContain('Brent');
  });

  it('stores neither a sample nor a success', async () => {
    const dependencies = await renderAfterFailure();
    await advanceTime(MINUTE_MS);

    const { quotes, sources } = (await startStore(dependencies)).getState();

    expect(Object.keys(quotes.bySymbol)).toEqual(['GC=F']);
    expect(sources.statuses.yahoo?.lastSuccessAt).toBeNull();
  });
});
