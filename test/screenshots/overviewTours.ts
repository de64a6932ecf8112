import type { Driver } from './createDriver';

export const tourOverview = async (app: Driver) => {
  await app.captureTall('overview-full', 1750);
  await app.pressKey('brief.title');
  await app.captureTall('brief', 1150);
  await app.goBack();
  await app.pressKey('common.theaters.eastern-europe');
  await app.capture('theater-detail');
  await app.captureTall('theater-detail-full', 2500);
  await app.pressKey('theaters.method.title');
  await app.captureTall('scoring-method', 1750);
};

export const tourPins = async (app: Driver) => {
  const pinItem = (nameKey: string) =>
    app.pressLabel(app.t('common.pin', { name: app.t(nameKey) }));

  await app.openTab('Markets');
  await pinItem('markets.instruments.wheat');
  await pinItem('markets.instruments.bitcoin');
  await app.captureTall('markets-full', 3400);
  await app.openTab('Overview');
  await app.captureTall('overview-pinned', 1250);
  await app.openTab('Theaters');
  await pinItem('common.theaters.sudan');
  await app.capture('theaters-pinned');
};

export const tourTabs = async (app: Driver, scenario: string) => {
  for (const tab of ['Overview', 'Map', 'Feed', 'Theaters', 'Markets']) {
    await app.openTab(tab);
    await app.capture(`${tab.toLowerCase()}-${scenario}`);
  }
};

export const tourTheater = async (app: Driver, scenario: string) => {
  await app.pressKey('common.theaters.baltic');
  await app.capture(`theater-detail-${scenario}`);
};

export const tourBrief = async (app: Driver, scenario: string) => {
  await app.pressKey('brief.title');
  await app.capture(`brief-${scenario}`);
};
