import { Component, type PropsWithChildren } from 'react';

import { CrashScreen } from '@/components/common/crash-screen';
import type { CrashReporter } from '@/services/crash-reporter';

/** Catches render errors. Recovering mounts `children` anew, which returns to the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren<{ crashReporter: CrashReporter }>> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRecover={() => this.setState({ hasError: false })} />;
  }
}
