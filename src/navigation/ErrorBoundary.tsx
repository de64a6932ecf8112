import { Component, useEffect, type ReactNode } from 'react';
import { StatusMessage } from '../components/common/StatusMessage';
import { useTranslation } from '../contexts/TranslationContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { useStatusBarStyle } from '../hooks/useStatusBarStyle';
import { logAppError } from '../store/thunks/logAppError';
import { getErrorMessage } from '../utils/errors';

interface CrashMessageProps {
  errorMessage: string;
  onRetry(): void;
}

const CrashMessage = ({ errorMessage, onRetry }: CrashMessageProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(
    () => dispatch(logAppError(errorMessage)),
    [dispatch, errorMessage],
  );

  useStatusBarStyle();

  return (
    <StatusMessage
      icon="alert-circle-outline"
      hue="red"
      title={t('common.errors.crashTitle')}
      message={t('common.errors.crashMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

interface ErrorBoundaryState {
  errorMessage: string | null;
}

/** Writes a rendering error to the local log, and offers to mount its children again. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  render() {
    const { errorMessage } = this.state;
    return errorMessage === null ? (
      this.props.children
    ) : (
      <CrashMessage
        errorMessage={errorMessage}
        onRetry={() => this.setState({ errorMessage: null })}
      />
    );
  }
}
