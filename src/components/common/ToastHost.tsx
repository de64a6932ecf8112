import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

/** Keeps a toast above the tab bar and above a screen's bottom button. */
const BOTTOM_BAR_CLEARANCE = 80;

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Shows a toast in the most recently mounted host. `top` keeps it clear of the keyboard. */
export const showToast = ({
  position = 'bottom',
  ...content
}: ToastContent & { position?: 'top' | 'bottom' }): void => {
  Toast.show({
    type: 'message',
    position,
    visibilityTime: content.action ? 8000 : 3500,
    props: content,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
};

const MessageToast = ({ message, action }: ToastContent) => {
  const styles = useThemedStyles(createStyles);
  const handleActionPress = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={styles.toast}>
      <AppText color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="background"
          onPress={handleActionPress}
        />
      )}
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  // The library renders its current type even while no toast is visible.
  none: () => null,
  message: ({ props }) => <MessageToast {...props} />,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="none"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.control,
      backgroundColor: colors.text,
      boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: 14 },
  });
