import { memo } from 'react';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { MAX_RISK_SCORE } from '../../domain/theaters/riskScore';
import { HUES, LIGHT_COLORS, type Hue } from '../../theme/colors';
import type { Theater } from '../../types/theater.types';
import { getPostureHue } from './formatPosture';
import { buildDotPaths, projectCenter, VIEW_BOX } from './worldDots';

const DOT_PATHS = Array.from(buildDotPaths());
const DOT_DIAMETER = 0.54;
const POINT_RADIUS = { min: 0.55, max: 1.05 };
const GLOW_RADIUS = { min: 1.6, max: 7 };

const scaleRadius = ({ min, max }: typeof GLOW_RADIUS, riskScore: number) =>
  min + ((max - min) * riskScore) / MAX_RISK_SCORE;

interface DotsProps {
  path: string;
  /** Undefined outside the theaters, and without data. */
  hue: Hue | undefined;
}

const Dots = memo(({ path, hue }: DotsProps) => (
  <Path
    d={path}
    fill="none"
    stroke={hue ? HUES[hue].onDark : LIGHT_COLORS.onHeroSecondary}
    strokeOpacity={hue && hue !== 'slate' ? 0.9 : 0.4}
    strokeWidth={DOT_DIAMETER}
    strokeLinecap="round"
  />
));

const GlowGradient = memo(({ hue }: { hue: Hue }) => (
  <RadialGradient id={`glow-${hue}`}>
    <Stop offset={0} stopColor={HUES[hue].fill} stopOpacity={0.85} />
    <Stop offset={0.45} stopColor={HUES[hue].fill} stopOpacity={0.35} />
    <Stop offset={1} stopColor={HUES[hue].fill} stopOpacity={0} />
  </RadialGradient>
));

interface MarkerProps extends Pick<Theater, 'bounds' | 'riskScore'> {
  hue: Hue;
}

const Glow = memo(({ bounds, riskScore, hue }: MarkerProps) => (
  <Circle
    {...projectCenter(bounds)}
    r={scaleRadius(GLOW_RADIUS, riskScore)}
    fill={`url(#glow-${hue})`}
  />
));

const Point = memo(({ bounds, riskScore, hue }: MarkerProps) => (
  <Circle
    {...projectCenter(bounds)}
    r={scaleRadius(POINT_RADIUS, riskScore)}
    fill={HUES[hue].fill}
    stroke={LIGHT_COLORS.onHero}
    strokeWidth={0.25}
  />
));

/** The world on the hero. Each theater glows in its posture's color, and grows with its score. */
export const DottedWorld = ({ theaters }: { theaters: readonly Theater[] }) => {
  // The highest score is drawn last, on top.
  const markers = [...theaters].reverse().map(theater => ({
    id: theater.id,
    bounds: theater.bounds,
    riskScore: theater.riskScore,
    hue: getPostureHue(theater),
  }));
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${VIEW_BOX.x} ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        {Array.from(new Set(markers.map(({ hue }) => hue)), hue => (
          <GlowGradient key={hue} hue={hue} />
        ))}
      </Defs>
      {DOT_PATHS.map(([theaterId, path]) => (
        <Dots
          key={theaterId}
          path={path}
          hue={markers.find(({ id }) => id === theaterId)?.hue}
        />
      ))}
      {markers.map(({ id, ...marker }) => (
        <Glow key={id} {...marker} />
      ))}
      {markers.map(({ id, ...marker }) => (
        <Point key={id} {...marker} />
      ))}
    </Svg>
  );
};
