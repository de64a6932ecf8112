import { selectBookmarks } from '../../../../src/store/selectors/bookmarkSelectors';
import { bookmarkDeleted } from '../../../../src/store/slices/bookmarksSlice';
import {
  restoreBookmark,
  saveBookmark,
} from '../../../../src/store/thunks/bookmarkThunks';
import { MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const startStoreWithThreeBookmarks = async () => {
  const { dispatch, getState } = await startStore(createTestDependencies());
  for (const note of ['first', 'second', 'third']) {
    dispatch(saveBookmark(buildEvent(), note));
    jest.advanceTimersByTime(MINUTE_MS);
  }
  const getBookmarks = () => selectBookmarks(getState());
  return { dispatch, getBookmarks, middleBookmark: getBookmarks()[1] };
};

it('keeps the id, creation time and position of an edited bookmark', async () => {
  const { dispatch, getBookmarks, middleBookmark } =
    await startStoreWithThreeBookmarks();

  dispatch(saveBookmark(middleBookmark.eventSnapshot, 'edited'));

  expect(getBookmarks()[1]).toEqual({
    ...middleBookmark,
    note: 'edited',
    updatedAt: NOW + 3 * MINUTE_MS,
  });
});

it('restores a deleted bookmark at its position', async () => {
  const { dispatch, getBookmarks, middleBookmark } =
    await startStoreWithThreeBookmarks();
  dispatch(bookmarkDeleted(middleBookmark.eventId));

  dispatch(restoreBookmark(middleBookmark));

  expect(getBookmarks().map(({ note }) => note)).toEqual([
    'third',
    'second',
    'first',
  ]);
});

it('does not restore a bookmark over a note written since its deletion', async () => {
  const { dispatch, getBookmarks, middleBookmark } =
    await startStoreWithThreeBookmarks();
  dispatch(bookmarkDeleted(middleBookmark.eventId));
  dispatch(saveBookmark(middleBookmark.eventSnapshot, 'newer'));

  dispatch(restoreBookmark(middleBookmark));

  expect(getBookmarks().map(({ note }) => note)).toEqual([
    'newer',
    'third',
    'first',
  ]);
});
