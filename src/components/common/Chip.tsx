import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import type { Theme } from '../../theme/themes';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  symbol?: IconSymbol;
  trailing?: ReactNode;
  variant?: 'filled' | 'outlined' | 'selected';
  onPress(): void;
}

export const Chip = ({
  label,
  symbol,
  trailing,
  variant = 'filled',
  onPress,
  ...accessibilityProps
}: ChipProps) => {
  const styles = useThemedStyles(createStyles);
  const isSelected = variant === 'selected';
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, styles[variant]]}>
        {symbol && (
          <Icon
            name={symbol.icon}
            size={16}
            color={isSelected ? 'onAccent' : symbol.hue}
          />
        )}
        <AppText
          variant="secondary"
          weight="medium"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      flexShrink: 1,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 34,
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      borderWidth: 1,
    },
    filled: { backgroundColor: colors.control, borderColor: colors.control },
    outlined: { backgroundColor: colors.surface, borderColor: colors.border },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
    label: { flexShrink: 1 },
  });
