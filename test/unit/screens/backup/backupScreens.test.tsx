import { screen } from '@testing-library/react-native';
import { createDamagedStorage } from '../../../../dev/scenarios/createDamagedStorage';
import { bookmarksSlice } from '../../../../src/store/slices/bookmarksSlice';
import { buildBackupText, buildPickedFile } from '../../../backupFixtures';
import { buildBookmark } from '../../../builders';
import {
  createTestDependencies,
  storeSlice,
} from '../../../createTestDependencies';
import { pressButton, pressByRole, renderApp } from '../../../renderApp';

const BOOKMARK = buildBookmark({ note: 'a'.repeat(1500) });

const openSettings = async (overrides = {}) => {
  const dependencies = createTestDependencies(overrides);
  if (!overrides.userStorage) {
    await storeSlice(dependencies.userStorage, bookmarksSlice, {
      items: [BOOKMARK],
    });
  }
  const store = await renderApp(dependencies, {
    routes: [{ name: 'Settings' }],
  });
  return {
    files: dependencies.files,
    getBookmarks: () => store.getState().bookmarks.items,
  };
};

const pickBackup = async (text, overrides) => {
  const app = await openSettings(overrides);
  app.files.pickFile.mockResolvedValue(buildPickedFile(text));
  await pressButton(/^Restore backup/);
  await pressButton('Choose a file');
  return app;
};

it('shares the backup as a dated JSON file', async () => {
  const { files } = await openSettings();

  await pressButton(/^Save a backup/);

  expect(files.shareFile.mock.lastCall[0]).toMatchObject({
    baseName: 'terrabrief-backup-2027-01-08',
    extension: 'json',
    text: expect.stringContaining(BOOKMARK.note),
  });
});

it('removes temporary files at launch', async () => {
  const { files } = await openSettings();

  expect(files.removeTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('changes nothing before the reader confirms', async () => {
  const { getBookmarks } = await pickBackup(
    buildBackupText({ bookmarks: [buildBookmark()] }),
  );

  expect(getBookmarks()).toEqual([BOOKMARK]);
});

it('adds the records that are new', async () => {
  const { getBookmarks } = await pickBackup(
    buildBackupText({ bookmarks: [BOOKMARK, buildBookmark()] }),
  );

  await pressButton('Restore 1 record');

  expect(getBookmarks()).toHaveLength(2);
});

it('lets the reader choose between two long notes', async () => {
  const note = 'b'.repeat(1500);
  const { getBookmarks } = await pickBackup(
    buildBackupText({ bookmarks: [{ ...BOOKMARK, note }] }),
  );

  await pressByRole('radio', /^Replace it/);
  await pressButton('Restore 1 record');

  expect(getBookmarks()).toMatchObject([{ note }]);
});

it('names the cause of a rejection', async () => {
  await pickBackup(buildBackupText().slice(0, -1));

  expect(screen.getByText(/incomplete or damaged/)).toBeVisible();
});

it('shows progress while it checks 2,000 notes', async () => {
  const bookmarks = Array.from({ length: 2000 }, () =>
    buildBookmark({ note: 'n'.repeat(2000) }),
  );

  await pickBackup(buildBackupText({ bookmarks }), {
    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 300)),
  });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 4 });
});

describe('recovery', () => {
  let app;
  beforeEach(async () => {
    app = await openSettings({ userStorage: await createDamagedStorage() });
    await pressButton(/Tap to recover/);
  });

  it('restores the intact records', async () => {
    await pressButton('Restore 4 records');

    expect(app.getBookmarks()).toHaveLength(4);
  });

  it('offers to delete the damaged copy after restoring', async () => {
    await pressButton('Restore 4 records');

    expect(screen.getByText('Delete the damaged copy?')).toBeVisible();
  });

  it('shares the damaged text', async () => {
    await pressButton(/^Save the damaged text/);

    expect(app.files.shareFile.mock.lastCall[0].text).toContain(
      'Ask the regional desk.',
    );
  });

  it('removes the banner when the damaged copy is deleted', async () => {
    await pressButton(/^Delete the damaged copy/);
    await pressButton('Delete');

    expect(screen.queryByText(/Tap to recover/)).toBeNull();
  });
});
