import {
  expect,
  test as baseTest,
  type Locator,
  type Page,
} from '@playwright/test';

/** Fails a test whose page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

/** Opens the app without the preview page's frame. */
export const openScenario = async (page: Page, scenario = 'default') => {
  await page.goto(`/dev/app.html?scenario=${scenario}`);
  await page.getByRole('tablist').waitFor();
};

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

export const swipeLeft = async (page: Page, row: Locator) => {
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
