import { expect, type Locator } from '@playwright/test';
import { openScenario, openTab, test } from './preview';

/** Adds up the numbers in labels such as "Conflict: 84 points". */
const sumLabeledValues = async (elements: Locator): Promise<number> => {
  let sum = 0;
  for (const element of await elements.all()) {
    const label = await element.getAttribute('aria-label');
    sum += Number(label?.match(/: (\d+)/)?.[1]);
  }
  return sum;
};

test('a slow first launch shows progress, and then a provisional threat level', async ({
  page,
}) => {
  await openScenario(page, 'slow');

  await expect(page.getByText(/^Checking sources/)).toBeVisible();
  await expect(
    page.getByLabel(/^Global threat level: (At least|Too little data)/),
  ).toBeVisible({
    timeout: 20_000,
  });
});

test('the last theater chip scrolls into view and opens its detail', async ({
  page,
}) => {
  await openScenario(page);

  await page.getByTestId('theater-chip').last().click();

  await expect(
    page.getByRole('heading', { name: 'Risk breakdown' }),
  ).toBeVisible();
});

test('the points by day and by category each add up to the risk score', async ({
  page,
}) => {
  await openScenario(page, 'offline');
  await page.getByRole('button', { name: /^Sudan\./ }).click();
  await page.getByText('Points by day').waitFor();

  const score = await sumLabeledValues(page.getByLabel(/^Risk score:/));

  expect(score).toBeGreaterThan(0);
  expect(
    await sumLabeledValues(page.getByLabel(/^\d+ \w+: \d+ points?$/)),
  ).toBe(score);
  expect(
    await sumLabeledValues(page.getByLabel(/points?\. \d+ events?$/)),
  ).toBe(score);
});

test('a pinned theater leads Overview after a reload', async ({ page }) => {
  await openScenario(page);
  await openTab(page, 'Theaters');
  await page.getByRole('button', { name: 'Pin Caribbean' }).click();
  await page.getByText('Caribbean is pinned to the top').waitFor();

  await page.reload();

  await expect(page.getByTestId('theater-chip').first()).toContainText(
    'Caribbean',
  );
});
