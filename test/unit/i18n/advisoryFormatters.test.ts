import { createI18n } from '../../../src/i18n/createI18n';
import { createFormatters } from '../../../src/i18n/formatters';
import { NOW } from '../../builders';
import { buildAdvisory } from '../../providerBuilders';

const formatters = createFormatters(createI18n('en').t, 'en', true);

it.each([
  [{ issuerCode: 'US', level: 4 }, 'Do not travel'],
  [{ issuerCode: 'CA', level: 4 }, 'Avoid all travel'],
  [{ areaName: 'West Bank', level: 3 }, 'Reconsider travel (West Bank)'],
] as const)(
  'formats %j with the wording of its issuer',
  (overrides, expectedText) => {
    expect(formatters.formatAdvisory(buildAdvisory(overrides))).toBe(
      expectedText,
    );
  },
);

it.each([
  [Date.UTC(2026, 9, 15), 'United States · issued 15 Oct'],
  [Date.UTC(2024, 11, 2), 'United States · issued 2 Dec 2024'],
])('names the issuer and the date %i', (issuedAt, expectedText) => {
  const advisory = buildAdvisory({ issuedAt });

  expect(formatters.formatAdvisoryByline(advisory, NOW)).toBe(expectedText);
});
