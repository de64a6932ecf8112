import {
  groupStories,
  indexStories,
} from '../../../../src/domain/stories/groupStories';
import { buildEvent } from '../../../builders';

/** `rows` is oldest first. A report's id is its index. */
const groupReports = (...rows) =>
  groupStories(
    rows
      .map((row, index) => buildEvent({ id: `${index}`, storyId: '0', ...row }))
      .reverse(),
  )[0];

it.each([
  ['the first report if none escalates', [{}, {}, {}], '0'],
  [
    'the first report of a higher severity',
    [{}, { severity: 4 }, { severity: 4 }],
    '1',
  ],
  [
    'the report of the highest death count',
    [{ deathCount: 2 }, { deathCount: 5 }, { deathCount: 3 }],
    '1',
  ],
])('leads a story with %s', (_description, rows, expectedId) => {
  expect(groupReports(...rows).lead.id).toBe(expectedId);
});

it('takes the death count from a report other than the lead', () => {
  expect(groupReports({ severity: 5 }, { deathCount: 4 })).toMatchObject({
    severity: 5,
    deathCount: 4,
  });
});

it('orders stories by the time of their lead', () => {
  const stories = groupStories([
    buildEvent({ storyId: 'attack', severity: 2 }),
    buildEvent({ id: 'other' }),
    buildEvent({ id: 'attack', severity: 5 }),
  ]);

  expect(stories.map(story => story.id)).toEqual(['other', 'attack']);
});

describe('with the stories of a previous grouping', () => {
  const first = buildEvent({ id: 'first' });
  const previous = indexStories([first]);

  it('reuses an unchanged story', () => {
    expect(indexStories([buildEvent(), first], previous).get('first')).toBe(
      previous.get('first'),
    );
  });

  it('rebuilds a story whose report was revised', () => {
    expect(
      indexStories([{ ...first, severity: 5 }], previous).get('first').severity,
    ).toBe(5);
  });
});
