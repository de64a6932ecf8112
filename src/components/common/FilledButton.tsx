import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  neutral: { background: 'control', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
} as const;

interface FilledButtonProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export const FilledButton = ({
  label,
  variant = 'primary',
  trailingIcon,
  isDisabled,
  isBusy,
  onPress,
}: FilledButtonProps) => {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      <AppText
        variant="headline"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={foreground} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
