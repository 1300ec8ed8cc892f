import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../ui';

/** Keeps a failure to the one screen that it happened on. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen footer={<Button label="Try again" onPress={() => this.setState({ failed: false })} />}>
        <EmptyState
          icon={CircleAlert}
          title="This screen didn’t open"
          message="Everything you’ve saved is still here. Try again, or close the app and open it again."
        />
      </Screen>
    );
  }
}
