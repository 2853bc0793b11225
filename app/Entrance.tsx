import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockGate } from '@/components/lock/LockGate';
import { deferred } from '@/components/ui/deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/Loaded';
import { Mark } from '@/components/ui/Mark';
import { ReturnToWelcome, useAccounts } from '@/hooks/useAccount';
import { useObservable } from '@/hooks/useObservable';
import type { Store } from '@/store/store';
import { OpenedAccount } from './OpenedAccount';

const Welcome = deferred(() => import('./welcome/WelcomeScreen'));

/** Chooses between Welcome and the app, by the state of the account. */
export function Entrance({ store, started }: { store: Store; started: boolean }) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const state = useObservable(accounts.state);
  const [readingDiary, setReadingDiary] = useState(false);

  if (state.status === 'waiting') {
    return (
      <EmptyState
        icon="browsers"
        title={t('common.otherTab.title')}
        hint={t('common.otherTab.hint')}
        action={{ label: t('common.otherTab.action'), onPress: () => void accounts.takeOver() }}
      />
    );
  }
  if (state.status === 'opening' || !started) {
    return (
      <View className="flex-1 items-center justify-center">
        <Mark size={96} />
      </View>
    );
  }
  if (state.status === 'failed')
    return <ErrorState error={state.failure} onRetry={() => void accounts.restore()} />;
  if (state.status === 'signedOut') return <Welcome />;

  const lost = state.status === 'lost';
  if (lost && !readingDiary) return <Welcome onOpenDiary={() => setReadingDiary(true)} />;
  return (
    <ReturnToWelcome value={lost ? () => setReadingDiary(false) : null}>
      <LockGate>
        <OpenedAccount key={state.context.user.id} context={state.context} store={store} />
      </LockGate>
    </ReturnToWelcome>
  );
}
