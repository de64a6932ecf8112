import type {
  CoveredScore,
  Posture,
  Theater,
  TheaterId,
} from '../../types/theater.types';
import { computeTrend, type CompareScores } from '../theaters/computeTrend';
import { getPosture } from '../theaters/posture';

export type TheaterScores = Partial<Record<TheaterId, CoveredScore>>;

export interface PostureChange {
  theater: Theater;
  previousPosture: Posture;
  isRise: boolean;
}

const compareByPosture: CompareScores = (previous, current) => {
  if (getPosture(previous) === getPosture(current)) {
    return 'flat';
  }
  return current > previous ? 'up' : 'down';
};

/** Returns the changes since `previousScores`, rises first, without those that missing news could explain. */
export const findPostureChanges = (
  theaters: readonly Theater[],
  previousScores: TheaterScores,
): PostureChange[] =>
  theaters
    .flatMap(theater => {
      const previous = previousScores[theater.id];
      const trend =
        previous && computeTrend({ ...theater, previous }, compareByPosture);
      return previous && (trend === 'up' || trend === 'down')
        ? {
            theater,
            previousPosture: getPosture(previous.score),
            isRise: trend === 'up',
          }
        : [];
    })
    .sort((a, b) => Number(b.isRise) - Number(a.isRise));
