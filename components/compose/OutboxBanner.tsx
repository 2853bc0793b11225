import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/useGo';
import {
  useDismissLocationNoticeMutation,
  useLocationNoticeQuery,
  useSubmittedQuery,
} from '@/store/compose';
import { Banner } from '../ui/Banner';

/** One line on posts that left Compose unsent, or nothing. */
export function OutboxBanner() {
  const { t } = useTranslation();
  const go = useGo();
  const { data: submitted = [] } = useSubmittedQuery();
  const { data: lostItsLocation } = useLocationNoticeQuery();
  const [dismiss] = useDismissLocationNoticeMutation();
  const posts = submitted.filter((draft) => !draft.conversationId);
  const failed = posts.filter((draft) => draft.status === 'failed').length;

  if (posts.length > 0)
    return (
      <Banner
        icon={failed ? 'alert-circle' : 'time'}
        tint={failed ? 'danger' : 'accent'}
        text={t(`compose.outbox.${failed ? 'failed' : 'queued'}`, {
          count: failed || posts.length,
        })}
        action={{ label: t('compose.outbox.review'), onPress: () => go('Drafts') }}
        className="mx-3 mt-2"
      />
    );
  if (!lostItsLocation) return null;
  return (
    <Banner
      icon="location-outline"
      tint="warn"
      text={t('compose.postedWithoutLocation')}
      action={{ label: t('common.close'), onPress: () => void dismiss() }}
      className="mx-3 mt-2"
    />
  );
}
