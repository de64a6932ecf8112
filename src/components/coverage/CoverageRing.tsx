import Svg, { Circle } from 'react-native-svg';

const VIEW_BOX_SIZE = 22;
const STROKE_WIDTH = 4;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = (VIEW_BOX_SIZE - STROKE_WIDTH) / 2;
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
  size: number;
  color: string;
}

export const CoverageRing = ({ share, size, color }: CoverageRingProps) => (
  <Svg
    width={size}
    height={size}
    viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
    aria-hidden
  >
    <Circle {...CIRCLE_PROPS} stroke={color} strokeOpacity={0.25} />
    <Circle
      {...CIRCLE_PROPS}
      stroke={color}
      strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
    />
  </Svg>
);
