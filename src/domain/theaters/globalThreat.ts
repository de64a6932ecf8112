import type { Coverage } from '../../types/coverage.types';
import type {
  PostureRating,
  Theater,
  TheaterId,
} from '../../types/theater.types';
import { getPosture } from './posture';

const MAX_DRIVER_SCORE_GAP = 10;
const MIN_ACTIVE_CONFLICT_EVENT_COUNT = 3;

interface GlobalThreat extends PostureRating {
  /** The theaters that have that level and a score within 10 of the maximum. */
  driverIds: TheaterId[];
}

/** `theaters` is sorted by score, highest first. */
export const computeGlobalThreat = (
  theaters: readonly Theater[],
  worldCoverage: Coverage,
): GlobalThreat => {
  const maxScore = theaters[0].riskScore;
  // Posture is monotonic in the score, so no theater near the maximum has a higher one.
  const level = getPosture(maxScore);
  const drivers = theaters.filter(
    ({ posture, riskScore }) =>
      posture === level &&
      riskScore > 0 &&
      maxScore - riskScore <= MAX_DRIVER_SCORE_GAP,
  );
  return {
    posture: level,
    coverage: worldCoverage.isProvisional
      ? worldCoverage
      : theaters[0].coverage,
    hasWar: theaters.some(theater => theater.hasWar),
    driverIds: drivers.map(({ id }) => id),
  };
};

export const hasActiveConflict = ({ conflictCount72h }: Theater): boolean =>
  conflictCount72h >= MIN_ACTIVE_CONFLICT_EVENT_COUNT;
