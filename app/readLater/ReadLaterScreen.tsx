import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectedAccounts } from '@/components/readLater/ConnectedAccounts';
import { ConnectForm } from '@/components/readLater/ConnectForm';
import { RetryBanner } from '@/components/ui/Banner';
import { Body } from '@/components/ui/Body';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useOnline } from '@/hooks/useAccount';
import { describeFailure } from '@/locales/failures';
import { secrets } from '@/platform/secrets';
import {
  useConnectReadLaterMutation,
  useReadLaterAccountsQuery,
  useRefreshReadLaterMutation,
  useRemoveReadLaterMutation,
} from '@/store/readLater';

export default function ReadLaterScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const query = useReadLaterAccountsQuery(secrets);
  const [refresh, { error }] = useRefreshReadLaterMutation();
  const [connect] = useConnectReadLaterMutation();
  const [remove] = useRemoveReadLaterMutation();

  useEffect(() => {
    if (online) void refresh(secrets);
  }, [online, refresh]);

  return (
    <Screen title={t('readLater.title')} subtitle={t('readLater.subtitle')}>
      <Body>
        {online && error && (
          <RetryBanner text={describeFailure(error)} onRetry={() => void refresh(secrets)} />
        )}
        <Section title={t('readLater.connected')}>
          <Loaded query={query} shape="row">
            {(accounts) => (
              <ConnectedAccounts
                accounts={accounts}
                onRemove={(handle) => remove({ secrets, handle }).unwrap()}
              />
            )}
          </Loaded>
        </Section>
        <ConnectForm onConnect={(form) => connect({ secrets, form }).unwrap()} />
      </Body>
    </Screen>
  );
}
