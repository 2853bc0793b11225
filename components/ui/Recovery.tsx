import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { i18n } from '@/locales/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Keeps a crash to the screen that it happened in. */
export class Recovery extends Component<PropsWithChildren<{ onLeave?: () => void }>> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    const { children, onLeave } = this.props;
    if (!this.state.crashed) return children;
    return (
      <View className="flex-1 bg-page">
        <EmptyState
          icon="bandage"
          title={i18n.t('common.crashed.title')}
          hint={i18n.t('common.crashed.hint')}
          action={{
            label: i18n.t('common.crashed.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        >
          {onLeave && (
            <Button compact variant="quiet" label={i18n.t('common.back')} onPress={onLeave} />
          )}
        </EmptyState>
      </View>
    );
  }
}
