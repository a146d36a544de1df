import { Component, type ReactNode } from "react";

import { RootErrorScreen } from "./RootErrorScreen";

/** Catches render errors. Retrying mounts the tree again, and stored data is never touched. */
export class RootErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RootErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
