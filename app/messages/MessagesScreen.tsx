import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationCard } from '@/components/messages/ConversationCard';
import { HistoryEdge } from '@/components/messages/HistoryEdge';
import { InboxFailure } from '@/components/messages/InboxFailure';
import { NoAccess } from '@/components/messages/NoAccess';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ErrorState, Loaded, Loading } from '@/components/ui/Loaded';
import { MainButton } from '@/components/ui/MainButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useInbox } from '@/hooks/useInbox';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';
import { useSubmittedQuery } from '@/store/compose';
import { useConversationsQuery, useInboxCursorQuery } from '@/store/messages';

const PAGE = 40;

function NoConversations({ failure, refresh }: ReturnType<typeof useInbox>) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: cursor } = useInboxCursorQuery();
  if (failure) return <ErrorState error={failure} onRetry={refresh} />;
  if (cursor?.newestId)
    return <EmptyState icon="chatbubbles" {...t('messages.empty', { returnObjects: true })} />;
  if (cursor && !online) return <ErrorState error={{ kind: 'offline' }} onRetry={refresh} />;
  return <Loading shape="rows" className="" />;
}

function FailedSends() {
  const { t } = useTranslation();
  const go = useGo();
  const { data: submitted = [] } = useSubmittedQuery();
  const count = submitted.filter((each) => each.conversationId && each.status === 'failed').length;
  if (count === 0) return null;
  return (
    <Banner
      icon="alert-circle"
      tint="danger"
      text={t('messages.notSent', { count })}
      action={{ label: t('compose.outbox.review'), onPress: () => go('Drafts') }}
      className="mx-3 mt-2"
    />
  );
}

export default function MessagesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const inbox = useInbox();
  const unread = useUnreadMessages();
  const [limit, setLimit] = useState(PAGE);
  const query = useConversationsQuery(limit);
  const { hasAccess, failure, refresh, refreshing } = inbox;
  const shown = query.data?.length ?? 0;

  return (
    <Screen
      title={t('messages.title')}
      subtitle={unread ? t('messages.unread', { count: unread }) : t('messages.subtitle')}
      actions={<RefreshButton busy={refreshing} onPress={refresh} />}
    >
      <FailedSends />
      {failure && shown > 0 && <InboxFailure failure={failure} onRetry={refresh} />}
      {hasAccess && (
        <MainButton
          icon="add"
          label={t('messages.new.title')}
          onPress={() => go('NewConversation')}
        />
      )}
      {hasAccess || shown > 0 ? (
        <Loaded query={query} shape="rows">
          {(conversations) => (
            <List
              underMainButton
              data={conversations}
              estimatedItemSize={90}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ConversationCard conversation={item} />}
              refreshing={refreshing}
              onRefresh={refresh}
              onEndReached={() => shown === limit && setLimit(limit * 2)}
              ListEmptyComponent={<NoConversations {...inbox} />}
              ListFooterComponent={shown > 0 ? <HistoryEdge /> : null}
            />
          )}
        </Loaded>
      ) : (
        <NoAccess />
      )}
    </Screen>
  );
}
