import { pick } from '@react-native-documents/picker';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { files } from '../../../src/services/files';
import { links } from '../../../src/services/links';
import { bookmarksSlice } from '../../../src/store/slices/bookmarksSlice';
import { deleteAllData } from '../../../src/store/thunks/deleteData';
import { buildBookmark } from '../../builders';
import {
  createTestDependencies,
  storeSlice,
} from '../../createTestDependencies';
import { pressButton, renderScreen, typeText } from '../../renderApp';
import { startStore } from '../../startStore';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const BOOKMARK = buildBookmark({ note: 'Kyïv 🌋' });

const DIRECTORY = Platform.select({
  ios: '/app/tmp',
  android: '/app/cache/Download',
});

let dependencies;

beforeEach(async () => {
  Object.assign(Dirs, {
    DocumentDir: '/app/Documents',
    CacheDir: '/app/cache',
  });
  FileSystem.filesystem = new Map([[DIRECTORY, '']]);
  dependencies = createTestDependencies({ files, links });
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: [BOOKMARK],
  });
});

it('shares the export as a file that holds the notes', async () => {
  await renderScreen(dependencies, 'Bookmarks');

  await pressButton('Export bookmarks');

  const path = Share.open.mock.lastCall[0].url.replace('file://', '');
  expect(FileSystem.filesystem.get(path)).toContain(BOOKMARK.note);
});

it('removes the exports, and no other file, when all data is deleted', async () => {
  const fileNames = ['terrabrief-bookmarks-2027-01-08.txt', 'other.tmp'];
  fileNames.forEach(fileName =>
    FileSystem.filesystem.set(`${DIRECTORY}/${fileName}`, ''),
  );
  FileSystem.ls.mockResolvedValueOnce(fileNames);

  await (await startStore(dependencies)).dispatch(deleteAllData());

  expect([...FileSystem.filesystem.keys()]).toEqual([
    DIRECTORY,
    `${DIRECTORY}/other.tmp`,
  ]);
});

it('reads the bytes of a picked file', async () => {
  FileSystem.filesystem.set(
    'content://downloads/1',
    Buffer.from([239, 187, 191]).toString('base64'),
  );
  pick.mockResolvedValue([
    { uri: 'content://downloads/1', name: 'copy', size: 3 },
  ]);

  expect([...(await (await files.pickFile()).readBytes())]).toEqual([
    239, 187, 191,
  ]);
});

it('resolves to null when the picker is canceled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickFile()).toBeNull();
});

it('opens the source in the system browser', async () => {
  await renderScreen(dependencies, 'ItemDetail', { eventId: BOOKMARK.eventId });
  Linking.openURL.mockResolvedValue(undefined);

  await pressButton('Open source');

  expect(Linking.openURL).toHaveBeenCalledWith(BOOKMARK.eventSnapshot.url);
});

it('asks before the hardware back button discards a note', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(dependencies, 'Bookmarks');
  await pressButton(/^Edit note/);
  await typeText('Your note', 'Call Ana');

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it.each([
  ['Brief', 'light'],
  ['Settings', 'dark'],
])('gives the screen %s a %s status bar', async (name, statusBarStyle) => {
  await renderScreen(dependencies, name);

  expect(screen.UNSAFE_queryAllByProps({ statusBarStyle })).not.toEqual([]);
});
