import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';
import { FloatingPanel } from './FloatingPanel';

interface MapNoticeProps {
  message: string;
  detail?: string;
  /** Replaces the warning icon with a spinner. */
  isBusy?: boolean;
  action?: { label: string; onPress(): void };
}

export const MapNotice = ({
  message,
  detail,
  isBusy,
  action,
}: MapNoticeProps) => {
  const { colors } = useAppTheme();
  return (
    <FloatingPanel style={styles.notice}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
      ) : (
        <Icon name="alert-outline" color="amber" />
      )}
      <View accessible aria-live="polite" style={styles.message}>
        <AppText
          variant="secondary"
          weight="semiBold"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {detail}
          </AppText>
        )}
      </View>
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
