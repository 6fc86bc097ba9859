import {Component, type ReactNode} from 'react';

import {FatalErrorView} from './FatalErrorView';

interface ErrorBoundaryState {
  error: unknown;
}

export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {error};
  }

  override render(): ReactNode {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <FatalErrorView
        title="Redoleaf hit a problem"
        error={this.state.error}
        onRetry={() => this.setState({error: null})}
      />
    );
  }
}
