import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReplyParentQuery } from '@/store/compose';
import { RichText } from '../post/RichText';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export function AnsweredPost({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { data: post } = useReplyParentQuery(postId);
  const handle = post?.author.handle;
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <Avatar uri={post?.author.avatarUrl ?? null} size="small" />
        <View className="my-1.5 min-h-3 w-0.5 flex-1 rounded-full bg-rule" />
      </View>
      <View className="flex-1 gap-1 pb-5">
        {post && (
          <>
            <Text variant="name" numberOfLines={1} className="max-w-full self-start">
              {post.author.name}
            </Text>
            <RichText text={post.text} tone="muted" numberOfLines={4} />
          </>
        )}
        <View className="mt-1 flex-row">
          <Chip
            tint="accent"
            label={handle ? t('compose.replyingTo', { handle }) : t('compose.replyingToUnknown')}
          />
        </View>
      </View>
    </View>
  );
}
