import { StyleSheet, type AccessibilityProps } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps extends AccessibilityProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  maxFontSizeMultiplier?: number;
  onPress(): void;
}

export const TextButton = ({
  label,
  color = 'accent',
  icon,
  trailingIcon,
  maxFontSizeMultiplier,
  onPress,
  ...accessibilityProps
}: TextButtonProps) => (
  <Touchable {...accessibilityProps} onPress={onPress} style={styles.button}>
    {icon && <Icon name={icon} size={16} color={color} />}
    <AppText
      variant="secondary"
      weight="semiBold"
      color={color}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={styles.label}
    >
      {label}
    </AppText>
    {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
