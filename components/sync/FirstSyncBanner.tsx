import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useAccount';
import { useSyncProgressQuery } from '@/store/sync';
import { Card } from '../ui/Card';
import { Progress } from '../ui/Progress';
import { Row } from '../ui/Row';

/** Says why the diary is incomplete, for as long as it is being fetched. Otherwise it is nothing. */
export function FirstSyncBanner({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: progress } = useSyncProgressQuery();
  if (progress == null) return null;
  return (
    <Card className={`p-2 ${className}`}>
      <Row
        icon="cloud-download"
        label={t('sync.progress', { percent: Math.floor(progress * 100) })}
        hint={t(online ? 'sync.progressHint' : 'sync.progressOffline')}
      />
      <View className="px-2.5 pb-2.5">
        <Progress label={t('sync.states.fetching')} value={progress} />
      </View>
    </Card>
  );
}
