import { expect, type Locator, type Page } from '@playwright/test';
import { openScenario, openTab, test } from './preview';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const getSudanMarker = (page: Page) =>
  getButton(page, /^Internet outages: Sudan/);

/** Waits until `locator` has stopped moving, and returns its center. */
const getCenter = async (locator: Locator) => {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
};

/** The distance between two markers is proportional to the scale of the map. */
const measureMarkerDistance = async (page: Page) => {
  const sudan = await getCenter(getSudanMarker(page));
  const iraq = await getCenter(getButton(page, /^Internet outages: Iraq/));
  return Math.hypot(sudan.x - iraq.x, sudan.y - iraq.y);
};

const expectScaleChange = async (
  page: Page,
  expectedRatio: number,
  zoomMap: () => Promise<void>,
) => {
  const initialDistance = await measureMarkerDistance(page);
  await zoomMap();
  await expect
    .poll(async () => (await measureMarkerDistance(page)) / initialDistance)
    .toBeCloseTo(expectedRatio, 0);
};

/** Drags from the Sudan marker, and rests before the release so that no fling follows. */
const dragMap = async (page: Page, offsetX: number, offsetY: number) => {
  const { x, y } = await getCenter(getSudanMarker(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 20 });
  await page.waitForTimeout(400);
  await page.mouse.move(x + offsetX, y + offsetY + 1);
  await page.mouse.up();
  // An immediate click at the release point would count as a double tap.
  await page.waitForTimeout(500);
};

const toggleLayer = async (page: Page, name: string) => {
  await getButton(page, /^Layers/).click();
  await page.getByRole('switch', { name }).click();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('switch')).toHaveCount(0);
};

test.beforeEach(async ({ page }) => {
  await openScenario(page);
  await openTab(page, 'Map');
  // Incidents would cover the outage markers by which these tests measure the map.
  await toggleLayer(page, 'Reported incidents');
});

test('a drag from a marker pans the map and selects nothing', async ({
  page,
}) => {
  const start = await getCenter(getSudanMarker(page));

  await dragMap(page, 120, 0);

  expect((await getCenter(getSudanMarker(page))).x - start.x).toBeGreaterThan(
    90,
  );
  await expect(getButton(page, 'View details')).toBeHidden();
});

test('the zoom button doubles the scale', async ({ page }) => {
  await expectScaleChange(page, 2, () => getButton(page, 'Zoom in').click());
});

test('four quick taps on the zoom button zoom four levels', async ({
  page,
}) => {
  await getButton(page, 'Zoom in').click({ clickCount: 4, delay: 30 });

  await expect(page.getByRole('img', { name: 'Scale: 100 km' })).toBeVisible();
});

test('a double tap doubles the scale', async ({ page }) => {
  const { x, y } = await getCenter(getSudanMarker(page));

  await expectScaleChange(page, 2, () =>
    page.mouse.dblclick(x + 30, y - 60, { delay: 30 }),
  );
});

test('a pinch scales the map', async ({ page }) => {
  const { x, y } = await getCenter(getSudanMarker(page));
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number) =>
    [-radius, radius].map((offset, id) => ({
      id,
      x: x + 30 + offset,
      y: y - 60,
    }));

  await expectScaleChange(page, 2, async () => {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouchPoints(70),
    });
    for (let radius = 74; radius <= 160; radius += 4) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(radius),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  });
});

test('a marker opens a card that leads to its details', async ({ page }) => {
  await getSudanMarker(page).click();
  await getButton(page, 'View details').click();

  await expect(
    page.getByRole('heading', { name: 'About this data' }),
  ).toBeVisible();
});

test('the card leaves a marker near the bottom visible', async ({ page }) => {
  await dragMap(page, 0, 190);
  const start = await getCenter(getSudanMarker(page));

  await getSudanMarker(page).click();

  const closeButton = await getCenter(getButton(page, 'Close'));
  expect(start.y).toBeGreaterThan(closeButton.y);
  expect((await getCenter(getSudanMarker(page))).y).toBeLessThan(closeButton.y);
});

test('a tap on a conflict zone opens its card', async ({ page }) => {
  const { x, y } = await getCenter(getSudanMarker(page));

  // North Darfur lies north-west of the marker.
  await page.mouse.click(x - 26, y - 25);

  await expect(
    page.getByRole('heading', { name: 'War in Sudan' }),
  ).toBeVisible();
});

test('a switch in the layer sheet removes its markers', async ({ page }) => {
  await expect(getSudanMarker(page)).toBeVisible();

  await toggleLayer(page, 'Internet outages');

  await expect(getSudanMarker(page)).toBeHidden();
});

test('a tap beside a marker selects it', async ({ page }) => {
  const { x, y } = await getCenter(getSudanMarker(page));

  await page.mouse.click(x, y - 18);

  await expect(
    page.getByRole('heading', { name: /^Sudan: connectivity/ }),
  ).toBeVisible();
});

test('an incident marker leads to its story', async ({ page }) => {
  await toggleLayer(page, 'Reported incidents');

  await getButton(page, /^Reported incidents: group.*El Obeid/).click();
  await getButton(page, /^Shelling kills 34/).click();

  await expect(getButton(page, /^Open source/)).toBeVisible();
});
