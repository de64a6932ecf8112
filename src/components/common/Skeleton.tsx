import { useEffect, type ReactNode } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { radius } from '../../theme/metrics';

/** Outlasts the longest request timeout. An endless pulse would keep running in a hidden tab. */
const PULSE_COUNT = 40;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  color?: 'skeleton' | 'heroControl';
}

export const SkeletonBlock = ({
  width = '100%',
  height = 12,
  color = 'skeleton',
}: SkeletonBlockProps) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.tile,
        backgroundColor: colors[color],
      }}
    />
  );
};

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Announces loading and pulses its blocks. Reanimated omits the pulse under reduced motion. */
export const Skeleton = ({ style, children }: SkeletonProps) => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.6, { duration: 900 }),
      PULSE_COUNT,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
};
