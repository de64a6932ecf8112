import { act, fireEvent, screen } from '@testing-library/react-native';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../../src/utils/time';
import { buildEvent, buildQuote, NOW } from '../../../builders';
import {
  advanceTime,
  getTab,
  pressButton,
  pullToRefresh,
} from '../../../renderApp';
import { buildPoints } from '../../domain/markets/buildPoints';
import {
  renderInstrument,
  selectRange,
  type MarketOptions,
} from './renderMarkets';

// Hourly prices that rise from 100 on 4 January at 08:00 to 200 now.
const QUOTE = buildQuote({ price: 200, history: buildPoints(101) });
const MONTH_CHANGE = '+$100.00 (+100.00%) since 9 Dec';

const createResponse = () => ({
  status: 200,
  delayMs: 0,
  quotes: [QUOTE],
  getHistory: jest.fn(() => buildPoints(31, { stepMs: DAY_MS })),
});

const renderOil = async (options: MarketOptions = {}) => {
  const response = createResponse();
  const { appLifecycle, connectivity } = await renderInstrument('BZ=F', {
    response,
    ...options,
  });
  const setOnline = async (isOnline: boolean) => {
    act(() => connectivity.setOnline(isOnline));
    await advanceTime();
  };
  const setForeground = async (isForeground: boolean) => {
    act(() => appLifecycle.setForeground(isForeground));
    await advanceTime();
  };
  return { response, setForeground, setOnline };
};

describe('the change', () => {
  it('is measured against the previous close for a day', async () => {
    await renderOil();

    expect(screen.getByText('+2.50% since previous close')).toBeOnTheScreen();
  });

  it('is measured over 24 hours for a coin', async () => {
    const quotes = [buildQuote({ symbol: 'BTC-USD' })];

    await renderInstrument('BTC-USD', { response: { quotes } });

    expect(screen.getByText('+2.50% in 24 h')).toBeOnTheScreen();
  });

  it('is measured against the first point for a week', async () => {
    await renderOil();

    await selectRange('1W');

    expect(
      screen.getByText('+$100.00 (+100.00%) since 4 Jan, 08:00'),
    ).toBeOnTheScreen();
  });
});

describe('after a refresh in which one batch failed', () => {
  const partialError = new SourceError('httpStatus', 'HTTP status 500', 500);

  it('shows no notice above a price that the other batch delivered', async () => {
    const { response } = await renderOil();

    Object.assign(response, { partialError });
    await pullToRefresh();

    expect(screen.queryByText(/aren’t updating/)).toBeNull();
  });

  it('shows a notice above a price of the failed batch', async () => {
    const { response } = await renderOil();

    Object.assign(response, {
      partialError,
      quotes: [buildQuote({ symbol: 'XLE' })],
    });
    await pullToRefresh();

    expect(screen.getByText('Prices aren’t updating')).toBeOnTheScreen();
  });
});

it('shows no figure or news for a sample', async () => {
  await renderOil({
    response: { status: 503 },
    events: [buildEvent({ title: 'Strike hits refinery' })],
  });

  expect(screen.getByText('Sample')).toBeOnTheScreen();
  expect(screen.queryByText(/\d|refinery/)).toBeNull();
});

describe('the chart', () => {
  it('shows a week offline, from the cached quote', async () => {
    await renderOil({ isOnline: false, cachedQuotes: [QUOTE] });

    await selectRange('1W');

    expect(screen.getByLabelText('Chart low: $100.00')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the prices', async () => {
    await renderOil();
    const chart = screen.getByRole('adjustable', {
      name: 'Price chart of Brent oil',
    });

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: '$199.00 · 8 Jan, 11:00' });
  });

  it('is replaced by a message for a quote without history', async () => {
    await renderOil({ response: { quotes: [buildQuote({ history: [] })] } });

    expect(screen.getByText('No chart for this period')).toBeOnTheScreen();
  });
});

describe('the month', () => {
  it('is not requested for a day or a week', async () => {
    const { response } = await renderOil();

    await selectRange('1W');

    expect(response.getHistory).not.toHaveBeenCalled();
  });

  it('shows a skeleton until it arrives', async () => {
    const { response } = await renderOil();
    response.delayMs = 5 * SECOND_MS;

    await selectRange('1M');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(response.delayMs);
    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const { response } = await renderOil();
    response.status = 503;
    await selectRange('1M');

    response.status = 200;
    await pressButton('Retry');

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('loads on return to the foreground after its request was canceled', async () => {
    const { response, setForeground } = await renderOil();
    response.delayMs = 5 * SECOND_MS;
    await selectRange('1M');

    await setForeground(false);
    await setForeground(true);
    await advanceTime(response.delayMs);

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('dates its change without a time of day', async () => {
    const { response } = await renderOil();
    response.getHistory.mockReturnValue(
      buildPoints(121, { stepMs: 6 * HOUR_MS }),
    );

    await selectRange('1M');

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const { setOnline } = await renderOil({
      isOnline: false,
      cachedQuotes: [QUOTE],
    });
    await selectRange('1M');
    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();

    await setOnline(true);
    await advanceTime();

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('stays visible with a note when it is old and cannot be updated', async () => {
    const { setOnline } = await renderOil();
    await selectRange('1M');
    await setOnline(false);

    jest.setSystemTime(NOW + DAY_MS);
    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
    expect(screen.getByText(/Recent prices may be missing/)).toBeOnTheScreen();
  });
});

describe('linked news', () => {
  const events = [
    buildEvent({ title: 'Strike hits refinery', publishedAt: NOW - HOUR_MS }),
    buildEvent({
      title: 'Oil tanker is seized',
      publishedAt: NOW - 3 * DAY_MS,
    }),
    buildEvent({ title: 'Storm floods town', category: 'disaster' }),
  ];

  it('numbers the marks and the rows alike', async () => {
    await renderOil({ events });

    await selectRange('1W');

    expect(
      screen.getAllByTestId('story-mark', { includeHiddenElements: true })[1],
    ).toHaveTextContent('2');
    expect(screen.getAllByTestId('event-row')[1]).toHaveTextContent(
      /^2Oil tanker is seized/,
    );
  });

  it('states that timing does not show cause', async () => {
    await renderOil({ events });

    expect(screen.getByText(/Timing does not show cause/)).toBeOnTheScreen();
  });

  it.each([
    ['1W', 0],
    ['1M', 1],
  ])(
    'for the range %s, shows %i notices that news covers only 7 days',
    async (range, expectedCount) => {
      await renderOil({ events });

      await selectRange(range);

      expect(screen.queryAllByText(/News is kept for 7 days/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('leads to the conflict items of the period in the Feed', async () => {
    await renderOil({ events });

    await pressButton(/^All conflicts/);

    expect(getTab('Feed')).toBeSelected();
    expect(screen.getByTestId('event-row')).toHaveTextContent(
      /Strike hits refinery/,
    );
  });

  it('shows a message for a period without reports', async () => {
    await renderOil();

    expect(screen.getByText(/No reports on this commodity/)).toBeOnTheScreen();
  });
});
