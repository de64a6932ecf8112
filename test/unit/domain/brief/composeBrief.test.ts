import { composeBrief } from '../../../../src/domain/brief/composeBrief';
import { groupByCountry } from '../../../../src/domain/brief/groupByCountry';
import { DAY_MS } from '../../../../src/utils/time';
import { buildStory, NOW } from '../../../builders';

const SUDAN = { kind: 'country', countryCode: 'SD' };

const composeAtNow = (stories, watchlist = [], advisoryChanges = []) =>
  composeBrief(
    { stories, watchlist, advisoryChanges },
    { now: NOW, developingStoryIds: new Set() },
  );

it('lists every story of the period exactly once', () => {
  const stories = Array.from({ length: 48 }, () => buildStory());

  const brief = composeAtNow(stories, [
    { location: SUDAN, stories: stories.slice(0, 2) },
  ]);

  expect([
    ...brief.watchedSections[0].stories,
    ...brief.topStories,
    ...brief.otherStories,
  ]).toEqual(stories);
});

it('omits the stories of a watched location that precede the period', () => {
  const brief = composeAtNow(
    [],
    [{ location: SUDAN, stories: [buildStory()] }],
  );

  expect(brief.watchedSections[0].stories).toEqual([]);
});

it('gives a watched location only the advisory changes of its country', () => {
  const changes = [{ countryCode: 'SD' }, { countryCode: 'LB' }];

  const brief = composeAtNow([], [{ location: SUDAN, stories: [] }], changes);

  expect(brief.watchedSections[0].advisoryChanges).toEqual([changes[0]]);
});

it('ranks a serious story of a watched location above a more prominent one', () => {
  const stories = [buildStory({ severity: 5 }), buildStory({ severity: 4 })];

  const brief = composeAtNow(stories, [
    { location: SUDAN, stories: [stories[1]] },
  ]);

  expect(brief.seriousStories[0]).toBe(stories[1]);
});

it('keeps minor earthquakes out of the top stories', () => {
  const brief = composeAtNow([
    buildStory({ layer: 'earthquakes', severity: 1 }),
  ]);

  expect(brief.topStories).toEqual([]);
});

it('groups by country, with serious stories first and no country last', () => {
  const stories = [
    buildStory({ countryCode: null, severity: 5 }),
    buildStory({ countryCode: 'FR' }),
    buildStory({ countryCode: 'FR' }),
    buildStory({ countryCode: 'SD', severity: 4 }),
  ];

  expect(groupByCountry(stories).map(group => group.countryCode)).toEqual([
    'SD',
    'FR',
    null,
  ]);
});

it('adds the deadliest serious stories that lack prominence to the top stories', () => {
  const recentStories = Array.from({ length: 12 }, () =>
    buildStory({ severity: 4 }),
  );
  const deadliest = buildStory({
    severity: 5,
    deathCount: 150,
    publishedAt: NOW - 6 * DAY_MS,
  });

  expect(composeAtNow([...recentStories, deadliest]).topStories).toContain(
    deadliest,
  );
});
