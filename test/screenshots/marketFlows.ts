import type { Driver, Flow } from './createDriver';

const openBrent = async (app: Driver) => {
  await app.openTab('Markets');
  await app.pressLabel(/^Brent/);
};

const screenshotMarkets = async (app: Driver) => {
  await openBrent(app);
  await app.takeScreenshot('instrument-day');
  await app.page.getByRole('slider').hover();
  await app.page.mouse.down();
  await app.takeScreenshot('instrument-scrub');
  await app.page.mouse.up();
  await app.pressKey('markets.ranges.1W', 'radio');
  await app.takeTallScreenshot('instrument-week', 1300);
  await app.pressKey('markets.ranges.1M', 'radio');
  await app.takeScreenshot('instrument-month');
};

const screenshotMonthChart = async (app: Driver, scenario: string) => {
  await openBrent(app);
  await app.pressKey('markets.ranges.1M', 'radio');
  await app.takeScreenshot(`instrument-${scenario}`);
};

const screenshotMissingQuote = async (app: Driver, scenario: string) => {
  await openBrent(app);
  await app.takeScreenshot(`instrument-${scenario}`);
};

const screenshotShipping = async (app: Driver, scenario: string) => {
  await app.openTab('Markets');
  await app.takeTallScreenshot(`markets-list-${scenario}`, 2000);
  await app.pressKey('shipping.names.chokepoint6');
  await app.takeTallScreenshot(`chokepoint-${scenario}`, 1500);
};

const screenshotMissingShipping = async (app: Driver, scenario: string) => {
  await app.openTab('Markets');
  await app.takeScreenshot(`markets-list-${scenario}`);
};

export const MARKET_FLOWS: Flow[] = [
  ['shipping', screenshotShipping, ['default', 'degraded', 'offline']],
  ['missing shipping', screenshotMissingShipping, ['slow', 'failing']],
  ['markets', screenshotMarkets, ['default']],
  ['month chart', screenshotMonthChart, ['stale', 'offline']],
  ['missing quote', screenshotMissingQuote, ['slow', 'failing']],
];
