import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcceptOffersMutation, useDeclineOffersMutation } from '@/store/collections';
import { showFailure } from '@/store/overlays';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function OfferCard({ id, count }: { id: string; count: number }) {
  const { t } = useTranslation();
  const [accept, { isLoading }] = useAcceptOffersMutation();
  const [decline] = useDeclineOffersMutation();
  return (
    <Card className="gap-3 p-5">
      <Text>{t('collections.detail.offer', { count })}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          busy={isLoading}
          label={t('collections.detail.accept', { count })}
          onPress={() => accept(id).unwrap().catch(showFailure)}
        />
        <Button
          compact
          variant="quiet"
          label={t('collections.detail.decline')}
          onPress={() => decline(id).unwrap().catch(showFailure)}
        />
      </View>
    </Card>
  );
}
