import { POSTURE_HUES, type IconName } from '../../theme/symbols';
import type { Theater, Trend } from '../../types/theater.types';
import { Icon } from '../common/Icon';

const TREND_ICONS: Record<Trend, IconName> = {
  up: 'arrow-top-right',
  flat: 'arrow-right',
  down: 'arrow-bottom-right',
};

interface TrendArrowProps {
  theater: Theater;
  size: number;
}

/** Gray while the trend is unknown. */
export const TrendArrow = ({ theater, size }: TrendArrowProps) => (
  <Icon
    name={TREND_ICONS[theater.trend]}
    size={size}
    color={
      theater.scoreChange === null
        ? 'secondaryText'
        : POSTURE_HUES[theater.posture]
    }
  />
);
