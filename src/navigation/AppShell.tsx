import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { ToastHost } from '../components/common/ToastHost';
import { useDependencies } from '../contexts/DependenciesContext';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { errorLogged } from '../store/slices/logSlice';
import { startScheduler } from '../store/thunks/startScheduler';
import type { Theme } from '../theme/themes';
import { getErrorMessage } from '../utils/errors';
import { RootNavigator } from './RootNavigator';

/** Runs the refresh scheduler, and hosts the navigator, sheets and toasts. */
export const AppShell = () => {
  const styles = useThemedStyles(createStyles);
  const { clock } = useDependencies();
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(startScheduler()), [dispatch]);

  const handleError = (error: unknown) =>
    dispatch(
      errorLogged({
        loggedAt: clock.getNow(),
        scope: 'app',
        message: getErrorMessage(error),
      }),
    );

  return (
    <GestureHandlerRootView style={styles.root}>
      <ErrorBoundary onError={handleError}>
        <BottomSheetModalProvider>
          <RootNavigator />
        </BottomSheetModalProvider>
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
