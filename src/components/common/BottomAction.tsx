import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';

/** The bar below a screen's scrolling content, which holds its main button. */
export const BottomAction = ({ children }: { children: ReactNode }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
