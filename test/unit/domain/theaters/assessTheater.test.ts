import { formatFindings } from '../../../../src/components/theaters/formatFindings';
import { groupStories } from '../../../../src/domain/stories/groupStories';
import { assessTheater } from '../../../../src/domain/theaters/assessTheater';
import { findConflictZones } from '../../../../src/domain/theaters/findConflictZones';
import { computeRiskBreakdown } from '../../../../src/domain/theaters/riskBreakdown';
import { rankIncidents } from '../../../../src/domain/theaters/theaterStories';
import { createI18n } from '../../../../src/i18n/createI18n';
import { createFormatters } from '../../../../src/i18n/formatters';
import type { WorldEvent } from '../../../../src/types/event.types';
import { buildEvents, evaluateEasternEurope } from '../../../theaterBuilders';

const { t } = createI18n('en');
const ZONES = findConflictZones('eastern-europe');

const formatAssessment = (
  events: WorldEvent[],
  { collectedHours = 192, conflictZones = [] } = {},
): string => {
  const theater = evaluateEasternEurope(events, { collectedHours });
  const { summary, context } = assessTheater({
    theater,
    worstIncident: rankIncidents(
      groupStories(events),
      theater.isDisasterDriven,
    )[0],
    categories: computeRiskBreakdown(theater, events).categories,
    conflictZones,
  });
  return formatFindings(
    [...summary, ...context],
    t,
    createFormatters(t, 'en', true),
  );
};

describe('the first sentence', () => {
  it('gives the highest death count among the most severe stories', () => {
    const events = [
      ...buildEvents(1, { severity: 5, deathCount: 12 }),
      ...['wire.example', 'daily.example'].flatMap(sourceDomain =>
        buildEvents(1, {
          storyId: 'market',
          sourceDomain,
          severity: 5,
          deathCount: 150,
          ageHours: 96,
        }),
      ),
    ];

    expect(formatAssessment(events)).toMatch(
      /^Worst incident this week: 150 reported dead \(Odesa, Ukraine, 4 Jan\)/,
    );
  });

  it('quotes the headline of an incident that one publisher reports', () => {
    const events = buildEvents(1, {
      title: 'Shelling closes port',
      deathCount: 9,
    });

    expect(formatAssessment(events)).toMatch(
      /^Worst incident this week: “Shelling closes port”/,
    );
  });

  it('does not present a severity 2 report as an incident', () => {
    expect(formatAssessment(buildEvents(1, { severity: 2 }))).not.toContain(
      'Worst incident',
    );
  });
});

describe('the score sentence', () => {
  it.each([
    [3, 0, 'Risk rose 15 points in the last 24 hours.'],
    [1, 24, 'Risk held steady in the last 24 hours.'],
    [10, 24, 'Risk fell 10 points in the last 24 hours.'],
    [24, 24, 'the score fell from 120 to 95 in 24 hours.'],
  ])(
    'for %i severity 5 events aged %i hours is "%s"',
    (count, ageHours, expected) => {
      expect(
        formatAssessment(buildEvents(count, { severity: 5, ageHours })),
      ).toContain(expected);
    },
  );

  it('is absent while the trend is unknown', () => {
    expect(
      formatAssessment(buildEvents(10), { collectedHours: 1 }),
    ).not.toContain('Risk');
  });

  it('gives the uncapped score while the trend is unknown', () => {
    expect(formatAssessment(buildEvents(40), { collectedHours: 1 })).toContain(
      'Reports add up to 120 points',
    );
  });
});

// prettier-ignore
it.each([
  ['No reports from the last 7 days', []],
  ['With so few reports', buildEvents(4)],
  ['The only report concerns conflict', buildEvents(1)],
  ['Both reports concern civil unrest', buildEvents(2, { category: 'unrest' })],
  ['Of 3 reports, 2 concern cyber threats', [...buildEvents(1), ...buildEvents(2, { category: 'cyber' })]],
  ['Disasters account for most of the score', buildEvents(2, { category: 'disaster' })],
  ['With 3 conflict reports in 72 hours', buildEvents(3)],
])('states "%s"', (expectedText, events) => {
  expect(formatAssessment(events)).toContain(expectedText);
});

it.each([
  'It does not mean peace.',
  'Mapped conflict zone: Russia–Ukraine war.',
])('states "%s" for a Low theater with a conflict zone', expectedText => {
  expect(formatAssessment(buildEvents(5), { conflictZones: ZONES })).toContain(
    expectedText,
  );
});
