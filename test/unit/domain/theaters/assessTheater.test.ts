import { formatFindings } from '../../../../src/components/theaters/formatFindings';
import {
  assessTheater,
  type ConflictZone,
} from '../../../../src/domain/theaters/assessTheater';
import { findConflictZones } from '../../../../src/domain/theaters/findConflictZones';
import { computeRiskBreakdown } from '../../../../src/domain/theaters/riskBreakdown';
import { createI18n } from '../../../../src/i18n/createI18n';
import { createFormatters } from '../../../../src/i18n/formatters';
import type { WorldEvent } from '../../../../src/types/event.types';
import type { Language } from '../../../../src/types/user.types';
import { collapseWhitespace } from '../../../../src/utils/text';
import { buildEvents, evaluateEasternEurope } from '../../../theaterBuilders';

const ZONES = findConflictZones('eastern-europe');

interface AssessmentOptions {
  collectedHours?: number;
  conflictZones?: ConflictZone[];
  deploymentCount?: number;
  language?: Language;
}

const formatAssessment = (
  events: WorldEvent[],
  {
    collectedHours,
    conflictZones = [],
    deploymentCount = 0,
    language = 'en',
  }: AssessmentOptions = {},
): string => {
  const { t } = createI18n(language);
  const theater = evaluateEasternEurope(events, { collectedHours });
  const { categories } = computeRiskBreakdown(theater, events);
  const { summary, context } = assessTheater({
    theater,
    events,
    categories,
    conflictZones,
    deploymentCount,
  });
  return collapseWhitespace(
    formatFindings(
      [...summary, ...context],
      t,
      createFormatters(t, language, true),
    ),
  );
};

describe('score sentence', () => {
  it.each([
    [3, 0, 'Risk rose 15 points in the last 24 hours.'],
    [1, 24, 'Risk held steady in the last 24 hours.'],
    [10, 24, 'Risk fell 10 points in the last 24 hours.'],
    [
      24,
      24,
      'Without its cap of 100, the score fell from 120 to 95 in 24 hours.',
    ],
  ])(
    'for %i severity 5 events aged %i hours is "%s"',
    (count, ageHours, expected) => {
      expect(
        formatAssessment(buildEvents(count, { severity: 5, ageHours })),
      ).toContain(expected);
    },
  );

  it('reports no change while the trend is unknown', () => {
    expect(formatAssessment(buildEvents(10), { collectedHours: 1 })).toMatch(
      /^All 10 reports/,
    );
  });

  it('gives a total above the cap while the trend is unknown', () => {
    expect(formatAssessment(buildEvents(40), { collectedHours: 1 })).toMatch(
      /^Reports add up to 120 points/,
    );
  });
});

describe('category sentence', () => {
  it.each([
    [1, 'The only report concerns civil unrest.'],
    [2, 'Both reports concern civil unrest.'],
    [6, 'All 6 reports concern civil unrest.'],
  ])('for %i events of one category is "%s"', (count, expected) => {
    expect(
      formatAssessment(buildEvents(count, { category: 'unrest' })),
    ).toContain(expected);
  });

  it('names the category with the most events, whatever their weight', () => {
    const events = [
      ...buildEvents(2, { severity: 5 }),
      ...buildEvents(4, { category: 'cyber', severity: 1 }),
    ];

    expect(formatAssessment(events)).toContain(
      'Of 6 reports, 4 concern cyber threats.',
    );
  });
});

describe('location sentences', () => {
  it('rank countries and seas by event count', () => {
    const events = [
      ...buildEvents(2, { countryCode: null, locationName: 'Black Sea' }),
      ...buildEvents(4),
    ];

    expect(formatAssessment(events)).toContain(
      'Main locations: Ukraine (4) and Black Sea (2).',
    );
  });

  it('omit tied countries that cannot all be named', () => {
    const events = ['UA', 'UA', 'UA', 'PL', 'RO', 'MD'].flatMap(countryCode =>
      buildEvents(2, { countryCode }),
    );

    expect(formatAssessment(events)).toContain('Main location: Ukraine (6).');
  });

  it('are omitted if they would cover less than half of the events', () => {
    const events = ['UA', 'UA', 'PL', 'RO', 'MD'].flatMap(countryCode =>
      buildEvents(1, { countryCode }),
    );

    expect(formatAssessment(events)).not.toContain('Main location');
  });

  it('name a city only if it has a quarter of its country’s events', () => {
    const buildMixedEvents = (countryCount: number) => [
      ...buildEvents(3),
      ...buildEvents(countryCount, {
        locationName: 'Ukraine',
        locationPrecision: 'country',
      }),
    ];

    expect(formatAssessment(buildMixedEvents(9))).toContain(
      'Odesa alone accounts for 3.',
    );
    expect(formatAssessment(buildMixedEvents(10))).not.toContain('alone');
  });
});

describe('caveats', () => {
  it('do not describe a theater without events as steady', () => {
    expect(formatAssessment([])).toMatch(/^No reports from the last 7 days/);
  });

  it('say that fewer than 5 reports are few', () => {
    expect(formatAssessment(buildEvents(4))).toContain('so few reports');
    expect(formatAssessment(buildEvents(5))).not.toContain('so few reports');
  });

  it('qualify a Low posture only in a theater with a conflict zone', () => {
    const events = buildEvents(5);

    expect(formatAssessment(events, { conflictZones: ZONES })).toContain(
      'It does not mean peace.',
    );
    expect(formatAssessment(events)).not.toContain('peace');
  });
});

it('ends with the active conflict, the deployments and the conflict zones', () => {
  const text = formatAssessment(buildEvents(8), {
    deploymentCount: 2,
    conflictZones: ZONES,
  });

  expect(text).toContain(
    'With 8 conflict reports in 72 hours, this theater counts as an active conflict. Sources report 2 deployments. Mapped conflict zone: Russia–Ukraine war.',
  );
});

it('translates the names of conflict zones', () => {
  expect(
    formatAssessment([], { conflictZones: ZONES, language: 'de' }),
  ).toContain('Russisch-Ukrainischer Krieg');
});

it('joins Chinese sentences without a space, and translates countries', () => {
  expect(formatAssessment(buildEvents(8), { language: 'zh' })).toContain(
    '军事活动。主要地点：乌克兰（8）。',
  );
});
