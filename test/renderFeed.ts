import { fireEvent, screen, within } from '@testing-library/react-native';
import { bookmarksSlice } from '../src/store/slices/bookmarksSlice';
import { savedSearchesSlice } from '../src/store/slices/savedSearchesSlice';
import type { WorldEvent } from '../src/types/event.types';
import type { Source } from '../src/types/source.types';
import type { Bookmark } from '../src/types/user.types';
import type { SavedSearch } from '../src/types/feed.types';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from './createTestDependencies';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderTab,
  typeText,
} from './renderApp';

interface FeedSetup {
  events?: WorldEvent[];
  bookmarks?: Bookmark[];
  savedSearches?: SavedSearch[];
  sources?: Source[];
  /** Defaults to complete coverage. */
  collectionStartedAt?: number;
}

/** Launches the app on the Feed tab, over the given stored records. */
export const renderFeed = async ({
  events = [],
  bookmarks = [],
  savedSearches = [],
  sources = [],
  collectionStartedAt,
}: FeedSetup = {}) => {
  const dependencies = createTestDependencies({ sources });
  const { userStorage } = dependencies;
  await storeEvents(dependencies, { items: events, collectionStartedAt });
  await storeSlice(userStorage, bookmarksSlice, { items: bookmarks });
  await storeSlice(userStorage, savedSearchesSlice, { items: savedSearches });
  await renderTab(dependencies, 'Feed');
  await advanceTime();
  return dependencies;
};

/** Sorted alphabetically, since recycled rows are not mounted in display order. */
export const getRowTitles = (): string[] =>
  screen
    .queryAllByTestId('event-row')
    .map(row => within(row).getAllByText(/^(?!New$)./)[0].props.children)
    .sort();

export const typeQuery = (query: string) =>
  typeText('Search headlines and summaries', query);

export const toggleChip = (name: string) => pressByRole('checkbox', name);

export const submitSearchName = async (name: string) => {
  await typeText('Name', name);
  await pressButton('Save');
};

export const saveSearch = async (name: string) => {
  await pressButton('Save search');
  await submitSearchName(name);
};

export const saveNote = async (note: string) => {
  await pressButton(/(Add|Edit) note/);
  await typeText('Your note', note);
  await pressButton('Save');
};

/** Under Jest, every row is 100 points high and the viewport 900. */
export const scrollFeed = async (offset: number) => {
  fireEvent.scroll(screen.getByTestId('feed-list'), {
    nativeEvent: { contentOffset: { x: 0, y: offset } },
  });
  await advanceTime();
};
