import { withholdNewEvents } from '../../../../src/domain/feed/withholdNewEvents';
import { groupStories } from '../../../../src/domain/stories/groupStories';
import { buildEvent } from '../../../builders';

const EVENT = buildEvent({ severity: 3 });

const withholdEvents = (events, baselineEvents) =>
  withholdNewEvents({ events, stories: groupStories(events) }, baselineEvents);

it('counts two new reports of one story as one pending row', () => {
  const reports = [buildEvent({ storyId: 'a' }), buildEvent({ storyId: 'a' })];

  expect(withholdEvents([...reports, EVENT], [EVENT])).toMatchObject({
    stories: [{ lead: EVENT }],
    pendingStoryCount: 1,
  });
});

it('withholds a report that would take over and move an existing row', () => {
  const report = buildEvent({ storyId: EVENT.storyId, severity: 5 });

  expect(withholdEvents([report, EVENT], [EVENT])).toMatchObject({
    stories: [{ lead: EVENT }],
    pendingStoryCount: 1,
  });
});

it('does not count a report that changes no headline', () => {
  const report = buildEvent({ storyId: EVENT.storyId, severity: 1 });

  expect(withholdEvents([report, EVENT], [EVENT]).pendingStoryCount).toBe(0);
});

it('shows the revision of a baseline event', () => {
  const revision = { ...EVENT, title: 'Revised title' };

  expect(withholdEvents([revision], [EVENT]).stories[0].lead).toBe(revision);
});

it('drops a baseline event that has left the cache', () => {
  expect(withholdEvents([], [EVENT]).stories).toEqual([]);
});
