import { hideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Component } from 'react';

import { RecoveryScreen } from './RecoveryScreen';
import { redactError } from './redactError';

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  /** React logs the error after this method and before `componentDidCatch`. */
  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    if (!__DEV__) redactError(error);
    return { hasError: true };
  }

  /** After an error during launch, the splash screen would cover the recovery screen. */
  override componentDidCatch(): void {
    void hideAsync();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
