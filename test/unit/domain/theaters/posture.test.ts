import {
  getPosture,
  getPostureBand,
} from '../../../../src/domain/theaters/posture';

it.each([
  ['Low', 0, 19],
  ['Guarded', 20, 39],
  ['Elevated', 40, 59],
  ['High', 60, 79],
  ['Severe', 80, 100],
] as const)('%s spans the scores %i to %i', (posture, minScore, maxScore) => {
  expect(getPosture(minScore)).toBe(posture);
  expect(getPosture(maxScore)).toBe(posture);
  expect(getPostureBand(posture)).toEqual({ minScore, maxScore });
});
