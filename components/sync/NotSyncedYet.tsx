import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useAccount';
import { describeFailure } from '@/locales/failures';
import { useSyncNowMutation, useSyncStatusQuery } from '@/store/sync';
import { Banner } from '../ui/Banner';

/** On a new device, keeps an empty list from passing for a lost diary. Nothing after the first sync. */
export function NotSyncedYet() {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: status } = useSyncStatusQuery();
  const [syncNow, { isLoading: retrying }] = useSyncNowMutation();
  if (status?.succeededAt !== null) return null;
  const failure = online ? status.failure : { kind: 'offline' };
  if (!failure || retrying) return <Banner icon="cloud-download" text={t('sync.looking')} />;
  return (
    <Banner
      icon="cloud-offline"
      tint="warn"
      text={t('sync.notArrived', { reason: describeFailure(failure) })}
      action={{ label: t('common.retry'), onPress: () => void syncNow() }}
    />
  );
}
