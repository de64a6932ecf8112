import {
  countRelatedReports,
  findTopStories,
  groupStories,
} from '../../../../src/domain/events/groupStories';
import { buildEvent } from '../../../builders';

const getLeadIds = stories => stories.map(story => story.lead.id);

it('orders each story by its most severe report', () => {
  const stories = groupStories([
    buildEvent({ id: 'reaction', storyId: 'attack', severity: 2 }),
    buildEvent({ id: 'other' }),
    buildEvent({ id: 'attack', severity: 5 }),
  ]);

  expect(getLeadIds(stories)).toEqual(['other', 'attack']);
});

it('counts an outlet once, however many reports it has', () => {
  const domains = ['a.example', 'a.example', 'b.example'];
  const [story] = groupStories(
    domains.map(sourceDomain => buildEvent({ storyId: 'story', sourceDomain })),
  );

  expect(countRelatedReports(story)).toBe(1);
});

it('counts each other earthquake of a swarm, though all have one source', () => {
  const [swarm] = groupStories(
    Array.from({ length: 3 }, () =>
      buildEvent({ storyId: 'swarm', layer: 'earthquakes', severity: 1 }),
    ),
  );

  expect(countRelatedReports(swarm)).toBe(2);
});

it('ranks stories by severity and then by report count', () => {
  const stories = groupStories([
    buildEvent({ id: 'single' }),
    buildEvent({ id: 'repeated' }),
    buildEvent({ storyId: 'repeated' }),
    buildEvent({ id: 'severe', severity: 5 }),
  ]);

  expect(getLeadIds(findTopStories(stories, 2))).toEqual([
    'severe',
    'repeated',
  ]);
});
