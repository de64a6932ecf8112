import { replaceFleetTracker } from '../../../../src/domain/events/mergeDeployments';
import { DAY_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const headlineRow = { id: 'headline', origin: 'headline', reportedAt: NOW };
const olderRow = {
  id: 'older',
  origin: 'fleetTracker',
  reportedAt: NOW - 7 * DAY_MS,
};
const newerRow = { id: 'newer', origin: 'fleetTracker', reportedAt: NOW };

it('replaces the rows of an older tracker, but not those from headlines', () => {
  expect(replaceFleetTracker([olderRow, headlineRow], [newerRow])).toEqual([
    headlineRow,
    newerRow,
  ]);
});

it('ignores a tracker that is older than the stored one', () => {
  expect(replaceFleetTracker([newerRow], [olderRow])).toEqual([newerRow]);
});

it('keeps the stored tracker when a response has none', () => {
  expect(replaceFleetTracker([olderRow], [])).toEqual([olderRow]);
});
