import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { usePlatform, type CrashReporter } from '../../platform';
import { CenteredPage } from './components/CenteredPage';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const restartAtHome = () => {
    device.clearLocation();
    onRestart();
  };
  return (
    <CenteredPage>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('auth.crash.title')}
        message={t('auth.crash.message')}
        action={{ label: t('auth.crash.restart'), onPress: restartAtHome }}
      />
    </CenteredPage>
  );
}

/** Reports a rendering error and offers to mount `children` again. Sync goes on meanwhile. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.recordError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
