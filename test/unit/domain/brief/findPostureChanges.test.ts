import { findPostureChanges } from '../../../../src/domain/brief/findPostureChanges';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const THEATERS = [
  { id: 'levant', posture: 'High' },
  { id: 'sudan', posture: 'High' },
  { id: 'sahel', posture: 'Low' },
];

const PREVIOUS_VISIT = {
  endedAt: NOW - 5 * HOUR_MS,
  postures: { levant: 'Severe', sudan: 'Elevated', sahel: 'Low' },
};

const findChangedTheaterIds = (collectedHours: number) =>
  findPostureChanges(THEATERS, PREVIOUS_VISIT, {
    evaluatedAt: NOW,
    collectionStartedAt: NOW - collectedHours * HOUR_MS,
  }).map(change => change.theaterId);

it('lists rises before falls', () => {
  expect(findChangedTheaterIds(72)).toEqual(['sudan', 'levant']);
});

it('reports no rise during the first 72 hours of collection', () => {
  expect(findChangedTheaterIds(71)).toEqual(['levant']);
});

it('reports no change if collection restarted after the previous visit', () => {
  expect(findChangedTheaterIds(1)).toEqual([]);
});
