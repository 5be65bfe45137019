import { Component, type ReactNode } from 'react';
import { reportError } from '@/platform/dependencies';
import { FailureScreen } from './Failure.screen';

interface ErrorBoundaryProps {
  /** A change of this value renders `children` again after an error. */
  resetKey: string | undefined;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports an error thrown while rendering, and offers to start again from the first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override componentDidUpdate(previousProps: ErrorBoundaryProps): void {
    if (this.state.hasError && previousProps.resetKey !== this.props.resetKey) this.clearError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen failure="renderError" onRetry={() => this.clearError()} />;
  }

  private clearError(): void {
    this.setState({ hasError: false });
  }
}
