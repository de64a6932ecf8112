import { expect, type Locator, type Page } from '@playwright/test';
import { openScenario, openTab, test } from './preview';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const submitText = async (page: Page, text: string) => {
  await page.getByRole('textbox').fill(text);
  await getButton(page, 'Save').click();
};

const swipeLeft = async (page: Page, row: Locator) => {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('The row has no bounding box');
  }
  const centerY = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 20, centerY);
  await page.mouse.down();
  await page.mouse.move(box.x + 20, centerY, { steps: 10 });
  await page.mouse.up();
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
