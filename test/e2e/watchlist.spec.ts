import { expect, type Page } from '@playwright/test';
import { openScenario, test } from './preview';

/** Outlasts the interval in which a second tap at one position is ignored. */
const TAP_INTERVAL_MS = 500;

const watchCountries = async (page: Page, names: string[]) => {
  await page.getByRole('button', { name: /^Watch a country or city/ }).click();
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page.waitForTimeout(TAP_INTERVAL_MS);
    await page
      .getByRole('button', { name: `Watch ${name}`, exact: true })
      .click();
  }
  await page.getByRole('button', { name: 'Back', exact: true }).click();
};

test('dragging a row by its handle reorders the watchlist', async ({
  page,
}) => {
  await openScenario(page);
  await watchCountries(page, ['Sudan', 'Peru', 'Nepal']);
  await page.getByRole('button', { name: 'Edit: Watchlist' }).click();
  const handles = page.getByRole('button', { name: /^Move / });
  const { x, y, height } = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height, { steps: 10 });
  await page.mouse.up();

  await expect(handles).toHaveCount(3);
  await expect(handles.last()).toHaveAccessibleName('Move Sudan');
});
