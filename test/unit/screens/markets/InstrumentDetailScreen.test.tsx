import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../../src/utils/time';
import { buildEvent, buildQuote, NOW } from '../../../builders';
import { advanceTime, getTab, pressButton } from '../../../renderApp';
import { buildPoints } from '../../domain/markets/buildPoints';
import { openInstrument, renderMarkets, selectRange } from './renderMarkets';

// Hourly prices that rise from 100 on 4 January at 08:00 to 200 now.
const QUOTE = buildQuote({ price: 200, history: buildPoints(101) });
const MONTH_CHANGE = '+$100.00 (+100.00%) since 9 Dec';

const createReply = () => ({
  status: 200,
  delayMs: 0,
  quotes: [QUOTE],
  getHistory: jest.fn(() => buildPoints(31, { stepMs: DAY_MS })),
});

const renderOil = async (options: Parameters<typeof renderMarkets>[0] = {}) => {
  const reply = createReply();
  const { appLifecycle, connectivity } = await renderMarkets({
    reply,
    ...options,
  });
  await openInstrument('Brent oil');
  const setOnline = async (isOnline: boolean) => {
    act(() => connectivity.setOnline(isOnline));
    await advanceTime();
  };
  const setForeground = async (isForeground: boolean) => {
    act(() => appLifecycle.setForeground(isForeground));
    await advanceTime();
  };
  return { reply, setForeground, setOnline };
};

describe('the change', () => {
  it('is measured against the previous close for a day', async () => {
    await renderOil();

    expect(screen.getByText('+2.50% since previous close')).toBeOnTheScreen();
  });

  it('is measured over 24 hours for a coin', async () => {
    const quotes = [buildQuote({ symbol: 'BTC-USD' })];
    await renderMarkets({ sourceId: 'coingecko', reply: { quotes } });

    await openInstrument('Bitcoin');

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
    await renderOil({ reply: { quotes: [buildQuote({ history: [] })] } });

    expect(screen.getByText('No chart for this period')).toBeOnTheScreen();
  });
});

describe('the month', () => {
  it('is not requested for a day or a week', async () => {
    const { reply } = await renderOil();

    await selectRange('1W');

    expect(reply.getHistory).not.toHaveBeenCalled();
  });

  it('shows a skeleton until it arrives', async () => {
    const { reply } = await renderOil();
    reply.delayMs = 5 * SECOND_MS;

    await selectRange('1M');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(reply.delayMs);
    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const { reply } = await renderOil();
    reply.status = 503;
    await selectRange('1M');

    reply.status = 200;
    await pressButton('Retry');

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('loads on return to the foreground after its request was canceled', async () => {
    const { reply, setForeground } = await renderOil();
    reply.delayMs = 5 * SECOND_MS;
    await selectRange('1M');

    await setForeground(false);
    await setForeground(true);
    await advanceTime(reply.delayMs);

    expect(screen.getByText(MONTH_CHANGE)).toBeOnTheScreen();
  });

  it('dates its change without a time of day', async () => {
    const { reply } = await renderOil();
    reply.getHistory.mockReturnValue(buildPoints(121, { stepMs: 6 * HOUR_MS }));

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
    buildEvent({ title: 'Strike hits port', publishedAt: NOW - HOUR_MS }),
    buildEvent({ title: 'Tanker is seized', publishedAt: NOW - 3 * DAY_MS }),
    buildEvent({ title: 'Storm floods town', category: 'disaster' }),
  ];

  it('numbers the marks and the rows alike', async () => {
    await renderOil({ events });

    await selectRange('1W');

    expect(
      screen.getAllByTestId('story-mark', { includeHiddenElements: true })[1],
    ).toHaveTextContent('2');
    expect(screen.getAllByTestId('event-row')[1]).toHaveTextContent(
      /^2Tanker is seized/,
    );
  });

  it('says that timing does not show cause', async () => {
    await renderOil({ events });

    expect(screen.getByText(/Timing does not show cause/)).toBeOnTheScreen();
  });

  it('says for a month, but not for a week, that news covers only 7 days', async () => {
    await renderOil({ events });

    await selectRange('1W');
    expect(screen.queryByText(/News is kept for 7 days/)).toBeNull();

    await selectRange('1M');
    expect(screen.getByText(/News is kept for 7 days/)).toBeOnTheScreen();
  });

  it('leads to the conflict items of the period in the Feed', async () => {
    await renderOil({ events });

    await pressButton(/^See all/);

    expect(getTab('Feed')).toBeSelected();
    expect(screen.getByTestId('event-row')).toHaveTextContent(
      /Strike hits port/,
    );
  });

  it('says so when the period has no reports', async () => {
    await renderOil();

    expect(
      screen.getByText(/No conflict reports have been collected/),
    ).toBeOnTheScreen();
  });
});
