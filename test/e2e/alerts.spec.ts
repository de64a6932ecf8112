import { expect } from '@playwright/test';
import { test } from './preview';

test('the notification of a background refresh opens its item', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/dev/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Alerts' }).click();
  await phone.getByRole('switch').click();
  await phone.getByRole('button', { name: 'Always', exact: true }).click();
  await page.getByRole('button', { name: 'Deliver a serious story' }).click();
  await page.getByRole('button', { name: 'Run a background refresh' }).click();

  await page.getByRole('button', { name: /fuel depot in Beirut/ }).click();

  await expect(
    phone.getByRole('heading', { name: /fuel depot in Beirut/ }),
  ).toBeVisible();
});
