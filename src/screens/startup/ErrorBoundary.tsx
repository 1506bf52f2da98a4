import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../../device/crash-reporter';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Restarting remounts the screens only: the outbox keeps sending throughout. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen kind="crash" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
