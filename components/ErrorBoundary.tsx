import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Catches render errors. The stores live above it, so stored data and running timers are unaffected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Your protocols, runs and counts are safe, and your timers are still running."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}
