import { buildBackupText } from '../backupFixtures';
import { buildBookmark, buildSavedSearch } from '../builders';
import type { Driver, Flow } from './createDriver';

const screenshotSettings = async (app: Driver) => {
  await app.pressKey('common.settings');
  await app.takeTallScreenshot('settings', 1250);
  for (const [key, name] of [
    ['general.language', 'language'],
    ['general.appearance', 'appearance'],
    ['clearCache.title', 'clear-cache'],
    ['deleteAll.title', 'delete-all'],
  ]) {
    await app.pressKey(`settings.${key}`);
    await app.takeScreenshot(`${name}-dialog`);
    await app.pressKey('common.cancel');
  }
  await app.pressKey('settings.layers.title');
  await app.takeScreenshot('default-layers');
  await app.goBack();
  await app.pressKey('settings.credits.title');
  await app.takeScreenshot('credits');
  await app.pressKey('settings.licenses.title');
  await app.takeScreenshot('licenses');
};

const screenshotRestore = async (app: Driver) => {
  const chooseFile = async (key: string, text: string) => {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressKey(key);
    await (
      await fileChooser
    ).setFiles({
      name: 'terrabrief-backup-2027-01-04.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  };
  const text = buildBackupText({
    bookmarks: [null, ...Array.from({ length: 42 }, () => buildBookmark())],
    savedSearches: [buildSavedSearch(), buildSavedSearch()],
    watchlist: ['SD', 'LB', 'MX'].map(code => ({
      kind: 'country',
      countryCode: code,
      alertLevel: 'off',
      createdAt: 0,
    })),
    customFeeds: [{ url: 'https://notes.example/feed', name: 'Field notes' }],
  });
  await app.pressKey('common.settings');
  await app.pressKey('backup.restore.title');
  await app.takeScreenshot('restore-start');
  await chooseFile('backup.restore.choose', text.slice(0, -1));
  await app.takeScreenshot('restore-rejected');
  await chooseFile('backup.restore.chooseAnother', text);
  await app.takeScreenshot('restore-preview');
};

const screenshotRecovery = async (app: Driver) => {
  await app.pressKey('backup.collections.bookmarks');
  await app.takeScreenshot('recovery');
};

export const SETTINGS_FLOWS: Flow[] = [
  ['settings', screenshotSettings, ['default']],
  ['restore', screenshotRestore, ['default']],
  ['recovery', screenshotRecovery, ['damaged-storage']],
];
