import { swipeLeft } from '../e2e/preview';
import type { Driver } from './createDriver';

export const tourFeed = async (app: Driver) => {
  await app.openTab('Feed');
  await app.pressKey('feed.savedSearches.title');
  await app.capture('saved-searches-empty');
  await app.goBack();
  await app.pressKey('feed.filters.region');
  await app.capture('region-dialog');
  await app.pressKey('common.cancel');
  await app.pressKey('feed.filters.window');
  await app.capture('window-dialog');
  await app.pressKey('common.cancel');
  await app.fillField('feed.search.label', 'meteorite');
  await app.capture('feed-no-match');
  await app.fillField('feed.search.label', 'earthquake');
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
  await swipeLeft(app.page, app.page.getByRole('button', { name: /^Quakes/ }));
  await app.capture('saved-searches-swiped');
  await app.pressKey('feed.savedSearches.startEditing');
  await app.capture('saved-searches-editing');
  await app.pressLabel(
    app.t('feed.savedSearches.renameNamed', { name: 'Quakes' }),
  );
  await app.capture('rename-search-dialog');
};

export const tourBookmarks = async (app: Driver) => {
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
  await app.pressKey('common.discardChanges.cancel');
  await app.pressKey('common.save');
  await app.captureTall('item-detail-with-note', 1200);
  await app.goBack();
  await app.pressKey('feed.bookmarks.title');
  await app.capture('bookmarks');
  await app.pressKey('common.delete');
  await app.capture('bookmark-undo');
};
