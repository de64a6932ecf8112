import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { SECOND_MS } from '../../utils/time';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

/** Keeps a toast above the tab bar and above a screen's bottom button. */
const BOTTOM_BAR_CLEARANCE = 80;

const TOAST_DURATION_MS = 3.5 * SECOND_MS;
export const ACTION_TOAST_DURATION_MS = 8 * SECOND_MS;

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Shows a toast in the most recently mounted host. */
export const showToast = (content: ToastContent): void => {
  Toast.show({
    type: 'message',
    visibilityTime: content.action
      ? ACTION_TOAST_DURATION_MS
      : TOAST_DURATION_MS,
    props: content,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
};

export const hideToast = (): void => Toast.hide();

const MessageToast = ({
  message,
  action,
  isVisible,
}: ToastContent & { isVisible: boolean }) => {
  const styles = useThemedStyles(createStyles);
  const handleActionPress = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <AppText
        color="background"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && isVisible && (
        <TextButton
          label={action.label}
          color="background"
          onPress={handleActionPress}
        />
      )}
    </View>
  );
};

// The library keeps the last toast, or at first its default type, mounted off screen.
const TOAST_CONFIG: ToastConfig = {
  none: () => null,
  message: ({ props, isVisible }) => (
    <MessageToast {...props} isVisible={isVisible} />
  ),
};

export const ToastHost = ({ position }: { position: 'top' | 'bottom' }) => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="none"
      position={position}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
};

/** A toast with its own host, since a native modal covers the app's. It appears on mount, clear of the keyboard. */
export const ModalToast = ({ message }: { message: string }) => {
  useEffect(() => showToast({ message }), [message]);
  return <ToastHost position="top" />;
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
