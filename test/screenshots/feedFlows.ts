import { swipeLeft } from '../e2e/preview';
import type { Driver, Flow } from './createDriver';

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
  await app.pressLabel(/Odesa/);
  await app.takeScreenshot('item-detail');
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
  ['bookmarks', screenshotBookmarks, ['default']],
];
