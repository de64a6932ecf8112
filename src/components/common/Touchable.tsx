import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePressFilter } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every tap of a quick series, as a zoom button must. */
  isRepeatable?: boolean;
}

/** A button that dims while it is pressed or disabled, and ignores the second tap of a double tap. */
export const Touchable = ({
  style,
  isRepeatable,
  onPress,
  ...pressableProps
}: TouchableProps) => {
  const acceptPress = usePressFilter();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={event => {
        if (isRepeatable || acceptPress(event)) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
