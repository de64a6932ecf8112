import type { Driver, Flow } from './createDriver';

const SETTLE_TIME_MS = 1000;

const searchLocations = async (app: Driver, query: string) => {
  await app.fillField('locations.search.label', query);
  await app.page.waitForTimeout(SETTLE_TIME_MS);
};

/** Presses the first Watch button, or the last, which is that of an open sheet. */
const pressWatch = async (app: Driver, position: 'first' | 'last') => {
  const name = new RegExp(
    `^${app.t('watchlist.named.watch', { name: '.+' })}$`,
  );
  await app.page.getByRole('button', { name })[position]().click();
  await app.page.waitForTimeout(SETTLE_TIME_MS);
};

const screenshotWatchlist = async (app: Driver, scenario: string) => {
  await app.pressKey('watchlist.invitation.title');
  await app.takeScreenshot(`watchlist-add-${scenario}`);
  for (const query of ['Sudan', 'Mexico', 'Bhutan', 'nig']) {
    await searchLocations(app, query);
    await pressWatch(app, 'first');
  }
  await app.takeScreenshot(`watchlist-search-${scenario}`);
  await searchLocations(app, 'Beirut');
  await pressWatch(app, 'first');
  await app.takeScreenshot(`watchlist-options-${scenario}`);
  await pressWatch(app, 'last');
  await app.goBack();
  await app.takeTallScreenshot(`watchlist-overview-${scenario}`, 1500);
  await app.pressKey('watchlist.edit');
  await app.takeScreenshot(`watchlist-editor-${scenario}`);
};

const screenshotCountries = async (app: Driver, scenario: string) => {
  await app.openTab('Theaters');
  await app.page.getByRole('radio').last().click();
  await app.takeScreenshot(`countries-${scenario}`);
  for (const [name, height] of [
    ['Sudan', 2600],
    ['Beirut', 2400],
    ['Bhutan', 1300],
  ] as const) {
    await searchLocations(app, name);
    await app.pressLabel(new RegExp(`^${name}`));
    await app.takeTallScreenshot(
      `location-${name.toLowerCase()}-${scenario}`,
      height,
    );
    await app.goBack();
  }
  await searchLocations(app, 'Qwxzy');
  await app.takeScreenshot('countries-no-match');
};

export const LOCATION_FLOWS: Flow[] = [
  ['the watchlist', screenshotWatchlist, ['default', 'offline-first-launch']],
  ['countries', screenshotCountries, ['default', 'offline', 'failing']],
];
