import {
  abridgeTimeline,
  buildTimeline,
  findStoryDeathCount,
} from '../../../../src/domain/stories/buildTimeline';
import { createStory } from '../../../../src/domain/stories/groupStories';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, buildStory, NOW } from '../../../builders';

/** `rows` is oldest first, one hour apart. A report's id is its index. */
const buildEntries = (...rows) =>
  buildTimeline(
    createStory(
      rows
        .map((row, index) =>
          buildEvent({
            id: `${index}`,
            publishedAt: NOW + index * HOUR_MS,
            ...row,
          }),
        )
        .reverse(),
    ),
  );

const listChanges = entries =>
  entries
    .filter(entry => entry.previousDeathCount)
    .map(entry => [entry.previousDeathCount.value, entry.deathCount.value]);

const buildVersions = deathCount => [
  { title: 'First headline', deathCount, replacedAt: NOW + 5 * HOUR_MS },
];

it('marks each rise of the death count, and no count that lags', () => {
  const rows = [null, 15, 34, 15, 40].map(deathCount => ({ deathCount }));

  expect(listChanges(buildEntries(...rows))).toEqual([
    [34, 40],
    [15, 34],
  ]);
});

it('marks a death count that its publisher has corrected downward', () => {
  expect(
    listChanges(
      buildEntries({ deathCount: 4, earlierVersions: buildVersions(40) }),
    ),
  ).toEqual([[40, 4]]);
});

it('lists a revised death count at the time of its fetch', () => {
  const entries = buildEntries({
    title: 'Revised',
    deathCount: 9,
    earlierVersions: buildVersions(2),
  });

  expect(entries).toMatchObject([
    { title: 'Revised', time: NOW + 5 * HOUR_MS, isRevision: true },
    { title: 'First headline', time: NOW, isRevision: false },
  ]);
});

it('lists a reworded headline once', () => {
  expect(
    buildEntries({ title: 'Reworded', earlierVersions: buildVersions(null) }),
  ).toMatchObject([{ title: 'Reworded', time: NOW }]);
});

it.each([
  ['Dozens killed in flood', true],
  ['Flood kills 24, dozens missing', false],
])(
  'reads the death count of "%s" as a lower bound: %s',
  (title, isLowerBound) => {
    expect(findStoryDeathCount(buildStory({ title, deathCount: 24 }))).toEqual({
      value: 24,
      isLowerBound,
    });
  },
);

it('abridges to the newest entries, the open report, the changes and the earliest', () => {
  const entries = buildEntries(
    { deathCount: 2 },
    {},
    { deathCount: 9 },
    {},
    {},
    {},
    {},
  );

  expect(
    abridgeTimeline(entries, 1, '4').map(entry => entry.report.id),
  ).toEqual(['6', '4', '2', '0']);
});
