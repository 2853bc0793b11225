import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInboxCursorQuery, useLoadEarlierMessagesMutation } from '@/store/messages';
import { showFailure } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Where the stored messages end. More are fetched only when asked for, since each is billed. */
export function HistoryEdge() {
  const { t } = useTranslation();
  const { data: cursor } = useInboxCursorQuery();
  const [loadEarlier, { isLoading }] = useLoadEarlierMessagesMutation();
  return (
    <View className="items-center gap-3 px-6 py-3">
      {cursor?.earlierToken ? (
        <Button
          compact
          variant="soft"
          label={t('messages.earlier')}
          busy={isLoading}
          onPress={() => void loadEarlier().unwrap().catch(showFailure)}
        />
      ) : null}
      <Text variant="small" tone="muted" className="w-full max-w-xs text-center">
        {t('messages.reach')}
      </Text>
    </View>
  );
}
