import type { TFunction } from 'i18next';
import type { Theater, TheaterId } from '../../types/theater.types';

export const formatPosture = (t: TFunction, theater: Theater | null): string =>
  t(theater ? `common.postures.${theater.posture}` : 'common.noData');

const describeFigures = (t: TFunction, theater: Theater): string[] => [
  t('theaters.scoreLabel', { score: theater.riskScore }),
  t(
    `theaters.trends.${theater.scoreChange === null ? 'unknown' : theater.trend}`,
  ),
  t('theaters.eventCount', { count: theater.eventCount7d }),
];

/** Returns the screen reader label of a theater's chip or row. `theater` is null without data. */
export const describeTheater = (
  t: TFunction,
  theaterId: TheaterId,
  theater: Theater | null,
): string =>
  [
    t(`common.theaters.${theaterId}`),
    formatPosture(t, theater),
    ...(theater ? describeFigures(t, theater) : []),
  ].join('. ');
