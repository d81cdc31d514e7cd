import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen hasArtwork>
        <ScrollContent>
          <EmptyState
            icons={['book', 'bandage', 'refresh']}
            title="Something went wrong"
            message="Fondly couldn’t show this screen. Everything you saved is still here."
          >
            <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
