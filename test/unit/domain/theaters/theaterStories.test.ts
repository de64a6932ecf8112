import {
  findTheaterLead,
  rankIncidents,
} from '../../../../src/domain/theaters/theaterStories';
import { DAY_MS } from '../../../../src/utils/time';
import { buildStory, NOW } from '../../../builders';

const CONTEXT = { now: NOW, developingStoryIds: new Set<string>() };

it('prefers a mass-casualty attack of four days ago to a minor one of today', () => {
  const attack = buildStory({
    severity: 5,
    deathCount: 150,
    publishedAt: NOW - 4 * DAY_MS,
  });

  expect(findTheaterLead([buildStory(), attack], false, CONTEXT)).toBe(attack);
});

it('selects a disaster if disasters drive the score', () => {
  const outbreak = buildStory({ category: 'disaster', severity: 2 });

  expect(findTheaterLead([buildStory(), outbreak], true, CONTEXT)).toBe(
    outbreak,
  );
});

it('selects no breaking item', () => {
  const stories = [buildStory({ category: 'breaking', severity: 1 })];

  expect(findTheaterLead(stories, false, CONTEXT)).toBeUndefined();
});

it('prefers an old incident to a new statement', () => {
  const incident = buildStory({ publishedAt: NOW - 6 * DAY_MS });

  expect(
    findTheaterLead([buildStory({ severity: 2 }), incident], false, CONTEXT),
  ).toBe(incident);
});

it.each([
  [14, 'conflict'],
  [400, 'disaster'],
])(
  'beside a disaster with %i dead ranks the %s first',
  (deathCount, expectedCategory) => {
    const stories = [
      buildStory({ category: 'disaster', severity: 5, deathCount }),
      buildStory({ severity: 4 }),
    ];

    expect(rankIncidents(stories, false)[0].lead.category).toBe(
      expectedCategory,
    );
  },
);
