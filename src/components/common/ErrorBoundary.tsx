import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from './StatusMessage';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
}

const CrashMessage = ({ onRetry }: { onRetry(): void }) => {
  const { t } = useTranslation();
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

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
