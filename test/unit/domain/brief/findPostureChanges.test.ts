import { findPostureChanges } from '../../../../src/domain/brief/findPostureChanges';
import {
  buildEvents,
  evaluateAtNow,
  IN_KHARTOUM,
} from '../../../theaterBuilders';

/** Eastern Europe scores 45, and Sudan 24. */
const EVENTS = [...buildEvents(15), ...buildEvents(8, IN_KHARTOUM)];

const findChanges = (previousScores, options?) =>
  findPostureChanges(evaluateAtNow(EVENTS, options), previousScores).map(
    ({ theater, previousPosture }) => [
      theater.id,
      previousPosture,
      theater.posture,
    ],
  );

it('lists rises before falls', () => {
  const changes = findChanges({
    'eastern-europe': { score: 70, coverageShare: 1 },
    sudan: { score: 10, coverageShare: 1 },
  });

  expect(changes).toEqual([
    ['sudan', 'Low', 'Guarded'],
    ['eastern-europe', 'High', 'Elevated'],
  ]);
});

it('ignores a change within a posture', () => {
  expect(findChanges({ sudan: { score: 38, coverageShare: 1 } })).toEqual([]);
});

it('ignores a rise that growing coverage explains', () => {
  const previousScores = { sudan: { score: 12, coverageShare: 0.3 } };

  expect(findChanges(previousScores, { collectedHours: 72 })).toEqual([]);
});
