import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const PILL_HEIGHT = 34;

const VARIANT_COLORS = {
  outlined: { background: 'surface', border: 'border', foreground: 'accent' },
  filled: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  onHero: { background: 'onHero', border: 'onHero', foreground: 'hero' },
} as const;

interface PillButtonProps extends AccessibilityProps {
  icon: IconName;
  /** Without a label the button is a circle. */
  label?: string;
  variant: keyof typeof VARIANT_COLORS;
  onPress(): void;
}

export const PillButton = ({
  icon,
  label,
  variant,
  onPress,
  ...accessibilityProps
}: PillButtonProps) => {
  const { colors } = useAppTheme();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.pill,
          label !== undefined && styles.labeledPill,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        <Icon name={icon} size={17} color={foreground} />
        {label !== undefined && (
          <AppText
            variant="secondary"
            weight="semiBold"
            color={foreground}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: PILL_HEIGHT,
    minHeight: PILL_HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  labeledPill: { paddingLeft: 10, paddingRight: spacing.md },
});
