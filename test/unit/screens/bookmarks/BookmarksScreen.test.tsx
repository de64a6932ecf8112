import { act, screen } from '@testing-library/react-native';
import { bookmarksSlice } from '../../../../src/store/slices/bookmarksSlice';
import type { Bookmark } from '../../../../src/types/user.types';
import { buildBookmark } from '../../../builders';
import {
  createTestDependencies,
  storeSlice,
} from '../../../createTestDependencies';
import { advanceTime, pressButton, renderScreen } from '../../../renderApp';
import { getRowTitles, saveNote } from '../../../renderFeed';

const openBookmarks = async (bookmarks: Bookmark[]) => {
  const dependencies = createTestDependencies();
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: bookmarks,
  });
  await renderScreen(dependencies, 'Bookmarks');
  return dependencies;
};

it('explains an empty list, and offers no export', async () => {
  await openBookmarks([]);

  expect(screen.getByText('No bookmarks yet')).toBeVisible();
  expect(screen.queryByLabelText('Export bookmarks')).toBeNull();
});

it('restores a deleted bookmark with its note on Undo', async () => {
  await openBookmarks([buildBookmark({ note: 'Check wheat' })]);
  await pressButton(/^Delete/);

  await pressButton('Undo');

  expect(screen.getByText('Check wheat')).toBeVisible();
});

it('hides an expired Undo toast from screen readers', async () => {
  await openBookmarks([buildBookmark()]);
  await pressButton(/^Delete/);

  await advanceTime(10_000);

  expect(screen.queryByText(/Bookmark deleted|Undo/)).toBeNull();
});

it.each([
  [0, 2],
  [10_000, 1],
])(
  'after two deletions %i ms apart, Undo restores %i',
  async (delayMs, expectedCount) => {
    const [first, second] = [buildBookmark(), buildBookmark()];
    await openBookmarks([first, second]);
    await pressButton(`Delete: ${first.eventSnapshot.title}`);
    await advanceTime(delayMs);
    await pressButton(`Delete: ${second.eventSnapshot.title}`);

    await pressButton('Undo');

    expect(getRowTitles()).toHaveLength(expectedCount);
  },
);

it('keeps the bookmark when its note is emptied', async () => {
  await openBookmarks([buildBookmark({ note: 'Check wheat' })]);

  await saveNote('  \n');

  expect(screen.getByRole('button', { name: /^Add note/ })).toBeVisible();
});

it('saves a note while offline', async () => {
  const { connectivity } = await openBookmarks([buildBookmark()]);
  act(() => connectivity.setOnline(false));

  await saveNote('Check wheat');

  expect(screen.getByText('Check wheat')).toBeVisible();
});

describe('with 2,000 bookmarks', () => {
  const bookmarks = Array.from({ length: 2000 }, (_, index) =>
    buildBookmark({ note: `Remark ${index}` }),
  );

  it('mounts only the rows near the viewport', async () => {
    await openBookmarks(bookmarks);

    expect(screen.getByText('2,000 bookmarks')).toBeVisible();
    expect(getRowTitles().length).toBeLessThan(30);
  });

  it('exports every note as one dated text file', async () => {
    const { files } = await openBookmarks(bookmarks);

    await pressButton('Export bookmarks');

    const [{ baseName, text }] = files.shareFile.mock.calls[0];
    expect(baseName).toBe('terrabrief-bookmarks-2027-01-08');
    expect(text.match(/Remark \d+/g)).toHaveLength(2000);
  });
});
