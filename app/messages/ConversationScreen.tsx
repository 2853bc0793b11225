import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryEdge } from '@/components/messages/HistoryEdge';
import { InboxFailure } from '@/components/messages/InboxFailure';
import { MessageField } from '@/components/messages/MessageField';
import { titleOf } from '@/components/messages/names';
import { SentMessage } from '@/components/messages/SentMessage';
import { UnsentMessage } from '@/components/messages/UnsentMessage';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { AboveKeyboard } from '@/components/ui/keyboard';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/useConversation';
import { useGo } from '@/hooks/useGo';
import { useInbox } from '@/hooks/useInbox';
import { isGroup } from '@/lib/messages/conversationId';

function Conversation({ id }: { id: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const { failure, refresh, refreshing } = useInbox();
  const { query, rows, list, showMore } = useConversation(id);
  const [fieldKey, reopenField] = useReducer((key: number) => key + 1, 0);

  const people = query.data?.people;
  const handle = isGroup(id) ? undefined : people?.[0]?.handle;
  const size = isGroup(id) && people ? people.length + 1 : 0;

  return (
    <Screen
      named={people !== undefined}
      title={people ? titleOf(id, people) : t('messages.title')}
      subtitle={size ? t('messages.groupOf', { size }) : handle && t('messages.handle', { handle })}
      actions={
        <>
          {handle ? (
            <IconButton
              icon="person-outline"
              label={t('messages.viewProfile')}
              onPress={() => go('Profile', { handle })}
            />
          ) : null}
          <RefreshButton busy={refreshing} onPress={refresh} />
        </>
      }
    >
      {failure && people && <InboxFailure failure={failure} onRetry={refresh} />}
      <AboveKeyboard>
        <View className="flex-1">
          {rows.length > 0 ? (
            <List
              ref={list}
              data={rows}
              fromEnd
              estimatedItemSize={72}
              keyExtractor={(row) => row.id}
              renderItem={({ item }) =>
                item.kind === 'message' ? (
                  <SentMessage row={item} />
                ) : (
                  <UnsentMessage draft={item.draft} onUnqueued={reopenField} />
                )
              }
              onStartReached={showMore}
              ListHeaderComponent={showMore ? null : <HistoryEdge />}
            />
          ) : (
            <Loaded query={query} shape="rows">
              {() => (
                <EmptyState
                  icon="hand-left"
                  {...t('messages.unstarted', { returnObjects: true })}
                />
              )}
            </Loaded>
          )}
        </View>
        <MessageField key={fieldKey} conversationId={id} />
      </AboveKeyboard>
    </Screen>
  );
}

// A link can hand the open screen another conversation, which must inherit nothing from this one.
export default function ConversationScreen({ id }: { id: string }) {
  return <Conversation key={id} id={id} />;
}
