import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n/i18n';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Shown below Retry, for an error that repeats. */
  exitAction?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={i18n.t('navigation:crash.title')}
        hint={i18n.t('navigation:crash.hint')}
        action={{
          label: i18n.t('actions.retry'),
          icon: 'refresh',
          onPress: () => this.setState({ hasError: false }),
        }}
      >
        {this.props.exitAction}
      </EmptyState>
    );
  }
}
