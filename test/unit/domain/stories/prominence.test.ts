import { createStory } from '../../../../src/domain/stories/groupStories';
import {
  computeProminence,
  rankByProminence,
} from '../../../../src/domain/stories/prominence';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, buildStory, NOW } from '../../../builders';

const CONTEXT = { now: NOW, developingStoryIds: new Set(['developing']) };

const computeRatio = (story, baseStory = buildStory()) =>
  computeProminence(story, CONTEXT) / computeProminence(baseStory, CONTEXT);

it('halves after 12 hours', () => {
  expect(computeRatio(buildStory({ publishedAt: NOW - 12 * HOUR_MS }))).toBe(
    0.5,
  );
});

it('doubles in a surge', () => {
  expect(computeRatio(buildStory({ id: 'developing' }))).toBe(2);
});

it('grows with the death count', () => {
  expect(
    computeRatio(
      buildStory({ deathCount: 300 }),
      buildStory({ deathCount: 12 }),
    ),
  ).toBeGreaterThan(1);
});

it('is higher for a breaking story of five publishers than for one report of a fatal incident', () => {
  const reports = Array.from('abcde', name =>
    buildEvent({
      category: 'breaking',
      severity: 1,
      sourceDomain: `${name}.example`,
    }),
  );

  expect(
    computeRatio(createStory(reports), buildStory({ severity: 4 })),
  ).toBeGreaterThan(1);
});

it('is higher for an invasion than for an accident of the same severity', () => {
  const invasion = buildStory({ severity: 5, severityReason: 'invasion' });
  const accident = buildStory({
    severity: 5,
    severityReason: 'massCasualties',
    deathCount: 24,
  });

  expect(computeRatio(invasion, accident)).toBeGreaterThan(1);
});

it.each([
  [24, 0.7],
  [240, 1],
])('weighs a disaster with %d dead at %d of an attack', (deathCount, ratio) => {
  expect(
    computeRatio(
      buildStory({ category: 'disaster', deathCount }),
      buildStory({ deathCount }),
    ),
  ).toBeCloseTo(ratio);
});

it('does not grow with the repeated reports of one publisher', () => {
  expect(
    computeRatio(createStory([buildEvent(), buildEvent(), buildEvent()])),
  ).toBe(1);
});

it('ages at half the rate until the latest report', () => {
  const story = createStory([
    buildEvent(),
    buildEvent({ publishedAt: NOW - DAY_MS }),
  ]);

  expect(computeRatio(story)).toBe(0.5);
});

describe('the age of a hazard', () => {
  const hazard = { kind: 'cyclone', startedAt: NOW - DAY_MS };

  it('runs from its real start', () => {
    expect(computeRatio(buildStory({ hazard }))).toBe(0.25);
  });

  it('restarts at an escalation', () => {
    expect(computeRatio(buildStory({ hazard, escalatedAt: NOW }))).toBe(1);
  });
});

it('ranks an empty list', () => {
  expect(rankByProminence([], CONTEXT, 1)).toEqual([]);
});

it.each([
  [2, [5, 4]],
  [9, [5, 4, 3, 1]],
])('ranks at most %d stories', (maxCount, expected) => {
  const stories = [3, 5, 1, 4].map(severity => buildStory({ severity }));

  expect(
    rankByProminence(stories, CONTEXT, maxCount).map(story => story.severity),
  ).toEqual(expected);
});
