import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';
import { YStack } from './Stacks.js';

function CrashNotice({ onReset }) {
  const { t } = useTranslation('sync');
  return (
    <YStack flex={1} backgroundColor="$background">
      <EmptyState
        role="alert"
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onAction={onReset}
      />
    </YStack>
  );
}

/**
 * Passes a render error to `onError`, and offers to mount `children` again. Drafts live in the account store,
 * outside React, so they survive.
 *
 * @augments {Component<{ onError(error: Error): void, children: import('react').ReactNode }>}
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
