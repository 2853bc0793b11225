import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '@/locales/failures';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  hasOlder: boolean;
  loading: boolean;
  error: unknown;
  onLoad: () => void;
}

/** The old end of a feed. */
export function FeedEnd({ hasOlder, loading, error, onLoad }: Props) {
  const { t } = useTranslation();
  const note = hasOlder ? Boolean(error) && describeFailure(error) : t('timeline.end');
  return (
    <View className="min-h-20 items-center justify-center gap-3 px-6 py-4">
      {note && (
        <Text variant="small" tone="muted" className="text-center">
          {note}
        </Text>
      )}
      {hasOlder && (
        <Button
          compact
          variant="quiet"
          label={t('timeline.older')}
          busy={loading}
          onPress={onLoad}
        />
      )}
    </View>
  );
}
