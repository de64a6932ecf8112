import { expect } from '@playwright/test';
import { swipeLeft } from '../e2e/preview';
import type { Driver, Flow } from './createDriver';

const screenshotFolds = async (app: Driver) => {
  await app.openTab('Feed');
  await app.takeTallScreenshot('feed-folded', 3000);
  const collapsedRow = app.page
    .getByRole('button', { expanded: false })
    .first();
  await app.page.getByTestId('feed-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 300);
    await collapsedRow.click({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await app.page.mouse.wheel(0, 200);
  await app.takeScreenshot('feed-expanded');
};

const screenshotSearch = async (app: Driver) => {
  await app.openTab('Feed');
  await app.page.getByRole('searchbox').click();
  await app.takeScreenshot('search-hint');
  await app.fillField('feed.search.label', 'sud');
  await app.takeScreenshot('search-suggestions');
  await app.pressLabel(app.t('feed.search.suggestion', { name: 'Sudan' }));
  await app.takeScreenshot('search-country');
  await app.fillField('feed.search.label', 'Andorra');
  await app.takeScreenshot('search-country-no-match');
  await app.pressKey('feed.search.clear');
  await app.pressKey('feed.filters.region');
  await app.fillField('feed.filters.findCountry', 'central african');
  await app.takeScreenshot('region-dialog-countries');
  await app.page.getByRole('radio').first().click();
  await app.takeScreenshot('feed-country-filter');
};

const screenshotFeed = async (app: Driver) => {
  await app.openTab('Feed');
  await app.pressKey('feed.savedSearches.title');
  await app.takeScreenshot('saved-searches-empty');
  await app.goBack();
  await app.pressKey('feed.filters.region');
  await app.takeScreenshot('region-dialog');
  await app.pressKey('common.cancel');
  await app.pressKey('feed.filters.window');
  await app.takeScreenshot('window-dialog');
  await app.pressKey('common.cancel');
  await app.fillField('feed.search.label', 'meteorite');
  await app.takeScreenshot('feed-no-match');
  await app.fillField('feed.search.label', 'earthquake');
  await app.pressKey('feed.savedSearches.save');
  await app.fillField('feed.savedSearches.name', 'Quakes');
  await app.takeScreenshot('save-search-dialog');
  await app.page.keyboard.press('Enter');
  await app.pressKey('feed.savedSearches.save');
  await app.fillField('feed.savedSearches.name', 'quakes');
  await app.page.keyboard.press('Enter');
  await app.takeScreenshot('save-search-duplicate');
  await app.pressKey('common.cancel');
  await app.pressKey('feed.savedSearches.title');
  await app.takeScreenshot('saved-searches');
  await swipeLeft(app.page, app.page.getByRole('button', { name: /^Quakes/ }));
  await app.takeScreenshot('saved-searches-swiped');
  await app.pressKey('feed.savedSearches.startEditing');
  await app.takeScreenshot('saved-searches-editing');
  await app.pressLabel(
    app.t('feed.savedSearches.renameNamed', { name: 'Quakes' }),
  );
  await app.takeScreenshot('rename-search-dialog');
};

const screenshotBookmarks = async (app: Driver) => {
  await app.openTab('Feed');
  await app.pressKey('feed.bookmarks.title');
  await app.takeScreenshot('bookmarks-empty');
  await app.goBack();
  await app.fillField('feed.search.label', 'Odesa port');
  await app.pressLabel(/Odesa port/);
  await app.pressKey('feed.note.add');
  await app.fillField(
    'feed.note.label',
    'Third strike on the port this month. Check wheat on Monday.',
  );
  await app.takeScreenshot('note-editor');
  await app.goBack();
  await app.takeScreenshot('discard-note-dialog');
  await app.pressKey('common.discardChanges.cancel');
  await app.pressKey('common.save');
  await app.takeTallScreenshot('item-detail-with-note', 1200);
  await app.goBack();
  await app.pressKey('feed.bookmarks.title');
  await app.takeScreenshot('bookmarks');
  await app.pressKey('common.delete');
  await app.takeScreenshot('bookmark-undo');
};

export const FEED_FLOWS: Flow[] = [
  ['feed', screenshotFeed, ['default']],
  ['feed folds', screenshotFolds, ['default']],
  ['feed search', screenshotSearch, ['default']],
  ['bookmarks', screenshotBookmarks, ['default']],
];
