import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArchive } from '@/hooks/useArchive';
import { useLookup } from '@/hooks/useLookup';
import { usePostActions } from '@/hooks/usePostActions';
import type { Absence } from '@/lib/discussion/types';
import type { Post } from '@/lib/post/types';
import { formatTime } from '@/locales/format';
import { postMarks } from '@/store/posts';
import { ActionBar } from '../post/ActionBar';
import { PostMedia } from '../post/PostMedia';
import { QuotedPost } from '../post/QuotedPost';
import { RichText } from '../post/RichText';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { PostLinks } from './PostLinks';

/** The opened post, whole and large. */
export function FocusedPost({ post, absence }: { post: Post; absence: Absence | null }) {
  const { t } = useTranslation();
  const actions = usePostActions();
  const { unarchive } = useArchive();
  const marks = useLookup(postMarks, post.firstId);
  const { name, handle, avatarUrl } = post.author;
  return (
    <Card testID="opened-post" role="article" className="gap-4 p-4">
      {absence && <Banner icon="eye-off" tint="warn" text={t(`discussion.savedCopy.${absence}`)} />}
      <View className="flex-row items-center gap-2">
        <Tap
          label={t('post.profile', { name })}
          onPress={() => actions.profile(post)}
          className="flex-1 flex-row items-center gap-3 rounded-avatar"
        >
          <Avatar uri={avatarUrl} />
          <View className="flex-1 items-start">
            <Text variant="heading" numberOfLines={2} className="max-w-full">
              {name}
            </Text>
            <Text variant="label" tone="accent" numberOfLines={1}>
              {handle && t('post.handle', { handle })}
            </Text>
          </View>
        </Tap>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('post.menu')}
          onPress={() => actions.menu(post)}
        />
      </View>
      {post.text !== '' && (
        <RichText selectable variant="lead" text={post.text} entities={post.entities} />
      )}
      <PostMedia post={post} />
      <QuotedPost post={post} />
      <PostLinks post={post} />
      <View className="flex-row flex-wrap gap-2">
        <Chip icon="calendar-outline" label={formatTime(post.createdAt, 'moment')} />
        {post.placeName !== null && <Chip icon="location" label={post.placeName} />}
      </View>
      <ActionBar
        post={post}
        marks={marks}
        onUnarchive={() => unarchive(post)}
        className="-mb-1 border-t border-line pt-3"
      />
    </Card>
  );
}
