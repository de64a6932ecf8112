import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { PullToRefresh } from './PullToRefresh';
import { useIsTabScreen } from './ScreenLayout';

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Content on the navy background, which continues a hero top bar. */
  hero?: ReactNode;
  /** How far the navy background extends behind the first child. */
  heroOverlap?: number;
  isRefreshable?: boolean;
  children: ReactNode;
}

/** The padded, scrolling body of a screen. Its children are spaced evenly. */
export const ScrollContent = ({
  hero,
  heroOverlap = 0,
  isRefreshable,
  children,
  onScroll,
}: ScrollContentProps) => {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const hasHero = hero !== undefined;

  return (
    <View style={styles.container}>
      {/* iOS reveals this area when the reader pulls past the top. */}
      {hasHero && (
        <View style={[styles.heroExtension, styles.overscrollArea]} />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        scrollEventThrottle={32}
        onScroll={onScroll}
        contentContainerStyle={styles.content}
        refreshControl={
          isRefreshable ? (
            <PullToRefresh
              tintColor={hasHero ? colors.onHero : colors.secondaryText}
            />
          ) : undefined
        }
      >
        {hasHero && <View style={styles.hero}>{hero}</View>}
        <View
          style={[styles.body, { paddingBottom: spacing.lg + bottomInset }]}
        >
          {heroOverlap > 0 && (
            <View
              style={[
                styles.heroExtension,
                { height: spacing.lg + heroOverlap },
              ]}
            />
          )}
          {children}
        </View>
      </ScrollView>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: { flexGrow: 1 },
    hero: { paddingHorizontal: spacing.lg, backgroundColor: colors.hero },
    heroExtension: {
      position: 'absolute',
      // Covers the hairline that a fractional hero height leaves.
      top: -1,
      left: 0,
      right: 0,
      backgroundColor: colors.hero,
    },
    overscrollArea: { height: '50%' },
    body: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
      backgroundColor: colors.background,
    },
  });
