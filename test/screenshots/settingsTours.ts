import type { Driver } from './createDriver';

export const tourSettings = async (app: Driver) => {
  await app.pressKey('common.settings');
  await app.captureTall('settings', 1250);
  for (const [key, name] of [
    ['general.language', 'language'],
    ['general.appearance', 'appearance'],
    ['clearCache.title', 'clear-cache'],
    ['deleteAll.title', 'delete-all'],
  ]) {
    await app.pressKey(`settings.${key}`);
    await app.capture(`${name}-dialog`);
    await app.pressKey('common.cancel');
  }
  await app.pressKey('settings.layers.title');
  await app.capture('default-layers');
  await app.goBack();
  await app.pressKey('settings.credits.title');
  await app.capture('credits');
  await app.pressKey('settings.licenses.title');
  await app.capture('licenses');
};

export const tourSources = async (app: Driver) => {
  await app.pressKey('overview.sources');
  await app.capture('sources');
  await app.pressLabel(/^GDELT/);
  await app.capture('source-detail');
  await app.goBack();
  await app.pressKey('settings.log.title');
  await app.capture('log');
  await app.goBack();
  await app.pressKey('settings.addFeed.title');
  await app.fillField(
    'settings.addFeed.label',
    'http://fieldnotes.example/feed',
  );
  await app.pressKey('settings.addFeed.submit');
  await app.capture('add-feed');
  await app.fillField(
    'settings.addFeed.label',
    'https://fieldnotes.example/feed',
  );
  await app.pressKey('settings.addFeed.submit');
  await app.pressLabel(/^Field Notes/);
  await app.capture('source-detail-custom');
  await app.pressKey('settings.sourceDetail.remove');
  await app.capture('remove-feed-dialog');
};
