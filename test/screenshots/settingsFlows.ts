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

const screenshotSources = async (app: Driver) => {
  await app.pressKey('overview.sources');
  await app.takeScreenshot('sources');
  await app.pressLabel(/^GDELT/);
  await app.takeScreenshot('source-detail');
  await app.goBack();
  await app.pressKey('settings.log.title');
  await app.takeScreenshot('log');
  await app.goBack();
  await app.pressKey('settings.addFeed.title');
  await app.fillField(
    'settings.addFeed.label',
    'http://fieldnotes.example/feed',
  );
  await app.pressKey('settings.addFeed.submit');
  await app.takeScreenshot('add-feed');
  await app.fillField(
    'settings.addFeed.label',
    'https://fieldnotes.example/feed',
  );
  await app.pressKey('settings.addFeed.submit');
  await app.pressLabel(/^Field Notes/);
  await app.takeScreenshot('source-detail-custom');
  await app.pressKey('settings.sourceDetail.remove');
  await app.takeScreenshot('remove-feed-dialog');
};

export const SETTINGS_FLOWS: Flow[] = [
  ['settings', screenshotSettings, ['default']],
  ['sources', screenshotSources, ['degraded']],
];
