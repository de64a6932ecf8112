import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { Hue } from '../../theme/colors';

const SIZE = 22;
const STROKE_WIDTH = 3.5;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface CoverageRingProps {
  /** From 0 to 1. */
  share: number;
  hue: Hue;
}

export const CoverageRing = ({ share, hue }: CoverageRingProps) => {
  const { colors, hues } = useAppTheme();
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Circle {...CIRCLE_PROPS} stroke={colors.skeleton} />
      <Circle
        {...CIRCLE_PROPS}
        stroke={hues[hue].fill}
        strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
};
