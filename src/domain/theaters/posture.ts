import type { Posture } from '../../types/theater.types';
import { MAX_RISK_SCORE } from './riskScore';

/** In ascending order. */
export const POSTURES: readonly Posture[] = [
  'Low',
  'Guarded',
  'Elevated',
  'High',
  'Severe',
];

const BAND_WIDTH = MAX_RISK_SCORE / POSTURES.length;

export const getPosture = (riskScore: number): Posture =>
  POSTURES[Math.min(Math.floor(riskScore / BAND_WIDTH), POSTURES.length - 1)];

/** Returns the inclusive score range of `posture`. */
export const getPostureBand = (posture: Posture) => {
  const minScore = POSTURES.indexOf(posture) * BAND_WIDTH;
  return {
    minScore,
    maxScore: posture === 'Severe' ? MAX_RISK_SCORE : minScore + BAND_WIDTH - 1,
  };
};
