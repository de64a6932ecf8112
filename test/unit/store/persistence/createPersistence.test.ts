import { saveBookmark } from '../../../../src/store/thunks/bookmarkThunks';
import { deleteAllData } from '../../../../src/store/thunks/deleteData';
import { MINUTE_MS, SECOND_MS } from '../../../../src/utils/time';
import { buildEvent } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const readStoredBookmarks = async dependencies =>
  (await startStore(dependencies)).getState().bookmarks.items;

it('stores a note within 50 ms, without a flush', async () => {
  const dependencies = createTestDependencies();
  const { dispatch } = await startStore(dependencies);

  dispatch(saveBookmark(buildEvent(), 'Ask about wheat'));
  await jest.advanceTimersByTimeAsync(50);

  expect(await readStoredBookmarks(dependencies)).toHaveLength(1);
});

describe('while the write of a note is in progress', () => {
  const dispatchDuringWrite = async thunk => {
    const dependencies = createTestDependencies();
    const { setMany } = dependencies.userStorage;
    jest
      .spyOn(dependencies.userStorage, 'setMany')
      .mockImplementation(async entries => {
        await new Promise(resolve => setTimeout(resolve, SECOND_MS));
        await setMany(entries);
      });
    const { dispatch } = await startStore(dependencies);
    dispatch(saveBookmark(buildEvent(), 'Ask about wheat'));
    await jest.advanceTimersByTimeAsync(SECOND_MS / 2);
    dispatch(thunk);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return dependencies;
  };

  it('stores a second note too', async () => {
    const dependencies = await dispatchDuringWrite(
      saveBookmark(buildEvent(), 'Ask about corn'),
    );

    expect(await readStoredBookmarks(dependencies)).toHaveLength(2);
  });

  it('leaves nothing after a deletion of all data', async () => {
    const { userStorage } = await dispatchDuringWrite(deleteAllData());

    expect(userStorage.entries.size).toBe(0);
  });
});
