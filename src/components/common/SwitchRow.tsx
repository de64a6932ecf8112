import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress'> {
  isOn: boolean;
  onToggle(): void;
}

/** A row that is one switch as a whole. `trailing` goes before its track. */
export const SwitchRow = ({
  isOn,
  onToggle,
  trailing,
  ...rowProps
}: SwitchRowProps) => {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={onToggle}
      trailing={
        <>
          {trailing}
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </>
      }
    />
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: 46,
      padding: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.switchTrack,
    },
    activeTrack: { backgroundColor: colors.accent },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.pill,
      backgroundColor: colors.switchThumb,
    },
  });
