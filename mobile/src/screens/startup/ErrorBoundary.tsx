import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

/** Retrying mounts the children again, which returns to the first screen of the current mode. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
