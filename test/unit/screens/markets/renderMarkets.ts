import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeMarketSource } from '../../../../dev/fakes/fakeSources';
import { quotesSlice } from '../../../../src/store/slices/quotesSlice';
import type { WorldEvent } from '../../../../src/types/event.types';
import type { Quote } from '../../../../src/types/market.types';
import { buildQuote } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import {
  advanceTime,
  openTab,
  pressByRole,
  renderApp,
} from '../../../renderApp';

interface MarketOptions {
  sourceId?: string;
  /** Read on each request, so a test can change it. */
  reply?: Parameters<typeof createFakeMarketSource>[1];
  cachedQuotes?: Quote[];
  events?: WorldEvent[];
  isOnline?: boolean;
}

/** Launches the app with one market source, and opens Markets. */
export const renderMarkets = async ({
  sourceId = 'yahoo',
  reply = { quotes: [buildQuote()] },
  cachedQuotes = [],
  events = [],
  isOnline = true,
}: MarketOptions = {}) => {
  const dependencies = createTestDependencies({
    sources: [createFakeMarketSource(sourceId, reply)],
  });
  dependencies.connectivity.setOnline(isOnline);
  await storeEvents(dependencies, { items: events });
  await storeSlice(dependencies.cacheStorage, quotesSlice, {
    bySymbol: Object.fromEntries(
      cachedQuotes.map(quote => [quote.symbol, quote]),
    ),
  });
  await renderApp(dependencies);
  await openTab('Markets');
  return dependencies;
};

export const getRow = (name: string) =>
  screen
    .getAllByTestId('instrument-row')
    .find(row => within(row).queryByText(name));

/** Jest has no layout pass, and the chart draws only once it has a width. */
const layOutChart = () =>
  screen
    .queryAllByTestId('price-chart')
    .forEach(chart =>
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } }),
    );

export const openInstrument = async (name: string) => {
  fireEvent.press(getRow(name));
  await advanceTime();
  layOutChart();
};

export const selectRange = async (range: string) => {
  await pressByRole('radio', range);
  layOutChart();
};
