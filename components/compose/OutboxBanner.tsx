import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useObservable } from '@/hooks/useObservable';
import {
  sentUnattended,
  useDismissLocationNoticeMutation,
  useLocationNoticeQuery,
  useSubmittedQuery,
} from '@/store/compose';
import { showToast } from '@/store/overlays';
import { Banner } from '../ui/Banner';

/** Without a word, a post that left the queue would look lost, and might be written again. */
function useSentNotice() {
  const { t } = useTranslation();
  const untold = sentUnattended(useAccount());
  const count = useObservable(untold);
  useEffect(() => {
    if (count === 0) return;
    showToast({ text: t('compose.outbox.sent', { count }) });
    untold.set(0);
  }, [count, untold, t]);
}

/** One line on posts that left Compose unsent, or nothing. */
export function OutboxBanner() {
  const { t } = useTranslation();
  const go = useGo();
  useSentNotice();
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
