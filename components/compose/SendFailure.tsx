import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftActions } from '@/hooks/useDraftActions';
import type { Draft } from '@/lib/compose/types';
import { describeFailure } from '@/locales/failures';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  draft: Draft;
  onRetry?: () => void;
  className?: string;
}

/** Why a draft was not sent, and what can be done about it. */
export function SendFailure({ draft, onRetry, children, className = '' }: Props) {
  const { t } = useTranslation();
  const { retry, handOver } = useDraftActions();
  const onX = handOver(draft);
  return (
    <View className={`gap-3 rounded-card bg-danger-soft p-4 ${className}`}>
      <Text role="alert" variant="label" tone="danger">
        {describeFailure(draft.failure)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {onX && (
          <Button
            compact
            className={children ? 'w-full' : 'grow'}
            variant="inverse"
            icon="open-outline"
            {...onX}
          />
        )}
        <Button
          compact
          className="grow"
          variant={onX ? 'onTint' : 'inverse'}
          label={t('common.retry')}
          onPress={onRetry ?? (() => retry(draft))}
        />
        {children}
      </View>
    </View>
  );
}
