import { useTranslation } from 'react-i18next';
import { DiscussionList } from '@/components/discussion/DiscussionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState, Loading } from '@/components/ui/Loaded';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useDiscussion, type DiscussionState } from '@/hooks/useDiscussion';
import { useLookup } from '@/hooks/useLookup';
import { postMarks } from '@/store/posts';

function Content({ id, state }: { id: string; state: DiscussionState }) {
  const { t } = useTranslation();
  const { currentData: discussion, isFetching } = state.saved;
  const error = state.saved.error ?? state.error;
  const deletedHere = useLookup(postMarks, discussion?.post.firstId ?? id)?.deletedAt;

  if (discussion && !deletedHere)
    return <DiscussionList key={id} discussion={discussion} state={state} />;
  const reason = deletedHere ? 'postDeleted' : error && 'kind' in error && error.kind;
  if (reason === 'postDeleted' || reason === 'postProtected')
    return (
      <EmptyState
        icon="eye-off"
        title={t('discussion.unavailable')}
        hint={t(`failures.${reason}`)}
      />
    );
  return error && !isFetching ? <ErrorState error={error} onRetry={state.refresh} /> : <Loading />;
}

export default function PostScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const state = useDiscussion(id);
  return (
    <Screen
      title={t('discussion.title')}
      actions={<RefreshButton busy={state.loading} onPress={state.refresh} />}
    >
      <Content id={id} state={state} />
    </Screen>
  );
}
