import { replaceFleetTracker } from '../../../../src/domain/events/mergeDeployments';
import { DAY_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { ingestRecords } from './ingestRecords';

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

// prettier-ignore
it.each([
  ['two reports of one movement', 'Spain deploys fighter jets to Lithuania', 'Spanish fighter jets arrive in Lithuania', ['ES']],
  ['two countries’ ships in one strait', 'US deploys destroyer to Taiwan Strait', 'China sends warships to Taiwan Strait', ['US', 'CN']],
  ['a movement whose operator is named later', 'Fighter jets arrive in Lithuania', 'Spain deploys fighter jets to Lithuania', ['ES']],
])('lists the operators of %s', (_description, first, second, expected) => {
  const { cache } = ingestRecords([{ title: first }, { title: second }]);

  expect(cache.deployments.map(row => row.operatorCode)).toEqual(expected);
});

it('withdraws a deployment when its headline is corrected', () => {
  const url = 'https://wire.example/jets';
  const { cache } = ingestRecords([
    { url, title: 'Spain deploys fighter jets to Lithuania' },
  ]);
  const correction = {
    url,
    title: 'Spain denies sending fighter jets to Lithuania',
  };

  expect(ingestRecords([correction], { cache }).cache.deployments).toEqual([]);
});
