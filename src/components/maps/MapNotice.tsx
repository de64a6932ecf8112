import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';
import { FloatingPanel } from './FloatingPanel';

interface MapNoticeProps {
  message: string;
  /** Replaces the warning icon with a spinner. */
  isBusy?: boolean;
  action?: { label: string; onPress(): void };
}

export const MapNotice = ({ message, isBusy, action }: MapNoticeProps) => {
  const { colors } = useAppTheme();
  return (
    <FloatingPanel style={styles.notice}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
      ) : (
        <Icon name="alert-outline" color="amber" />
      )}
      <AppText
        variant="headline"
        weight="medium"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </FloatingPanel>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
