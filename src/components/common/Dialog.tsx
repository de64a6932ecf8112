import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import type { Theme } from '../../theme/themes';
import { AppText } from './AppText';
import { usePressFilter } from './DoubleTapGuard';
import { IconTile } from './IconTile';
import { hideToast } from './ToastHost';

interface DialogProps {
  title: string;
  symbol?: IconSymbol;
  /** Scrolls if the dialog is taller than the screen. */
  children: ReactNode;
  /** Stacked below the content, and always visible. */
  buttons: ReactNode;
  /** Drawn over the dialog and its backdrop. */
  overlay?: ReactNode;
  /** Stops a tap on the backdrop from discarding typed text. */
  ignoresBackdropPress?: boolean;
  /** Focus a field here. On Android, `autoFocus` runs before the window exists, and opens no keyboard. */
  onShow?(): void;
  onDismiss(): void;
}

/** A centered modal that is open for as long as it is mounted. */
export const Dialog = ({
  title,
  symbol,
  children,
  buttons,
  overlay,
  ignoresBackdropPress,
  onShow,
  onDismiss,
}: DialogProps) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const acceptPress = usePressFilter();

  // An earlier toast would show through the backdrop.
  useEffect(hideToast, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        focusable={false}
        disabled={ignoresBackdropPress}
        onPress={event => acceptPress(event) && onDismiss()}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.dialog,
            {
              marginTop: insets.top + spacing.lg,
              marginBottom: insets.bottom + spacing.lg,
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              {symbol && <IconTile {...symbol} size={56} />}
              <AppText variant="section" role="heading" isCentered>
                {title}
              </AppText>
            </View>
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    backdrop: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.backdrop,
    },
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
      pointerEvents: 'box-none',
    },
    dialog: {
      width: '100%',
      maxWidth: 360,
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    scroller: { flexGrow: 0 },
    content: {
      gap: spacing.md,
      paddingHorizontal: 20,
      paddingTop: spacing.xl,
      paddingBottom: spacing.xs,
    },
    heading: { alignItems: 'center', gap: spacing.md },
    buttons: { gap: spacing.sm, padding: 20, paddingTop: spacing.md },
  });
