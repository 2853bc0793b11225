import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stateOf, type SyncStatus } from '@/lib/sync/status';
import { describeFailure } from '@/locales/failures';
import { showFailure } from '@/store/overlays';
import { useSyncNowMutation, useSyncStatusQuery } from '@/store/sync';
import { Loaded } from '../ui/Loaded';
import { Progress } from '../ui/Progress';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';

const LOOKS = {
  failed: { icon: 'cloud-offline', tint: 'warn' },
  fetching: { icon: 'cloud-download', tint: 'accent' },
  waiting: { icon: 'cloud-upload', tint: 'accent' },
  never: { icon: 'cloud', tint: 'muted' },
  synced: { icon: 'cloud-done', tint: 'good' },
} as const;

function Status({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const { failure, waiting, succeededAt, progress } = status;
  const state = stateOf(status);
  const lines = [
    failure && describeFailure(failure),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    succeededAt !== null && t('sync.lastSynced', { time: succeededAt }),
  ];
  return (
    <>
      <Row
        {...LOOKS[state]}
        label={t(`sync.states.${state}`)}
        hint={lines.filter(Boolean).join('\n')}
      />
      {progress !== null && (
        <View className="px-2.5 pb-2">
          <Progress label={t('sync.states.fetching')} value={progress} />
        </View>
      )}
    </>
  );
}

/** The rows of the Sync card in Settings. */
export function SyncRows() {
  const { t } = useTranslation();
  const query = useSyncStatusQuery();
  const [syncNow, { isLoading }] = useSyncNowMutation();
  return (
    <>
      <Loaded query={query} shape="row">
        {(status) => <Status status={status} />}
      </Loaded>
      <Row
        icon="sync"
        label={t('sync.syncNow')}
        hint={t('sync.syncNowHint')}
        disabled={isLoading}
        trailing={isLoading ? <Spinner /> : null}
        onPress={() => void syncNow().unwrap().catch(showFailure)}
      />
    </>
  );
}
