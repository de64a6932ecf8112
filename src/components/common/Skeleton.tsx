import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { radius } from '../../theme/metrics';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  color?: 'control' | 'heroControl';
}

export const SkeletonBlock = ({
  width = '100%',
  height = 12,
  color = 'control',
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
    opacity.value = withRepeat(withTiming(0.55, { duration: 900 }), -1, true);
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
