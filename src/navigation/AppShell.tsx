import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { ToastHost } from '../components/common/ToastHost';
import { useDependencies } from '../contexts/DependenciesContext';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { logAppError } from '../store/thunks/logAppError';
import { startScheduler } from '../store/thunks/startScheduler';
import type { Theme } from '../theme/themes';
import { ErrorBoundary } from './ErrorBoundary';

/** Runs the refresh scheduler, and hosts the navigator, sheets and toasts. */
export const AppShell = ({ children }: { children: ReactNode }) => {
  const styles = useThemedStyles(createStyles);
  const { files } = useDependencies();
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(startScheduler()), [dispatch]);

  // The app that receives a shared file can read it long after the share sheet has closed.
  useEffect(() => {
    files.removeTemporaryFiles().catch(error => dispatch(logAppError(error)));
  }, [dispatch, files]);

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
