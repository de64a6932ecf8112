import { groupStories } from '../../../../src/domain/stories/groupStories';
import { buildFeedRows } from '../../../../src/domain/feed/buildFeedRows';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';

const buildPages = (
  agesHours: number[],
  options: Partial<Parameters<typeof buildFeedRows>[1]> = {},
) =>
  buildFeedRows(
    groupStories(
      agesHours.map(age => buildEvent({ publishedAt: NOW - age * HOUR_MS })),
    ),
    {
      pageCount: 1,
      previousVisitEndedAt: null,
      foldsGroups: false,
      expandedFoldKeys: [],
      ...options,
    },
  );

const buildRows = (...args: Parameters<typeof buildPages>) =>
  buildPages(...args).rows;

it('starts each calendar day with a heading and its story count', () => {
  expect(buildRows([1, 12, 13])).toMatchObject([
    { type: 'day', startTime: Date.UTC(2027, 0, 8), storyCount: 2 },
    { type: 'story' },
    { type: 'story' },
    { type: 'day', startTime: Date.UTC(2027, 0, 7), storyCount: 1 },
    { type: 'story' },
  ]);
});

it.each([
  [1, 50],
  [2, 100],
  [3, 120],
])('lists %i pages of 120 stories as %i rows', (pageCount, expectedCount) => {
  const rows = buildRows(Array(120).fill(1), { pageCount });

  expect(rows.filter(row => row.type === 'story')).toHaveLength(expectedCount);
});

it('counts the stories of a day beyond the loaded pages', () => {
  expect(buildRows(Array(120).fill(1))[0]).toMatchObject({ storyCount: 120 });
});

it.each([
  ['between newer and older stories', 2, 'day story visit story day story'],
  [
    'above the heading of an earlier day',
    10,
    'day story story visit day story',
  ],
  ['nowhere if no story is newer', 0.5, 'day story story day story'],
  ['nowhere if no story is older', 30, 'day story story day story'],
])(
  'puts the visit divider %s',
  (_description, visitAgeHours, expectedTypes) => {
    const rows = buildRows([1, 3, 20], {
      previousVisitEndedAt: NOW - visitAgeHours * HOUR_MS,
    });

    expect(rows.map(row => row.type).join(' ')).toBe(expectedTypes);
  },
);

it.each([
  [50, false],
  [51, true],
])('with %i stories, hasNextPage is %s', (storyCount, expectedValue) => {
  expect(buildPages(Array(storyCount).fill(1)).hasNextPage).toBe(expectedValue);
});

describe('with folded groups', () => {
  const options = { foldsGroups: true };

  it('does not group stories across midnight', () => {
    expect(
      buildRows([10, 11, 13, 14], options).filter(row => row.fold),
    ).toEqual([]);
  });

  it('counts a fold as one entry of a page', () => {
    expect(buildPages(Array(120).fill(1), options).hasNextPage).toBe(false);
  });

  it('lists the stories of an expanded fold directly below it', () => {
    const agesHours = [1, 2, 3, 4];
    const [, { fold }] = buildRows(agesHours, options);

    const rows = buildRows(agesHours, {
      ...options,
      expandedFoldKeys: [fold.key],
    });

    expect(rows).toMatchObject([
      { type: 'day', storyCount: 4 },
      { fold: { isExpanded: true } },
      ...Array(3).fill({ isNested: true }),
    ]);
  });
});
