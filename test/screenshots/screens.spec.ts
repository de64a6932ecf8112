import { openScenario, test } from '../e2e/preview';
import { createDriver } from './createDriver';
import { TOURS } from './tours';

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

    for (const [name, runTour, scenarios] of TOURS) {
      for (const scenario of scenarios) {
        test(`captures ${name} in the ${scenario} scenario without a page error`, async ({
          page,
        }) => {
          await openScenario(page, scenario);
          await runTour(
            createDriver(page, options.locale, `screenshots/${variantName}`),
            scenario,
          );
        });
      }
    }
  });
}
