import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen failure="render" onRetry={() => this.setState({ hasError: false })} />;
  }
}
