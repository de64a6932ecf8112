import { EVENT_RULES } from '../../../../src/domain/headlines/facts/events/eventRules';
import { parseHeadline } from '../../../../src/domain/headlines/parseHeadline';
import translations from '../../../../src/i18n/locales/en.json';
import { SEVERITY_REASONS } from '../../../../src/types/severity.types';
import { analyzeTitle } from './analyzeTitle';

describe('event pattern', () => {
  it.each(
    EVENT_RULES.flatMap(({ type, patterns }) =>
      patterns.map(({ example }) => [example, type]),
    ),
  )('example "%s" reports %s', (example, type) => {
    expect(parseHeadline(example).facts).toContainEqual({
      type,
      quantity: 0,
      status: 'occurred',
    });
  });
});

describe('status', () => {
  it.each([
    ['Peru invades Chile', 'occurred'],
    ['Markets slide as Peru invades Chile', 'occurred'],
    ['Envoy denies Peru invaded Chile', 'denied'],
    ['Peru could invade Chile', 'threatened'],
    ['Peru invaded Chile 90 years ago', 'past'],
    ['Why Peru invaded Chile', 'discussed'],
  ])('of the invasion in "%s" is %s', (title, status) => {
    expect(parseHeadline(title).facts).toContainEqual({
      type: 'invasion',
      quantity: 0,
      status,
    });
  });
});

describe('deathCount', () => {
  it.each([
    ['Air strike kills at least 1,200', 1200],
    ['Ninety-five killed in shelling', 95],
    ['Two dozen die in floods', 24],
    ['Hundreds feared dead in landslide', 200],
    ['Tens of thousands dead in earthquake', 20_000],
    ['Six soldiers and five civilians killed in ambush', 11],
    ['Shelling kills 14 including 3 children', 14],
    ['Shelling kills two and injures 40', 2],
    ['Flood toll hits nine and 500 displaced', 9],
    ['Toll from 7.1 quake rises to 60', 60],
    ['Boat carrying 90 migrants sinks, leaving four dead', 4],
    ['Shelling kills 12-year-old', null],
    ['Army denies that 40 soldiers were killed', null],
    ['Envoy condemns air strike that killed 30', null],
    ['Air strikes have killed 400 since March', null],
  ])('of "%s" is %s', (title, expected) => {
    expect(analyzeTitle(title).deathCount).toBe(expected);
  });
});

describe('severityReason', () => {
  it.each([
    ['Air strike kills 30', 'massCasualties'],
    ['Russian forces invade Ukraine', 'invasion'],
    ['Air strike kills three', 'deaths'],
    ['Dozens missing after landslide', 'livesAtRisk'],
    ['Magnitude 7.4 earthquake strikes Peru', 'strongEarthquake'],
    ['Russia attacks Ukraine with drones', 'incident'],
    ['Army denies air strike', 'denied'],
    ['Rebels threaten to attack army', 'threatened'],
    ['Envoy condemns air strike', 'past'],
    ['Envoys resume ceasefire talks', 'development'],
    ['Air strikes have killed 400 since March', 'cumulative'],
    ['Why the ceasefire failed', 'commentary'],
    ['Bakery opens second shop', 'uncategorized'],
  ])('of "%s" is %s', (title, expected) => {
    expect(analyzeTitle(title).severityReason).toBe(expected);
  });

  it('is articleTone if the queried tone decides', () => {
    const { severityReason } = analyzeTitle('Drone strike damages depot', {
      queriedTone: -7,
    });

    expect(severityReason).toBe('articleTone');
  });

  it('has a sentence for each value', () => {
    expect(Object.keys(translations.severity.reasons).sort()).toEqual(
      [...SEVERITY_REASONS].sort(),
    );
  });
});
