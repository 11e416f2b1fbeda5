import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultScreen } from './ResultScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError?: (error: Error) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that threw while rendering with a retry screen. It needs a SafeAreaProvider. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

export function CrashScreen({ onRetry }: { onRetry: () => void }): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ResultScreen
      tone="danger"
      icon="alert"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      primaryAction={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
