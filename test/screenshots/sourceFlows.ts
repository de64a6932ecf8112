import type { Driver, Flow } from './createDriver';

const openSources = async (app: Driver) => {
  await app.pressKey('common.settings');
  await app.pressKey('settings.sources.title');
};

const screenshotSources = async (app: Driver, scenario: string) => {
  await openSources(app);
  await app.takeTallScreenshot(`sources-${scenario}`, 1300);
  await app.pressLabel(/^DW/);
  await app.takeTallScreenshot(`source-detail-${scenario}`, 1200);
  await app.goBack();
  await app.pressKey('settings.log.title');
  await app.takeScreenshot(`log-${scenario}`);
};

const screenshotLocalFeeds = async (app: Driver) => {
  await openSources(app);
  await app.pressLabel(app.t('settings.sources.local.expand', { total: 18 }));
  await app.pressLabel(/^Premium Times/, 'switch');
  await app.takeTallScreenshot('local-feeds', 1300);
  await app.pressLabel(
    app.t('settings.sources.local.details', { name: 'Premium Times' }),
  );
  await app.takeTallScreenshot('source-detail-local', 1200);
};

const screenshotAddFeed = async (app: Driver) => {
  const checkAddress = async (address: string) => {
    await app.fillField('settings.addFeed.label', address);
    await app.pressKey('settings.addFeed.submit');
  };
  await openSources(app);
  await app.pressKey('settings.addFeed.title');
  await checkAddress('http://fieldnotes.example');
  await app.takeScreenshot('add-feed-error');
  await checkAddress('fieldnotes.example');
  await app.takeTallScreenshot('add-feed-preview', 1100);
  await app.pressLabel(/^Notes de terrain/);
  await app.takeScreenshot('add-feed-other-language');
  await app.pressKey('settings.addFeed.confirm');
  await app.pressLabel(/^Notes de terrain/);
  await app.takeScreenshot('source-detail-custom');
  await app.pressKey('settings.sourceDetail.remove');
  await app.takeScreenshot('remove-feed-dialog');
};

export const SOURCE_FLOWS: Flow[] = [
  ['source list', screenshotSources, ['degraded', 'failing', 'offline']],
  ['local feeds', screenshotLocalFeeds, ['default']],
  ['add a feed', screenshotAddFeed, ['default']],
];
