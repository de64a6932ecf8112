import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { HOUR_MS } from '../../src/utils/time';
import {
  buildBookmark,
  buildEvent,
  buildNewsRecord,
  buildSavedSearch,
  NOW,
} from '../builders';
import { openTab, pressButton, pullToRefresh, restartApp } from '../renderApp';
import {
  getRowTitles,
  renderFeed,
  saveNote,
  saveSearch,
  toggleChip,
  typeQuery,
} from '../renderFeed';

const EVENTS = [
  buildEvent({ category: 'disaster', title: 'Earthquake shakes Hualien' }),
  buildEvent({
    category: 'disaster',
    title: 'Landslide blocks highway',
    summary: 'It followed an earthquake.',
  }),
  buildEvent({ category: 'disaster', title: 'Floods reach Beira' }),
  buildEvent({ category: 'unrest', title: 'Earthquake survivors protest' }),
];

const EXPECTED_TITLES = [
  'Earthquake shakes Hualien',
  'Landslide blocks highway',
];

it('check 2: lists only disaster items whose title or summary contains the term', async () => {
  await renderFeed({ events: EVENTS });

  await typeQuery('earthquake');
  await toggleChip('Disaster');

  expect(getRowTitles()).toEqual(EXPECTED_TITLES);
});

it('check 3: a saved search gives the same results when it is applied later', async () => {
  const dependencies = await renderFeed({ events: EVENTS });
  await typeQuery('earthquake');
  await toggleChip('Disaster');
  await saveSearch('Quakes');
  await restartApp(dependencies);
  await openTab('Feed');
  expect(getRowTitles()).toHaveLength(EVENTS.length);

  await pressButton('Saved searches');
  await pressButton(/^Quakes/);

  expect(getRowTitles()).toEqual(EXPECTED_TITLES);
});

it('check 4: a name that differs only in case is rejected, and nothing is saved', async () => {
  await renderFeed({ savedSearches: [buildSavedSearch({ name: 'Quakes' })] });

  await saveSearch('quakes');

  expect(
    screen.getByText('A saved search with this name exists'),
  ).toBeOnTheScreen();
  await pressButton('Cancel');
  await pressButton('Saved searches');
  expect(screen.getAllByText(/^quakes$/i)).toHaveLength(1);
});

it('check 6: a note appears in Bookmarks, and its edit survives a restart', async () => {
  const note = '0123456789'.repeat(10);
  const dependencies = await renderFeed({ events: EVENTS });
  await pressButton(/Floods reach Beira/);
  await pressButton('Bookmark');
  await saveNote(note);
  await pressButton('Back');
  await pressButton('Bookmarks');
  expect(getRowTitles()).toEqual(['Floods reach Beira']);
  expect(screen.getByText(note)).toBeVisible();

  await saveNote('Call the harbour office.');
  await restartApp(dependencies);
  await openTab('Feed');
  await pressButton('Bookmarks');

  expect(screen.getByText('Call the harbour office.')).toBeVisible();
});

it('check 7: a deleted bookmark leaves the list, and the count drops by one', async () => {
  await renderFeed({
    bookmarks: [
      buildBookmark({ eventSnapshot: buildEvent({ title: 'Port closed' }) }),
      buildBookmark({ eventSnapshot: buildEvent({ title: 'Bridge hit' }) }),
    ],
  });
  await pressButton('Bookmarks');
  expect(screen.getByText('2 bookmarks')).toBeVisible();

  await pressButton('Delete: Port closed');

  expect(getRowTitles()).toEqual(['Bridge hit']);
  expect(screen.getByText('1 bookmark')).toBeVisible();
});

it('check 8: an offline relaunch shows the banner and cached items, and a pull requests nothing', async () => {
  const record = buildNewsRecord();
  const source = createFakeEventSource('dw', { records: [record] });
  const dependencies = await renderFeed({ sources: [source] });
  const fetchEvents = jest.spyOn(source, 'fetchEvents');
  screen.unmount();

  dependencies.connectivity.setOnline(false);
  jest.setSystemTime(NOW + 3 * HOUR_MS);
  await restartApp(dependencies);
  await openTab('Feed');
  await pullToRefresh();

  expect(screen.getByText('Offline — showing data from 12:00')).toBeVisible();
  expect(getRowTitles()).toEqual([record.title]);
  expect(fetchEvents).not.toHaveBeenCalled();
});
