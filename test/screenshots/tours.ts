import type { Driver } from './createDriver';

interface Tour {
  name: string;
  scenario: string;
  run(app: Driver): Promise<void>;
}

const TABS = ['Overview', 'Map', 'Feed', 'Theaters', 'Markets'];

const openBrent = async (app: Driver) => {
  await app.openTab('Markets');
  await app.pressLabel(/^Brent/);
};

const tourOverview = async (app: Driver) => {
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

const tourFeed = async (app: Driver) => {
  await app.openTab('Feed');
  await app.pressKey('feed.savedSearches.title');
  await app.capture('saved-searches-empty');
  await app.goBack();
  await app.pressKey('feed.filters.region');
  await app.capture('region-dialog');
  await app.pressKey('common.cancel');
  await app.fillField('feed.search.placeholder', 'meteorite');
  await app.capture('feed-no-match');
  await app.fillField('feed.search.placeholder', 'earthquake');
  await app.pressKey('feed.savedSearches.save');
  await app.fillField('feed.savedSearches.name', 'Quakes');
  await app.capture('save-search-dialog');
  await app.page.keyboard.press('Enter');
  await app.pressKey('feed.savedSearches.save');
  await app.fillField('feed.savedSearches.name', 'quakes');
  await app.page.keyboard.press('Enter');
  await app.capture('save-search-duplicate');
  await app.pressKey('common.cancel');
  await app.pressKey('feed.savedSearches.title');
  await app.capture('saved-searches');
};

const tourBookmarks = async (app: Driver) => {
  await app.openTab('Feed');
  await app.pressKey('feed.bookmarks.title');
  await app.capture('bookmarks-empty');
  await app.goBack();
  await app.pressLabel(/Odesa/);
  await app.capture('item-detail');
  await app.pressKey('feed.note.add');
  await app.fillField(
    'feed.note.label',
    'Third strike on the port this month. Check wheat on Monday.',
  );
  await app.capture('note-editor');
  await app.goBack();
  await app.capture('discard-note-dialog');
  await app.pressKey('feed.note.keepEditing');
  await app.pressKey('common.save');
  await app.captureTall('item-detail-with-note', 1200);
  await app.goBack();
  await app.pressKey('feed.bookmarks.title');
  await app.capture('bookmarks');
  await app.pressKey('common.delete');
  await app.capture('bookmark-undo');
};

const tourMap = async (app: Driver) => {
  await app.openTab('Map');
  await app.pressKey('map.layers.title');
  for (const layer of ['bases', 'pipelines', 'cyber']) {
    await app.pressKey(`common.layers.${layer}`, 'switch');
  }
  await app.capture('map-layer-sheet');
  await app.pressKey('common.close');
  await app.pressLabel(/M 5\.3/);
  await app.capture('map-marker-card');
  await app.pressKey('common.close');
  await app.pressKey('map.listInView');
  await app.capture('map-feature-list');
  await app.pressKey('common.close');
  await app.pressKey('common.layers.outages');
  await app.pressKey('map.viewDetails');
  await app.capture('feature-detail');
};

const tourMarkets = async (app: Driver) => {
  await openBrent(app);
  await app.capture('instrument-day');
  await app.pressKey('markets.ranges.1W', 'radio');
  await app.captureTall('instrument-week', 1300);
  await app.pressKey('markets.ranges.1M', 'radio');
  await app.capture('instrument-month');
};

const tourSettings = async (app: Driver) => {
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

const tourSources = async (app: Driver) => {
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
};

const tourTileFailure = async (app: Driver) => {
  await app.openTab('Map');
  await app.capture('map-base-loading');
  await app.page.getByText(app.t('map.notices.baseMapUnavailable')).waitFor();
  await app.capture('map-base-unavailable');
};

const createTabTour = (scenario: string): Tour => ({
  name: `tabs: ${scenario}`,
  scenario,
  run: async app => {
    for (const tab of TABS) {
      await app.openTab(tab);
      await app.capture(`${tab.toLowerCase()}-${scenario}`);
    }
  },
});

const createChartTour = (scenario: string): Tour => ({
  name: `chart: ${scenario}`,
  scenario,
  run: async app => {
    await openBrent(app);
    await app.pressKey('markets.ranges.1M', 'radio');
    await app.capture(`instrument-${scenario}`);
  },
});

const tourSample = async (app: Driver) => {
  await openBrent(app);
  await app.capture('instrument-sample');
};

export const TOURS: Tour[] = [
  { name: 'overview', scenario: 'default', run: tourOverview },
  { name: 'feed', scenario: 'default', run: tourFeed },
  { name: 'bookmarks', scenario: 'default', run: tourBookmarks },
  { name: 'map', scenario: 'default', run: tourMap },
  { name: 'markets', scenario: 'default', run: tourMarkets },
  { name: 'settings', scenario: 'default', run: tourSettings },
  { name: 'sources', scenario: 'degraded', run: tourSources },
  { name: 'tile failure', scenario: 'tile-failure', run: tourTileFailure },
  { name: 'sample', scenario: 'failing', run: tourSample },
  ...['stale', 'offline'].map(createChartTour),
  ...[
    'default',
    'first-launch',
    'slow',
    'offline',
    'offline-first-launch',
    'stale',
    'failing',
  ].map(createTabTour),
];
