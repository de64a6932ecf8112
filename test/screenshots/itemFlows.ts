import type { Driver, Flow } from './createDriver';

/** The search that finds each item, and a pattern of its row in any language. */
const ITEMS = {
  'item-story': ['Odesa port', /Odesa port/],
  'item-one-source': ['Druzhkivka', /bombs kill/],
  'item-earthquake': ['earthquake', /6[.,]4/],
} as const;

const screenshotItems = async (app: Driver) => {
  await app.openTab('Feed');
  for (const [name, [query, rowPattern]] of Object.entries(ITEMS)) {
    await app.fillField('feed.search.label', query);
    await app.pressLabel(rowPattern);
    await app.takeTallScreenshot(name, 1400);
    await app.goBack();
  }
};

export const ITEM_FLOWS: Flow[] = [
  ['item detail', screenshotItems, ['default']],
];
