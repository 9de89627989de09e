import { Component, type PropsWithChildren } from 'react';

import { FailureNotice } from './FailureNotice';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureNotice operation="render" onRetry={() => this.setState({ hasError: false })} />;
  }
}
