import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostActions } from '@/hooks/usePostActions';
import type { OpenedEntry } from '@/lib/diary/types';
import { formatTime } from '@/locales/format';
import { PostMedia } from '../post/PostMedia';
import { QuotedPost } from '../post/QuotedPost';
import { RichText } from '../post/RichText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ArchivedTime } from './ArchivedTime';

const COUNTS = ['replyCount', 'repostCount', 'likeCount'] as const;

/** The post in full, as it stood when it was archived. */
export function Snapshot({ entry }: { entry: OpenedEntry }) {
  const { t, i18n } = useTranslation();
  const { profile } = usePostActions();
  const { post } = entry;
  const { name, handle, avatarUrl } = post.author;
  const facts = [
    formatTime(post.createdAt, 'moment'),
    post.placeName,
    ...COUNTS.map((kind) => post[kind] > 0 && t(`diary.entry.${kind}`, { count: post[kind] })),
  ];
  return (
    <Card testID="snapshot" className="gap-3 p-4">
      <Tap
        label={t('post.profile', { name })}
        onPress={() => profile(post)}
        className="flex-row items-center gap-3 rounded-avatar"
      >
        <Avatar uri={avatarUrl} />
        <View className="flex-1 items-start">
          <Text variant="name" numberOfLines={2}>
            {name}
          </Text>
          {handle !== '' && (
            <Text variant="label" tone="accent">
              {t('post.handle', { handle })}
            </Text>
          )}
        </View>
      </Tap>
      {post.text !== '' && (
        <RichText selectable variant="lead" text={post.text} entities={post.entities} />
      )}
      <PostMedia post={post} size="full" />
      <QuotedPost post={post} />
      <Text variant="small" tone="muted" direction={i18n.dir()}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <View className="border-t border-line pt-3">
        <ArchivedTime entry={entry} />
      </View>
    </Card>
  );
}
