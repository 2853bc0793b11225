import { useTranslation } from 'react-i18next';
import type { Failure } from '@/lib/failure';
import { describeFailure } from '@/locales/failures';
import { Banner } from '../ui/Banner';

/** Says why the messages on screen may be behind. */
export function InboxFailure({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle"
      tint="warn"
      text={describeFailure(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      className="mx-3 mt-2"
    />
  );
}
