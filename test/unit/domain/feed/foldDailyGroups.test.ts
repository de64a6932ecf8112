import { foldDailyGroups } from '../../../../src/domain/feed/foldDailyGroups';
import { groupStories } from '../../../../src/domain/stories/groupStories';
import type { WorldEvent } from '../../../../src/types/event.types';
import { buildEvent } from '../../../builders';

const PROTEST = { category: 'unrest', countryCode: 'FR', severity: 2 };
const SERIOUS_PROTEST = { ...PROTEST, severity: 4 };
const TREMOR = { category: 'disaster', layer: 'earthquakes', severity: 1 };

/** Returns each entry as the index of its story, followed by the indexes that it folds. */
const foldEvents = (overrides: Partial<WorldEvent>[]) => {
  const stories = groupStories(overrides.map(fields => buildEvent(fields)));
  return foldDailyGroups(stories).map(({ story, fold }) =>
    [story, ...(fold?.stories ?? [])].map(other => stories.indexOf(other)),
  );
};

it('folds nothing in a group of three', () => {
  expect(foldEvents(Array(3).fill(PROTEST))).toEqual([[0], [1], [2]]);
});

it('folds a group of four below its newest story', () => {
  expect(foldEvents(Array(4).fill(PROTEST))).toEqual([[0, 1, 2, 3]]);
});

it('keeps a serious story out of the fold', () => {
  expect(foldEvents([PROTEST, PROTEST, SERIOUS_PROTEST, PROTEST])).toEqual([
    [0, 1, 3],
    [2],
  ]);
});

it('keeps a story of three publishers out of the fold', () => {
  const reports = ['a.example', 'b.example', 'c.example'].map(sourceDomain => ({
    ...PROTEST,
    storyId: 'arrests',
    sourceDomain,
  }));

  expect(foldEvents([PROTEST, PROTEST, PROTEST, ...reports])).toEqual([
    [0, 1, 2],
    [3],
  ]);
});

it('adds no fold to a group of serious stories', () => {
  expect(foldEvents(Array(4).fill(SERIOUS_PROTEST))).toEqual([
    [0],
    [1],
    [2],
    [3],
  ]);
});

it.each([{ countryCode: 'BE' }, { category: 'cyber' }])(
  'does not count a story with %j toward the group',
  overrides => {
    expect(
      foldEvents([PROTEST, PROTEST, PROTEST, { ...PROTEST, ...overrides }]),
    ).toHaveLength(4);
  },
);

it('does not group stories without a country', () => {
  expect(
    foldEvents(Array(4).fill({ ...PROTEST, countryCode: null })),
  ).toHaveLength(4);
});

it('folds all minor earthquakes, whatever their country', () => {
  const tremors = ['JP', 'CL', null, 'ID'].map(countryCode => ({
    ...TREMOR,
    countryCode,
  }));

  expect(foldEvents(tremors)).toEqual([[0, 0, 1, 2, 3]]);
});

it('keeps a stronger earthquake out of the fold', () => {
  expect(
    foldEvents([...Array(4).fill(TREMOR), { ...TREMOR, severity: 2 }]),
  ).toContainEqual([4]);
});
