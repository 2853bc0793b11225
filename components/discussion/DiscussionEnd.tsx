import { useTranslation } from 'react-i18next';
import type { DiscussionState } from '@/hooks/useDiscussion';
import { useNow } from '@/hooks/useNow';
import type { Discussion } from '@/lib/discussion/types';
import { SEARCH_REACH_MS } from '@/lib/search/reach';
import { describeFailure } from '@/locales/failures';
import { Banner, RetryBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loaded';

interface Props {
  discussion: Discussion;
  state: DiscussionState;
}

/** Says why the list ends where it does, so that missing replies never pass for none. */
export function DiscussionEnd({ discussion, state }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { post, progress, unseenCount } = discussion;
  const { tab, error, loading } = state;
  const isEmpty = (tab === 'thread' ? discussion.replies : discussion.reactions).length === 0;
  const sources = tab === 'thread' ? [progress.replies] : [progress.replies, progress.quotes];

  if (loading && sources.includes('none')) return <Loading className="" />;
  if (error)
    return (
      <RetryBanner
        text={t(`discussion.incomplete.${tab}`, { reason: describeFailure(error) })}
        onRetry={state.refresh}
      />
    );
  if (sources.includes('some'))
    return (
      <Button
        variant="soft"
        compact
        busy={state.loadingMore}
        label={t(`discussion.more.${tab}`)}
        onPress={state.loadMore}
      />
    );
  if (unseenCount > 0) {
    const reason = post.createdAt < now - SEARCH_REACH_MS ? 'tooOld' : 'withheld';
    const text = t(`discussion.${reason}`, { count: unseenCount });
    return <Banner icon="information-circle" tint="muted" text={text} />;
  }
  if (!isEmpty) return null;
  return (
    <EmptyState
      icon={tab === 'thread' ? 'chatbubbles' : 'people'}
      title={t(`discussion.empty.${tab}.title`)}
      hint={t(`discussion.empty.${tab}.hint`)}
    />
  );
}
