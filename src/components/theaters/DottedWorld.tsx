import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import { POSTURES } from '../../domain/theaters/posture';
import { MAX_RISK_SCORE } from '../../domain/theaters/riskScore';
import { HUES } from '../../theme/colors';
import { POSTURE_HUES } from '../../theme/symbols';
import type { Posture, Theater } from '../../types/theater.types';
import { buildDotPaths, projectBounds, projectCenter } from './worldDots';

/** Omits the Pacific and the Arctic, which hold no theater. */
const VIEW_BOX = projectBounds({
  minLat: -52.5,
  minLon: -135,
  maxLat: 75,
  maxLon: 165,
});
const DOT_PATHS = Array.from(buildDotPaths());
const DOT_DIAMETER = 0.54;
const POINT_RADIUS = { min: 0.55, max: 1.05 };
const GLOW_RADIUS = { min: 1.6, max: 7 };

const scaleRadius = ({ min, max }: typeof GLOW_RADIUS, riskScore: number) =>
  min + ((max - min) * riskScore) / MAX_RISK_SCORE;

interface DotsProps {
  path: string;
  /** Undefined outside the theaters, and without data. */
  posture: Posture | undefined;
}

const Dots = memo(({ path, posture }: DotsProps) => {
  const { colors } = useAppTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={
        posture ? HUES[POSTURE_HUES[posture]].onDark : colors.onHeroSecondary
      }
      strokeOpacity={posture ? 0.9 : 0.4}
      strokeWidth={DOT_DIAMETER}
      strokeLinecap="round"
    />
  );
});

/** The world on the hero. Each theater glows in its posture's color, and grows with its score. */
export const DottedWorld = ({ theaters }: { theaters: readonly Theater[] }) => {
  const { colors, hues } = useAppTheme();
  // The highest score is drawn last, on top.
  const points = [...theaters].reverse();
  return (
    <View style={styles.world}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${VIEW_BOX.x} ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Defs>
          {POSTURES.map(posture => {
            const { fill } = hues[POSTURE_HUES[posture]];
            return (
              <RadialGradient key={posture} id={`glow${posture}`}>
                <Stop offset={0} stopColor={fill} stopOpacity={0.85} />
                <Stop offset={0.45} stopColor={fill} stopOpacity={0.35} />
                <Stop offset={1} stopColor={fill} stopOpacity={0} />
              </RadialGradient>
            );
          })}
        </Defs>
        {DOT_PATHS.map(([theaterId, path]) => (
          <Dots
            key={theaterId}
            path={path}
            posture={theaters.find(({ id }) => id === theaterId)?.posture}
          />
        ))}
        {points.map(({ id, bounds, posture, riskScore }) => (
          <Circle
            key={id}
            {...projectCenter(bounds)}
            r={scaleRadius(GLOW_RADIUS, riskScore)}
            fill={`url(#glow${posture})`}
          />
        ))}
        {points.map(({ id, bounds, posture, riskScore }) => (
          <Circle
            key={id}
            {...projectCenter(bounds)}
            r={scaleRadius(POINT_RADIUS, riskScore)}
            fill={hues[POSTURE_HUES[posture]].fill}
            stroke={colors.onHero}
            strokeWidth={0.25}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  world: { width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
