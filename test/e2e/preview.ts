import { expect, test as baseTest, type Page } from '@playwright/test';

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
