import { expect, type Locator, type Page } from '@playwright/test';
import { openScenario, openTab, test } from './preview';

const getBox = async (locator: Locator) => {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
};

/** Presses the middle of the chart, and returns a function that drags by an offset from there. */
const pressChart = async (page: Page) => {
  const { x, y, width, height } = await getBox(page.getByRole('slider'));
  const dragBy = (offsetX: number, offsetY: number) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
      steps: 4,
    });
  await dragBy(0, 0);
  await page.mouse.down();
  return dragBy;
};

test.beforeEach(async ({ page }) => {
  await openScenario(page);
  await openTab(page, 'Markets');
  await page
    .getByRole('button', { name: /^Brent oil\. \$/ })
    .first()
    .click();
});

test('a drag onto the price axis selects the current price', async ({
  page,
}) => {
  const tooltip = page.getByTestId('chart-tooltip');
  const dragBy = await pressChart(page);

  await dragBy(-100, 0);
  await expect(tooltip).not.toContainText('$84.12');

  await dragBy(150, 0);
  await expect(tooltip).toContainText('$84.12');
});

test('the tooltip stays inside the chart at its left edge', async ({
  page,
}) => {
  const chartBox = await getBox(page.getByRole('slider'));
  const dragBy = await pressChart(page);

  await dragBy(-180, 0);

  await expect
    .poll(async () => (await getBox(page.getByTestId('chart-tooltip'))).x)
    .toBe(chartBox.x);
});

test('a hold shows the tooltip until its release', async ({ page }) => {
  await pressChart(page);
  await expect(page.getByTestId('chart-tooltip')).toBeVisible();

  await page.mouse.up();
  await expect(page.getByTestId('chart-tooltip')).toBeHidden();
});

test('a vertical drag does not scrub', async ({ page }) => {
  // With the clock paused, a slow machine cannot turn the press into a hold.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  const dragBy = await pressChart(page);

  await dragBy(0, 80);
  await dragBy(60, 80);
  await page.clock.runFor(1000);

  await expect(page.getByTestId('chart-tooltip')).toBeHidden();
});
