import { screen } from '@testing-library/react-native';
import { bookmarksSlice } from '../../../../src/store/slices/bookmarksSlice';
import { buildBookmark, buildEvent } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import { pressButton, renderScreen } from '../../../renderApp';
import { saveNote } from '../../../renderFeed';

const SNAPSHOT = buildEvent({ title: 'Bomb blast wounds 3 in Odesa' });
const REVISION = { ...SNAPSHOT, title: 'Bomb blast kills 45 in Odesa' };

/** Item detail shows the first of `events`. Returns a getter of the bookmarks. */
const openScreen = async (name, events) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: events });
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: [buildBookmark({ eventSnapshot: SNAPSHOT, note: 'Call Ana' })],
  });
  const store = await renderScreen(dependencies, name, {
    eventId: events[0].id,
  });
  return () => store.getState().bookmarks.items;
};

it('keeps a note until its deletion is confirmed', async () => {
  const getBookmarks = await openScreen('ItemDetail', [SNAPSHOT]);

  await pressButton('Remove bookmark');

  expect(getBookmarks()).toHaveLength(1);
});

it('deletes the bookmark and its note on confirmation', async () => {
  const getBookmarks = await openScreen('ItemDetail', [SNAPSHOT]);
  await pressButton('Remove bookmark');

  await pressButton('Delete');

  expect(getBookmarks()).toEqual([]);
});

it('shows the note on another report of the story', async () => {
  await openScreen('ItemDetail', [
    buildEvent({ storyId: 'new-id' }),
    { ...SNAPSHOT, storyId: 'new-id' },
  ]);

  expect(screen.getByText('Call Ana')).toBeVisible();
});

describe('after the publisher has retitled the item', () => {
  it('lists the newer version beside the snapshot', async () => {
    await openScreen('Bookmarks', [REVISION]);

    expect(screen.getAllByText(/^Bomb blast (wounds 3|kills 45)/)).toHaveLength(
      2,
    );
  });

  it('names the bookmarked headline in Item detail', async () => {
    await openScreen('ItemDetail', [REVISION]);

    expect(screen.getByText(/newer version.*wounds 3/)).toBeVisible();
  });

  it('keeps the snapshot when the note is edited', async () => {
    const getBookmarks = await openScreen('ItemDetail', [REVISION]);

    await saveNote('Call Ben');

    expect(getBookmarks()).toMatchObject([
      { note: 'Call Ben', eventSnapshot: SNAPSHOT },
    ]);
  });
});
