import type { Driver, Flow } from './createDriver';

const screenshotOverview = async (app: Driver) => {
  await app.takeTallScreenshot('overview-full', 1750);
  await app.pressKey('brief.title');
  await app.takeTallScreenshot('brief', 1500);
  await app.pressKey('common.share');
  await app.takeTallScreenshot('brief-share', 1500);
  await app.goBack();
  await app.goBack();
  await app.pressKey('common.theaters.eastern-europe');
  await app.takeScreenshot('theater-detail');
  await app.takeTallScreenshot('theater-detail-full', 2900);
  await app.pressKey('theaters.method.title');
  await app.takeTallScreenshot('scoring-method', 2100);
};

const screenshotPins = async (app: Driver) => {
  const pinItem = (nameKey: string) =>
    app.pressLabel(app.t('common.pin', { name: app.t(nameKey) }));

  await app.openTab('Markets');
  await pinItem('markets.instruments.wheat');
  await pinItem('markets.instruments.bitcoin');
  await app.takeTallScreenshot('markets-full', 3400);
  await app.openTab('Overview');
  await app.takeTallScreenshot('overview-pinned', 1900);
  await app.openTab('Theaters');
  await pinItem('common.theaters.sudan');
  await app.takeScreenshot('theaters-pinned');
};

const screenshotTabs = async (app: Driver, scenario: string) => {
  for (const tab of ['Overview', 'Map', 'Feed', 'Theaters', 'Markets']) {
    await app.openTab(tab);
    await app.takeScreenshot(`${tab.toLowerCase()}-${scenario}`);
  }
};

const screenshotTheater = async (app: Driver, scenario: string) => {
  await app.pressKey('common.theaters.baltic');
  await app.takeScreenshot(`theater-detail-${scenario}`);
};

const screenshotBrief = async (app: Driver, scenario: string) => {
  await app.pressKey('brief.title');
  await app.takeScreenshot(`brief-${scenario}`);
};

export const OVERVIEW_FLOWS: Flow[] = [
  ['overview', screenshotOverview, ['default']],
  ['pins', screenshotPins, ['default']],
  ['brief', screenshotBrief, ['first-launch', 'stale', 'offline']],
  ['theater', screenshotTheater, ['first-launch', 'stale', 'failing']],
  ['tabs with a device fault', screenshotTabs, ['disk-full', 'crash']],
  ['tabs with a cache', screenshotTabs, ['default', 'stale', 'offline']],
  [
    'tabs without a cache',
    screenshotTabs,
    ['first-launch', 'slow', 'offline-first-launch', 'failing'],
  ],
];
