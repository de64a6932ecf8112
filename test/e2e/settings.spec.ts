import { expect, type Page } from '@playwright/test';
import { openScenario, openTab, test } from './preview';

const DARK_TEXT_COLOR = 'rgb(248, 250, 252)';
const LIGHT_TEXT_COLOR = 'rgb(15, 23, 42)';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const getTitle = (page: Page) =>
  page.getByRole('heading', { name: 'Settings' });

const addAndOpenFeed = async (page: Page) => {
  await clickButton(page, /^Sources/);
  await clickButton(page, /^Add a feed/);
  await page.getByRole('textbox').fill(' FieldNotes.example/feed ');
  await page.keyboard.press('Enter');
  await clickButton(page, 'Add feed');
  await clickButton(page, /^Field Notes/);
};

test.beforeEach(async ({ page }) => {
  await openScenario(page);
  await clickButton(page, 'Settings');
});

test('the language survives a reload', async ({ page }) => {
  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await clickButton(page, 'Zurück');
  await expect(page.getByRole('tab', { name: 'Karte' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Karte' })).toBeVisible();
});

test('the appearance follows the system', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(getTitle(page)).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a chosen appearance overrides the system', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await clickButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Light' }).click();

  await expect(getTitle(page)).toHaveCSS('color', LIGHT_TEXT_COLOR);
});

test('a feed is added from the keyboard', async ({ page }) => {
  await addAndOpenFeed(page);

  await expect(page.getByText('https://fieldnotes.example/feed')).toBeVisible();
});

test('a feed is removed', async ({ page }) => {
  await addAndOpenFeed(page);

  await clickButton(page, 'Remove feed');
  await clickButton(page, 'Remove');

  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Field Notes/ })).toBeHidden();
});

test('deleting all data empties the Feed', async ({ page }) => {
  await clickButton(page, /^Delete all my data/);
  await clickButton(page, 'Delete everything');
  await expect(page.getByText('All your data was deleted')).toBeVisible();

  await clickButton(page, 'Back');
  await openTab(page, 'Feed');

  await expect(
    page.getByRole('heading', { name: 'No data yet. Pull to refresh.' }),
  ).toBeVisible();
});
