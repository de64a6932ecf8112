import { expect, type Page } from '@playwright/test';
import { openScenario, openTab, test } from './preview';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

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

test('the appearance follows the system until one is chosen', async ({
  page,
}) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(248, 250, 252)');

  await clickButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Light' }).click();

  await expect(title).toHaveCSS('color', 'rgb(15, 23, 42)');
});

test('a feed is added from the keyboard and then removed', async ({ page }) => {
  await clickButton(page, /^Sources/);
  await clickButton(page, /^Add a feed/);
  await page.getByLabel('Feed address').fill(' FieldNotes.example/feed ');
  await page.keyboard.press('Enter');

  await clickButton(page, /^Field Notes/);
  await expect(page.getByText('https://fieldnotes.example/feed')).toBeVisible();
  await clickButton(page, 'Remove feed');
  await clickButton(page, 'Remove');

  await expect(page.getByText('Any RSS or Atom feed')).toBeVisible();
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
