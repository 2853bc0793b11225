import '../global.css';
import '@/locales/i18n';
import { useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { loadIcons } from '@/components/ui/Icon';
import { InputRoot } from '@/components/ui/InputRoot';
import { MenuHost } from '@/components/ui/MenuHost';
import { Recovery } from '@/components/ui/Recovery';
import { Theme } from '@/components/ui/theme/Theme';
import { ToastHost } from '@/components/ui/ToastHost';
import { AccountsProvider } from '@/hooks/useAccount';
import type { Accounts } from '@/services/accounts/types';
import type { Store } from '@/store/store';
import { preloadTimeline } from '@/store/timeline';
import { Entrance } from './Entrance';
import { warmUp } from './warmUp';

interface Props {
  accounts: Accounts;
  store: Store;
  /** Settles once the preferences are read and the account is restored. */
  ready: Promise<unknown>;
}

export function App({ accounts, store, ready }: Props) {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    void loadIcons();
    warmUp();
    void ready.then(() => preloadTimeline(store)).then(() => setStarted(true));
  }, [ready, store]);

  return (
    <Provider store={store}>
      <AccountsProvider value={accounts}>
        <InputRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Theme>
              <SafeAreaView edges={['left', 'right']} className="flex-1 bg-page">
                <Recovery>
                  <Entrance store={store} started={started} />
                </Recovery>
              </SafeAreaView>
              <MenuHost />
              <ToastHost />
            </Theme>
          </SafeAreaProvider>
        </InputRoot>
      </AccountsProvider>
    </Provider>
  );
}
