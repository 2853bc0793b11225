import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccounts } from '@/hooks/useAccount';
import { useObservable } from '@/hooks/useObservable';
import { describeFailure } from '@/locales/failures';

export function SignInPanel({ onOpenDiary }: { onOpenDiary?: () => void }) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const attempt = useObservable(accounts.attempt);
  const state = useObservable(accounts.state);
  const erased = state.status === 'lost' && state.erased;
  const failed = attempt.status === 'failed';
  return (
    <View className="gap-3">
      {failed && (
        <View
          role="alert"
          aria-live="assertive"
          className="flex-row items-center gap-3 rounded-card bg-danger-soft p-4"
        >
          <Icon name="alert-circle" size={22} tone="danger" />
          <View className="flex-1 gap-0.5">
            <Text variant="name" tone="danger">
              {t('session.incomplete')}
            </Text>
            <Text variant="small" tone="danger">
              {describeFailure(attempt.failure)}
            </Text>
          </View>
        </View>
      )}
      {erased && <Banner icon="checkmark-circle" tint="good" text={t('session.erase.done')} />}
      {onOpenDiary && !failed && !erased && (
        <Banner icon="key" tint="warn" text={t('session.lost')} />
      )}
      <Button
        label={t(failed ? 'common.retry' : 'session.connect')}
        icon={failed ? 'refresh' : 'log-in'}
        busy={attempt.status === 'pending'}
        onPress={() => void accounts.signIn()}
      />
      {onOpenDiary && (
        <Button variant="soft" icon="book" label={t('session.openDiary')} onPress={onOpenDiary} />
      )}
    </View>
  );
}
