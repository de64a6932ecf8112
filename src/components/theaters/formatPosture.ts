import type { TFunction } from 'i18next';
import { hasTooLittleData } from '../../domain/coverage/computeCoverage';
import type { Hue } from '../../theme/colors';
import { POSTURE_HUES } from '../../theme/symbols';
import type { PostureRating, Theater } from '../../types/theater.types';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

const formatLow = ({ coverage, hasWar }: PostureRating, t: TFunction) => {
  if (hasTooLittleData(coverage)) {
    return t('theaters.rating.tooLittleData');
  }
  const posture = t(
    coverage.isProvisional ? 'theaters.rating.lowSoFar' : 'common.postures.Low',
  );
  return hasWar ? t('theaters.rating.ongoingWar', { posture }) : posture;
};

/** "High", "At least Guarded" or "Low · ongoing war". `rating` is null without data. */
export const formatPosture = (
  rating: PostureRating | null,
  t: TFunction,
): string => {
  if (rating === null) {
    return t('common.noData');
  }
  if (rating.posture === 'Low') {
    return formatLow(rating, t);
  }
  const posture = t(`common.postures.${rating.posture}`);
  return rating.coverage.isProvisional && rating.posture !== 'Severe'
    ? t('theaters.rating.atLeast', { posture })
    : posture;
};

/** Green needs complete coverage, and no war. */
export const getPostureHue = (rating: PostureRating | null): Hue =>
  rating === null ||
  (rating.posture === 'Low' && (rating.coverage.isProvisional || rating.hasWar))
    ? 'slate'
    : POSTURE_HUES[rating.posture];

/** A provisional score of 0 is a dash. */
export const formatRiskScore = (theater: Theater | null): string =>
  theater === null ||
  (theater.riskScore === 0 && theater.coverage.isProvisional)
    ? UNKNOWN_FIGURE.value
    : String(theater.riskScore);
