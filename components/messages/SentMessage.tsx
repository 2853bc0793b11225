import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { isGroup } from '@/lib/messages/conversationId';
import type { MessageRow } from '@/lib/messages/rows';
import { formatTime } from '@/locales/format';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Attachment } from './Attachment';
import { Bubble } from './Bubble';
import { nameOf } from './names';

const NAMED_DAYS = ['messages.today', 'messages.yesterday'] as const;

function Day({ time }: { time: number }) {
  const { t } = useTranslation();
  const named = NAMED_DAYS[differenceInCalendarDays(useNow(), time)];
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      className="py-4 text-center"
    >
      {named ? t(named) : formatTime(time, 'date')}
    </Text>
  );
}

export function SentMessage({ row }: { row: MessageRow }) {
  const { message, sender, startsDay, startsTurn, endsTurn } = row;
  const own = message.senderId === useAccount().user.id;
  const named = !own && isGroup(message.conversationId);
  return (
    <View className={endsTurn ? 'pb-3' : 'pb-1'}>
      {startsDay && <Day time={message.createdAt} />}
      <View testID="message" className={`flex-row gap-2 ${own ? 'justify-end ps-12' : 'pe-10'}`}>
        {named && (
          <View className="w-10">
            {startsTurn && <Avatar uri={sender?.avatarUrl ?? null} size="small" />}
          </View>
        )}
        <View className={`max-w-md flex-1 gap-1 ${own ? 'items-end' : 'items-start'}`}>
          {named && startsTurn && (
            <Text variant="label" tone="muted" numberOfLines={1} className="max-w-full px-2">
              {nameOf(sender)}
            </Text>
          )}
          {message.media.map((media) => (
            <Attachment key={media.url} media={media} />
          ))}
          <Bubble text={message.text} entities={message.entities} own={own} />
          {endsTurn && (
            <Text variant="micro" tone="muted" className="px-2">
              {formatTime(message.createdAt, 'time')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
