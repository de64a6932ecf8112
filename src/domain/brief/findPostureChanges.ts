import type { Posture, TheaterId } from '../../types/theater.types';
import { HOUR_MS } from '../../utils/time';
import type { CollectionPeriod } from '../theaters/evaluateTheaters';
import { POSTURES } from '../theaters/posture';

/** Feeds reach back only hours or days, so scores climb for this long after collection starts. */
const SCORE_WARM_UP_MS = 72 * HOUR_MS;

export interface VisitSnapshot {
  endedAt: number;
  /** The postures that the app showed at `endedAt`. */
  postures: Partial<Record<TheaterId, Posture>>;
}

export interface PostureChange {
  theaterId: TheaterId;
  from: Posture;
  to: Posture;
  isRise: boolean;
}

/** Returns the changes since `previousVisit`, rises first, without those that missing data would explain. */
export const findPostureChanges = (
  theaters: readonly { id: TheaterId; posture: Posture }[],
  previousVisit: VisitSnapshot,
  { collectionStartedAt, evaluatedAt }: CollectionPeriod,
): PostureChange[] => {
  if (collectionStartedAt > previousVisit.endedAt) {
    return [];
  }
  const changes = theaters.flatMap(({ id, posture: to }) => {
    const from = previousVisit.postures[id] ?? to;
    return from === to
      ? []
      : [
          {
            theaterId: id,
            from,
            to,
            isRise: POSTURES.indexOf(to) > POSTURES.indexOf(from),
          },
        ];
  });
  const isWarmingUp = evaluatedAt - collectionStartedAt < SCORE_WARM_UP_MS;
  const rises = isWarmingUp ? [] : changes.filter(change => change.isRise);
  return [...rises, ...changes.filter(change => !change.isRise)];
};
