import { expect, type Page } from '@playwright/test';
import { openScenario, openTab, swipeLeft, test } from './preview';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const submitText = async (page: Page, text: string) => {
  await page.getByRole('textbox').fill(text);
  await getButton(page, 'Save').click();
};

const reloadFeed = async (page: Page) => {
  await page.reload();
  await openTab(page, 'Feed');
};

test.beforeEach(async ({ page }) => {
  await openScenario(page);
  await openTab(page, 'Feed');
});

test('a note survives a reload', async ({ page }) => {
  await page.getByTestId('feed-list').getByTestId('event-row').first().click();
  await getButton(page, /Add note/).click();
  await submitText(page, 'Check wheat on Monday.');
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();

  await reloadFeed(page);
  await getButton(page, 'Bookmarks').click();

  await expect(page.getByText('Check wheat on Monday.')).toBeVisible();
});

test('scrolling loads every page', async ({ page }) => {
  await page.getByTestId('feed-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(/\d{3} items in total/)).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
});

test.describe('a saved search', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole('searchbox').fill('earthquake');
    await getButton(page, 'Save search').click();
    await submitText(page, 'Quakes');
    await getButton(page, 'Saved searches').click();
  });

  test('can be applied after a reload', async ({ page }) => {
    await reloadFeed(page);
    await getButton(page, 'Saved searches').click();

    await getButton(page, /^Quakes/).click();

    await expect(page.getByRole('searchbox')).toHaveValue('earthquake');
  });

  test('is renamed with a swipe', async ({ page }) => {
    await swipeLeft(page, getButton(page, /^Quakes/));
    await getButton(page, 'Rename').click();
    await submitText(page, 'Tremors');

    await expect(getButton(page, /^Tremors/)).toBeVisible();
  });

  test('is deleted with a swipe', async ({ page }) => {
    await swipeLeft(page, getButton(page, /^Quakes/));
    await getButton(page, 'Delete').click();

    await expect(page.getByText('No saved searches yet')).toBeVisible();
  });
});
