import { Component, type PropsWithChildren, type ReactNode } from "react";

/**
 * Rethrows a render error that no other boundary caught. React Native would otherwise end the
 * process without calling the global error handler, which stores the report.
 */
export class FatalErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    setTimeout(() => {
      throw error;
    });
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
