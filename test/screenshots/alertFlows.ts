import type { Driver, Flow } from './createDriver';

const sendCommand = (app: Driver, command: string) =>
  app.page.evaluate(message => window.postMessage(message), { command });

const switchAlertsOn = async (app: Driver, scenario: string) => {
  await app.pressKey('alerts.title');
  await app.takeScreenshot('alerts-empty');
  await app.pressKey('alerts.status.off', 'switch');
  await app.takeScreenshot('background-offer');
  await app.pressLabel(new RegExp(`^${app.t('alerts.background.always')}$`));
  await app.takeScreenshot(`alerts-on-${scenario}`);
};

const screenshotAlerts = async (app: Driver, scenario: string) => {
  await switchAlertsOn(app, scenario);
  for (let count = 0; count < 3; count++) {
    await sendCommand(app, 'publishSeriousStory');
  }
  await sendCommand(app, 'runBackgroundRefresh');
  await app.page
    .getByText(/fuel depot in Beirut/)
    .last()
    .waitFor();
  await app.takeScreenshot('alerts');
  await app.pressKey('alerts.options.title');
  await app.pressKey('alerts.quietHours.title', 'switch');
  await app.takeTallScreenshot('alert-options', 900);
};

export const ALERT_FLOWS: Flow[] = [
  ['alerts', screenshotAlerts, ['default']],
  ['blocked alerts', switchAlertsOn, ['restricted', 'offline']],
];
