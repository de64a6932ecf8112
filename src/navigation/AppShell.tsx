import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { ToastHost } from '../components/common/ToastHost';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { startScheduler } from '../store/thunks/startScheduler';
import type { Theme } from '../theme/themes';
import { ErrorBoundary } from './ErrorBoundary';

/** Runs the refresh scheduler, and hosts the navigator, sheets and toasts. */
export const AppShell = ({ children }: { children: ReactNode }) => {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(startScheduler()), [dispatch]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <DoubleTapGuard>
        <ErrorBoundary>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ErrorBoundary>
        <ToastHost position="bottom" />
      </DoubleTapGuard>
    </GestureHandlerRootView>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
