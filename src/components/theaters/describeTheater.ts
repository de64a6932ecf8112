import type { TFunction } from 'i18next';
import type { Theater } from '../../types/theater.types';

/** Returns the screen reader label of a theater's chip or row. */
export const describeTheater = (t: TFunction, theater: Theater): string =>
  [
    t(`common.theaters.${theater.id}`),
    t(`common.postures.${theater.posture}`),
    t('theaters.scoreLabel', { score: theater.riskScore }),
    t(
      `theaters.trends.${theater.scoreChange === null ? 'unknown' : theater.trend}`,
    ),
    t('theaters.eventCount', { count: theater.eventCount7d }),
  ].join('. ');
