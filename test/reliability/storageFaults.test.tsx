import { screen } from '@testing-library/react-native';
import { writeChunkedValues } from '../../src/store/persistence/chunkedStorage';
import { bookmarksSlice } from '../../src/store/slices/bookmarksSlice';
import { TICK_INTERVAL_MS } from '../../src/store/thunks/startScheduler';
import { MINUTE_MS } from '../../src/utils/time';
import { buildBookmark, buildEvent } from '../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../createTestDependencies';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

const NOTE = 'Call the harbour office on Monday.';

/** Storage that holds one bookmark with a note, and one event that is not bookmarked. */
const createUsedDependencies = async () => {
  const dependencies = createTestDependencies();
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: [buildBookmark({ note: NOTE })],
  });
  await storeEvents(dependencies, {
    items: [buildEvent({ title: 'Second report' })],
  });
  return dependencies;
};

const addSecondBookmark = async () => {
  await openTab('Feed');
  await pressButton(/Second report/);
  await pressButton('Bookmark');
};

const openBookmarksAfterRestart = async dependencies => {
  await restartApp(dependencies);
  await openTab('Feed');
  await pressButton('Bookmarks');
};

it('waits for a slow read instead of overwriting the stored value', async () => {
  const dependencies = await createUsedDependencies();
  const getMany = keys =>
    new Promise(resolve =>
      setTimeout(
        () => resolve(dependencies.userStorage.getMany(keys)),
        MINUTE_MS,
      ),
    );
  await renderApp({
    ...dependencies,
    userStorage: { ...dependencies.userStorage, getMany },
  });
  await advanceTime(3 * MINUTE_MS);
  await addSecondBookmark();

  await openBookmarksAfterRestart(dependencies);

  expect(screen.getByText('2 bookmarks')).toBeVisible();
});

it('opens the stored note again after a launch whose read failed', async () => {
  const dependencies = await createUsedDependencies();
  const getMany = jest
    .spyOn(dependencies.userStorage, 'getMany')
    .mockRejectedValue(new Error('Database is locked'));
  await renderApp(dependencies);
  await addSecondBookmark();
  getMany.mockRestore();

  await openBookmarksAfterRestart(dependencies);

  expect(screen.getByText(NOTE)).toBeVisible();
});

describe.each([
  [
    'is truncated JSON',
    '{"version":1,"state":{"items":[{"note":"Call',
    /couldn’t be read/,
  ],
  [
    'has other fields',
    '{"version":1,"state":{"items":null}}',
    /couldn’t be read/,
  ],
  [
    'comes from a newer version',
    '{"version":99,"state":{"folders":[]}}',
    /saved by a newer version/,
  ],
])(
  'when the stored bookmark value %s',
  (_fault, storedValue, expectedMessage) => {
    const launchOverValue = async () => {
      const dependencies = await createUsedDependencies();
      await writeChunkedValues(dependencies.userStorage, {
        bookmarks: storedValue,
      });
      await renderApp(dependencies);
      return dependencies;
    };

    it('shows a storage banner', async () => {
      await launchOverValue();

      expect(screen.getByText(expectedMessage)).toBeVisible();
    });

    it('does not overwrite it', async () => {
      const { userStorage } = await launchOverValue();

      await addSecondBookmark();

      expect([...userStorage.entries.values()]).toContain(storedValue);
    });
  },
);

it('shows no data, not a low threat level, when the event cache is corrupt', async () => {
  const dependencies = await createUsedDependencies();
  await writeChunkedValues(dependencies.cacheStorage, {
    events: '{"version":1,"sta',
  });

  await renderApp(dependencies);

  expect(screen.getByText('No data yet. Pull to refresh.')).toBeVisible();
});

describe('when the disk is full', () => {
  const bookmarkOnFullDisk = async () => {
    const dependencies = await createUsedDependencies();
    await renderApp(dependencies);
    const setMany = jest
      .spyOn(dependencies.userStorage, 'setMany')
      .mockRejectedValue(new Error('Disk is full'));
    await addSecondBookmark();
    return { dependencies, freeDiskSpace: () => setMany.mockRestore() };
  };

  it('reports the failure until a retry succeeds', async () => {
    const { freeDiskSpace } = await bookmarkOnFullDisk();
    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();

    freeDiskSpace();
    await advanceTime(TICK_INTERVAL_MS);

    expect(screen.queryByText(/couldn’t be saved/)).toBeNull();
  });

  it('stores the change once there is space', async () => {
    const { dependencies, freeDiskSpace } = await bookmarkOnFullDisk();
    freeDiskSpace();

    await openBookmarksAfterRestart(dependencies);

    expect(screen.getByText('2 bookmarks')).toBeVisible();
  });
});

it('keeps the previous value when a write is cut off half way', async () => {
  const dependencies = await createUsedDependencies();
  const setMany = async entries => {
    for (const [key, value] of Object.entries(entries)) {
      dependencies.userStorage.entries.set(
        key,
        value.slice(0, value.length / 2),
      );
    }
    throw new Error('Process was killed');
  };
  await renderApp({
    ...dependencies,
    userStorage: { ...dependencies.userStorage, setMany },
  });
  await addSecondBookmark();

  await openBookmarksAfterRestart(dependencies);

  expect(screen.getByText(NOTE)).toBeVisible();
});
