import { Component, type ReactNode } from "react";

import { ErrorState, Screen } from "../components";
import { i18n } from "../i18n/i18n";
import type { CrashReporter } from "../services/crashReporter";

type ErrorBoundaryProps = { crashReporter: CrashReporter; children: ReactNode };
type ErrorBoundaryState = { hasFailed: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <ErrorState
          message={i18n.t("account:crashed")}
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
