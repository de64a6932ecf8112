import { getChangeSign } from '../../domain/markets/priceChange';
import type { Hue } from '../../theme/colors';
import type { ColorName } from '../../theme/themes';

/** A zero or unknown change is blue, because gray marks a sample. */
export const getChangeHue = (changePct: number | null): Hue => {
  const sign = getChangeSign(changePct);
  if (sign === 0) {
    return 'blue';
  }
  return sign > 0 ? 'green' : 'red';
};

export const getChangeTextColor = (changePct: number | null): ColorName =>
  getChangeSign(changePct) === 0 ? 'secondaryText' : getChangeHue(changePct);
