import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeMarketSource } from '../../../../dev/fakes/fakeSources';
import { quotesSlice } from '../../../../src/store/slices/quotesSlice';
import type { WorldEvent } from '../../../../src/types/event.types';
import type { Quote } from '../../../../src/types/market.types';
import type { Source } from '../../../../src/types/source.types';
import { buildQuote } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import {
  advanceTime,
  pressByRole,
  renderScreen,
  renderTab,
} from '../../../renderApp';

export interface MarketOptions {
  /** Yahoo's response. It is read on each request, so a test can change it. */
  response?: Parameters<typeof createFakeMarketSource>[1];
  otherSources?: Source[];
  cachedQuotes?: Quote[];
  events?: WorldEvent[];
  isOnline?: boolean;
}

export const createMarketDependencies = async ({
  response = { quotes: [buildQuote()] },
  otherSources = [],
  cachedQuotes = [],
  events = [],
  isOnline = true,
}: MarketOptions) => {
  const dependencies = createTestDependencies({
    sources: [createFakeMarketSource('yahoo', response), ...otherSources],
  });
  dependencies.connectivity.setOnline(isOnline);
  await storeEvents(dependencies, { items: events });
  await storeSlice(dependencies.cacheStorage, quotesSlice, {
    bySymbol: Object.fromEntries(
      cachedQuotes.map(quote => [
        quote.symbol,
        { ...quote, sourceId: 'yahoo' },
      ]),
    ),
  });
  return dependencies;
};

/** Jest has no layout pass, so the list mounts only its first row, the S&P 500. */
export const renderMarkets = async (options: MarketOptions = {}) => {
  const dependencies = await createMarketDependencies(options);
  await renderTab(dependencies, 'Markets');
  return dependencies;
};

const LIST_BATCH_COUNT = 10;

/** Gives the list a size, and waits until it has mounted every row. */
export const layOutList = async () => {
  const list = screen.getByTestId('markets-list');
  fireEvent(list, 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  fireEvent(list, 'contentSizeChange', 390, 4000);
  for (let index = 0; index < LIST_BATCH_COUNT; index += 1) {
    await advanceTime(50);
  }
};

export const getRow = (name: string) =>
  screen
    .getAllByTestId('instrument-row')
    .find(row => within(row).queryByText(name));

/** The chart draws only once it has a width. */
export const layOutChart = () =>
  screen
    .queryAllByTestId('time-chart')
    .forEach(chart =>
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } }),
    );

export const renderInstrument = async (
  symbol: string,
  options: MarketOptions,
) => {
  const dependencies = await createMarketDependencies(options);
  await renderScreen(dependencies, 'InstrumentDetail', { symbol });
  await advanceTime();
  layOutChart();
  return dependencies;
};

export const selectRange = async (range: string) => {
  await pressByRole('radio', range);
  layOutChart();
};
