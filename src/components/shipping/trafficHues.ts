import type { Hue } from '../../theme/colors';
import type { Chokepoint } from '../../types/shipping.types';

/** A smaller fall is not highlighted, since weather and holidays also cause one. */
const MAX_REDUCED_CHANGE_PERCENT = -20;
const MAX_DISRUPTED_CHANGE_PERCENT = -50;

export const getTrafficHue = ({ changePercent }: Chokepoint): Hue => {
  if (changePercent <= MAX_DISRUPTED_CHANGE_PERCENT) {
    return 'red';
  }
  return changePercent <= MAX_REDUCED_CHANGE_PERCENT ? 'amber' : 'slate';
};

/** The line of usual traffic is blue, because a gray line marks a sample. */
export const getTrafficLineHue = (chokepoint: Chokepoint): Hue => {
  const hue = getTrafficHue(chokepoint);
  return hue === 'slate' ? 'blue' : hue;
};
