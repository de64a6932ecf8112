import type { TFunction } from 'i18next';
import type { Theater, TheaterId } from '../../types/theater.types';
import { formatPosture, formatRiskScore } from './formatPosture';

export const formatEventCount = (
  { eventCount7d: count, coverage }: Theater,
  t: TFunction,
): string =>
  count === 0 && coverage.isProvisional
    ? t('theaters.unknownEventCount')
    : t('theaters.eventCount', { count });

const describeFigures = (theater: Theater, t: TFunction): string[] => [
  t('theaters.scoreLabel', { score: formatRiskScore(theater) }),
  t(`theaters.trends.${theater.trend ?? 'unknown'}`),
  formatEventCount(theater, t),
];

/** Returns the screen reader label of a theater's chip or row. `theater` is null without data. */
export const describeTheater = (
  theaterId: TheaterId,
  theater: Theater | null,
  t: TFunction,
): string =>
  [
    t(`common.theaters.${theaterId}`),
    formatPosture(theater, t),
    ...(theater ? describeFigures(theater, t) : []),
  ].join('. ');
