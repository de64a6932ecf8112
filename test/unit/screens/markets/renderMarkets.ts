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

/** The list mounts 5 cells in each batch, and 4 batches reach Gold. */
const DEFAULT_BATCH_COUNT = 4;
export const ALL_BATCH_COUNT = 10;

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

/** Jest has no layout pass, and the list mounts its rows only once it has a size. */
const layOutList = async (batchCount: number) => {
  const list = screen.getByTestId('markets-list');
  fireEvent(list, 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  fireEvent(list, 'contentSizeChange', 390, 4000);
  for (let index = 0; index < batchCount; index += 1) {
    await advanceTime(50);
  }
};

export const renderMarkets = async ({
  batchCount = DEFAULT_BATCH_COUNT,
  ...options
}: MarketOptions & { batchCount?: number } = {}) => {
  const dependencies = await createMarketDependencies(options);
  await renderTab(dependencies, 'Markets');
  await layOutList(batchCount);
  return dependencies;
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
