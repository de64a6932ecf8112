import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { bookmarksSlice } from '../../src/store/slices/bookmarksSlice';
import {
  preferencesSlice,
  sourceToggled,
} from '../../src/store/slices/preferencesSlice';
import { selectQuarantinedSliceNames } from '../../src/store/slices/storageSlice';
import { saveBookmark } from '../../src/store/thunks/bookmarkThunks';
import { deleteAllData } from '../../src/store/thunks/deleteData';
import {
  discardQuarantine,
  readQuarantine,
} from '../../src/store/thunks/quarantineThunks';
import { buildBookmark, buildEvent } from '../builders';
import { createTestDependencies, storeSlice } from '../createTestDependencies';
import format1 from '../fixtures/storage/format1.json';
import { startStore } from '../startStore';

const NOTE = 'A "quoted" brace {" and a backslash \\';

const storeBookmarks = async count => {
  const dependencies = createTestDependencies();
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: Array.from({ length: count }, () => buildBookmark({ note: NOTE })),
  });
  return dependencies;
};

const damageLastChunk = (
  { userStorage: { entries } },
  sliceName,
  damageText = text => text.slice(0, -1),
) => {
  const chunkKey = entries.get(sliceName).split('\n').at(-1);
  entries.set(chunkKey, damageText(entries.get(chunkKey)));
};

const readIntactContents = async (dependencies, sliceName) =>
  (await (await startStore(dependencies)).dispatch(readQuarantine(sliceName)))
    .intactContents;

const readNotes = async dependencies =>
  (await startStore(dependencies))
    .getState()
    .bookmarks.items.map(({ note }) => note);

it.each([
  ['its last character', 2000, 2000, text => text.slice(0, -1)],
  ['the end of its last record', 10, 9, text => text.slice(0, -20)],
  ['its first characters', 10, 10, text => text.slice(15)],
  [
    'a quote in its first record',
    10,
    9,
    text => text.replace('"note":"', '"note":'),
  ],
])(
  'finds the intact bookmarks of a value that lacks %s',
  async (_part, storedCount, expectedCount, damageText) => {
    const dependencies = await storeBookmarks(storedCount);
    damageLastChunk(dependencies, 'bookmarks', damageText);

    expect(
      (await readIntactContents(dependencies, 'bookmarks')).records.bookmarks,
    ).toHaveLength(expectedCount);
  },
);

it('finds every bookmark when only the manifest is damaged', async () => {
  const dependencies = await storeBookmarks(3);
  dependencies.userStorage.entries.set('bookmarks', 'bookmarks/1/');

  expect(
    (await readIntactContents(dependencies, 'bookmarks')).records.bookmarks,
  ).toHaveLength(3);
});

it.each([
  ['bookmarks', { records: { bookmarks: [{ eventId: '589lbeif5' }] } }],
  ['savedSearches', { records: { savedSearches: [{ name: 'Quakes' }] } }],
  [
    'preferences',
    {
      settings: { language: 'de' },
      records: { customFeeds: [{ name: 'Field notes' }] },
    },
  ],
])('recovers damaged %s of format 1', async (sliceName, expectedContents) => {
  const dependencies = createTestDependencies({
    userStorage: createMemoryStorage(format1['terrabrief-user']),
  });
  damageLastChunk(dependencies, sliceName);

  expect(await readIntactContents(dependencies, sliceName)).toMatchObject(
    expectedContents,
  );
});

describe('with damaged bookmarks', () => {
  let dependencies;
  let store;
  beforeEach(async () => {
    dependencies = await storeBookmarks(2);
    damageLastChunk(dependencies, 'bookmarks');
    store = await startStore(dependencies);
    store.dispatch(saveBookmark(buildEvent(), 'New note'));
    await store.flushStorage();
  });

  it('stores a new note', async () => {
    expect(await readNotes(dependencies)).toEqual(['New note']);
  });

  it('still offers the recovery after a restart', async () => {
    expect(
      selectQuarantinedSliceNames((await startStore(dependencies)).getState()),
    ).toEqual(['bookmarks']);
  });

  it('discards only the damaged text', async () => {
    await store.dispatch(discardQuarantine('bookmarks'));

    expect([...dependencies.userStorage.entries.keys()].sort()).toEqual([
      'bookmarks',
      'bookmarks/1/0',
    ]);
  });

  it('removes the damaged text with all other data', async () => {
    await store.dispatch(deleteAllData());

    expect(dependencies.userStorage.entries.size).toBe(0);
  });
});

it('retries a read that fails once', async () => {
  const dependencies = await storeBookmarks(1);
  jest
    .spyOn(dependencies.userStorage, 'getMany')
    .mockRejectedValueOnce(new Error('The database is locked'));

  expect(await readNotes(dependencies)).toEqual([NOTE]);
});

it('keeps both a stored note and one that was written while reads failed', async () => {
  const dependencies = await storeBookmarks(1);
  const getMany = jest
    .spyOn(dependencies.userStorage, 'getMany')
    .mockRejectedValue(new Error('The database is locked'));
  const { dispatch, flushStorage } = await startStore(dependencies);
  dispatch(saveBookmark(buildEvent(), 'New note'));
  await flushStorage();
  getMany.mockRestore();

  await flushStorage();

  expect(await readNotes(dependencies)).toEqual([NOTE, 'New note']);
});

it('keeps both the stored settings and those that were changed while reads failed', async () => {
  const dependencies = createTestDependencies();
  await storeSlice(dependencies.userStorage, preferencesSlice, {
    language: 'de',
    disabledSourceIds: ['npr'],
  });
  const getMany = jest
    .spyOn(dependencies.userStorage, 'getMany')
    .mockRejectedValue(new Error('The database is locked'));
  const { dispatch, getState, flushStorage } = await startStore(dependencies);
  dispatch(sourceToggled('dvb'));
  getMany.mockRestore();

  await flushStorage();

  expect(getState().preferences).toMatchObject({
    language: 'de',
    disabledSourceIds: ['npr', 'dvb'],
  });
});
