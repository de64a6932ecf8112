import type { Driver } from './createDriver';

const openBrent = async (app: Driver) => {
  await app.openTab('Markets');
  await app.pressLabel(/^Brent/);
};

export const tourMarkets = async (app: Driver) => {
  await openBrent(app);
  await app.capture('instrument-day');
  await app.page.getByRole('slider').hover();
  await app.page.mouse.down();
  await app.capture('instrument-scrub');
  await app.page.mouse.up();
  await app.pressKey('markets.ranges.1W', 'radio');
  await app.captureTall('instrument-week', 1300);
  await app.pressKey('markets.ranges.1M', 'radio');
  await app.capture('instrument-month');
};

export const tourMonthChart = async (app: Driver, scenario: string) => {
  await openBrent(app);
  await app.pressKey('markets.ranges.1M', 'radio');
  await app.capture(`instrument-${scenario}`);
};

export const tourMissingQuote = async (app: Driver, scenario: string) => {
  await openBrent(app);
  await app.capture(`instrument-${scenario}`);
};
