import { openScenario, test } from '../e2e/preview';
import { ALERT_FLOWS } from './alertFlows';
import { createDriver } from './createDriver';
import { FEED_FLOWS } from './feedFlows';
import { ITEM_FLOWS } from './itemFlows';
import { LOCATION_FLOWS } from './locationFlows';
import { MAP_FLOWS } from './mapFlows';
import { MARKET_FLOWS } from './marketFlows';
import { OVERVIEW_FLOWS } from './overviewFlows';
import { SETTINGS_FLOWS } from './settingsFlows';
import { SOURCE_FLOWS } from './sourceFlows';

const FLOWS = [
  ...ALERT_FLOWS,
  ...FEED_FLOWS,
  ...ITEM_FLOWS,
  ...LOCATION_FLOWS,
  ...MAP_FLOWS,
  ...MARKET_FLOWS,
  ...OVERVIEW_FLOWS,
  ...SETTINGS_FLOWS,
  ...SOURCE_FLOWS,
];

const VARIANTS = {
  light: { locale: 'en', colorScheme: 'light' },
  dark: { locale: 'en', colorScheme: 'dark' },
  'german-320': {
    locale: 'de',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
  },
} as const;

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...options, deviceScaleFactor: 2, actionTimeout: 30_000 });

    for (const [name, runFlow, scenarios] of FLOWS) {
      for (const scenario of scenarios) {
        test(`renders ${name} in the ${scenario} scenario without a page error`, async ({
          page,
        }) => {
          await openScenario(page, scenario);
          await runFlow(
            createDriver(page, options.locale, `screenshots/${variantName}`),
            scenario,
          );
        });
      }
    }
  });
}
