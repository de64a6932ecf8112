import { findSurges } from '../../../../src/domain/stories/findSurges';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';

const CONTEXT = { now: NOW, coveredHours: 168, sourceIds: new Set(['dw']) };

/** Builds the smallest surge: 4 reports from 3 publishers in 6 hours. */
const buildReports = (oldestOverrides = {}) => [
  buildEvent({ sourceDomain: 'a.example', severity: 4 }),
  buildEvent({ sourceDomain: 'a.example', storyId: 'main' }),
  buildEvent({ sourceDomain: 'b.example', id: 'main' }),
  buildEvent({
    sourceDomain: 'c.example',
    publishedAt: NOW - 6 * HOUR_MS,
    ...oldestOverrides,
  }),
];

it('finds a surge, and its story with the most publishers', () => {
  expect(findSurges(buildReports(), CONTEXT)).toEqual([
    {
      countryCode: 'UA',
      category: 'conflict',
      storyId: 'main',
      eventId: 'main',
      publisherCount: 3,
    },
  ]);
});

it.each([
  ['is over 6 hours old', { publishedAt: NOW - 6 * HOUR_MS - 1 }],
  ['has another category', { category: 'unrest' }],
  ['is about another country', { countryCode: 'PL' }],
  ['repeats a publisher', { sourceDomain: 'a.example' }],
  ['is from a source that gives no coverage', { sourceIds: ['gdelt'] }],
])('finds none if one of the four reports %s', (_description, overrides) => {
  expect(findSurges(buildReports(overrides), CONTEXT)).toEqual([]);
});

it('finds none in breaking items', () => {
  const events = buildReports().map(event => ({
    ...event,
    category: 'breaking',
  }));

  expect(findSurges(events, CONTEXT)).toEqual([]);
});

it('finds none before two days are covered', () => {
  expect(findSurges(buildReports(), { ...CONTEXT, coveredHours: 47 })).toEqual(
    [],
  );
});

it.each([
  [24, 1],
  [25, 0],
])('with %d earlier reports in the week, finds %d', (length, expectedCount) => {
  const earlierReports = Array.from({ length }, () =>
    buildEvent({ publishedAt: NOW - DAY_MS }),
  );

  expect(
    findSurges([...buildReports(), ...earlierReports], CONTEXT),
  ).toHaveLength(expectedCount);
});
