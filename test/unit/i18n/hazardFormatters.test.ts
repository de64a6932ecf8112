import { createI18n } from '../../../src/i18n/createI18n';
import { createFormatters } from '../../../src/i18n/formatters';
import type { HazardDetails } from '../../../src/types/hazard.types';
import type { Language } from '../../../src/types/user.types';
import { NOW } from '../../builders';

const EARTHQUAKE: HazardDetails = {
  kind: 'earthquake',
  startedAt: NOW,
  magnitude: 6.4,
  depthKm: 22.4,
  impactAlert: 'orange',
  locationLabel: '48 km ENE of Hualien, Taiwan',
};

const FLOOD: HazardDetails = {
  kind: 'flood',
  startedAt: Date.UTC(2026, 11, 4, 23),
  lastActiveAt: Date.UTC(2027, 0, 7),
  alertLevel: 'red',
  name: null,
  areas: [{ name: 'Brazil', countryCode: 'BR' }],
  peakWindKmh: null,
  burnedHectares: null,
};

const getFormatters = (language: Language) =>
  createFormatters(createI18n(language).t, language, true);

it.each([
  ['en', 'M 6.4 earthquake, 48 km ENE of Hualien, Taiwan'],
  ['es', 'Terremoto de M 6,4 – 48 km al ENE de Hualien, Taiwan'],
  ['fr', 'Séisme de M 6,4 – 48 km à l’ENE de Hualien, Taiwan'],
  ['de', 'Erdbeben der Stärke 6,4 – 48 km ONO von Hualien, Taiwan'],
  ['zh', '6.4级地震，Hualien, Taiwan东北偏东方向48公里'],
] as const)('titles an earthquake in %s', (language, expectedTitle) => {
  const event = { title: 'Stored title', hazard: EARTHQUAKE };

  expect(getFormatters(language).formatEventTitle(event)).toBe(expectedTitle);
});

it('translates the level, kind and country of an alert', () => {
  expect(getFormatters('es').formatHazardTitle(FLOOD)).toBe(
    'Alerta roja: Inundación en Brasil',
  );
});

it('keeps the name of an area that is not a country', () => {
  const areas = [{ name: 'Coral Sea', countryCode: null }];

  expect(getFormatters('de').formatHazardName({ ...FLOOD, areas })).toBe(
    'Hochwasser (Coral Sea)',
  );
});

it('translates the summary', () => {
  const event = { summary: 'Stored summary', hazard: EARTHQUAKE };

  expect(getFormatters('de').formatEventSummary(event)).toBe(
    'Tiefe: 22 km. Schadenswarnung des USGS: Orange.',
  );
});

it('does not change the headline of a publisher', () => {
  const event = { title: 'Flood closes port' };

  expect(getFormatters('de').formatEventTitle(event)).toBe(event.title);
});
