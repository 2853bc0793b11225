import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useNow } from '@/hooks/useNow';
import { useOpenBeside } from '@/hooks/usePanes';
import { isGroup } from '@/lib/messages/conversationId';
import type { Conversation } from '@/lib/messages/types';
import type { Author } from '@/lib/post/types';
import { formatAge } from '@/locales/format';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { SHADOWS } from '../ui/theme/tokens';
import { shortNameOf, titleOf } from './names';

function Faces({ people: [first, second] }: { people: Author[] }) {
  if (!first || !second) return <Avatar uri={first?.avatarUrl ?? null} />;
  return (
    <View className="size-[52px]">
      <View className="absolute -start-1.5 -top-1.5 scale-[0.85]">
        <Avatar uri={first.avatarUrl} size="small" />
      </View>
      <View className="absolute -bottom-1.5 -end-1.5 rounded-[18px] scale-[0.85] border-2 border-card">
        <Avatar uri={second.avatarUrl} size="small" />
      </View>
    </View>
  );
}

export function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const go = useGo();
  const now = useNow();
  const { user } = useAccount();
  const { id, people, lastMessage, unreadCount } = conversation;
  const open = useOpenBeside('Conversation')?.id === id;

  const sender = people.find((person) => person.id === lastMessage.senderId);
  const speaker = isGroup(id) && sender && shortNameOf(sender);
  const name = lastMessage.senderId === user.id ? t('messages.you') : speaker;
  const words = lastMessage.text.replace(/\s+/g, ' ') || t('messages.photo');
  const summary = {
    title: titleOf(id, people),
    preview: name ? t('messages.spoken', { name, words }) : words,
    age: formatAge(lastMessage.createdAt, now),
  };

  return (
    <Tap
      testID="conversation"
      aria-current={open}
      label={t('messages.summary', { ...summary, count: unreadCount })}
      onPress={() => go('Conversation', { id })}
      className={`mb-2 flex-row items-center gap-3.5 rounded-panel border bg-card py-3.5 pe-5 ps-4 ${open ? 'border-accent' : 'border-line'}`}
      style={SHADOWS.card}
    >
      <Faces people={people} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="name" numberOfLines={1} className="shrink">
            {summary.title}
          </Text>
          <Text variant="micro" tone={unreadCount ? 'accent' : 'muted'}>
            {summary.age}
          </Text>
        </View>
        <View className="min-h-5 flex-row items-center justify-between gap-2">
          <Text
            variant={unreadCount ? 'label' : 'small'}
            tone={unreadCount ? 'ink' : 'muted'}
            numberOfLines={1}
            className="shrink"
          >
            {summary.preview}
          </Text>
          <Badge count={unreadCount} />
        </View>
      </View>
    </Tap>
  );
}
