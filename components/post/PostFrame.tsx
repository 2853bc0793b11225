import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { usePostActions } from '@/hooks/usePostActions';
import { hasMedia, listedAt } from '@/lib/post/facts';
import type { Post, TextRange } from '@/lib/post/types';
import { formatAge } from '@/locales/format';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { SHADOWS } from '../ui/theme/tokens';
import type { Tone } from '../ui/tones';
import { PostMedia } from './PostMedia';
import { QuotedPost } from './QuotedPost';
import { RichText } from './RichText';

/** A list shows the opening of a long post; its own screen shows all of it. */
const LONGEST_SHOWN_WHOLE = 500;

function Aside({ icon, tone = 'muted', text }: { icon: IconName; tone?: Tone; text: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

function Byline({ post }: { post: Post }) {
  const { t } = useTranslation();
  const age = formatAge(listedAt(post), useNow());
  const { handle } = post.author;
  return (
    <Text variant="small" tone="muted" numberOfLines={1}>
      {handle ? t('post.byline', { handle, age }) : age}
    </Text>
  );
}

export interface PostFrameProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  post: Post;
  onPress: () => void;
  highlights?: readonly TextRange[];
  unread?: boolean;
  /** Open in the pane beside the list, or under the keyboard's cursor. */
  selected?: boolean;
  /** The list shows what it replies to, so the card need not say that it is a reply. */
  inThread?: boolean;
  /** Sits beside the name. */
  corner?: ReactNode;
  /** Sits under the post. */
  children?: ReactNode;
}

/** A post as every list draws it, without its actions. */
export function PostFrame({
  post,
  highlights,
  unread,
  selected,
  inThread,
  corner,
  children,
  ...pressable
}: PostFrameProps) {
  const { t } = useTranslation();
  const { profile } = usePostActions();
  const { author, repost, text } = post;
  const long = text.length > LONGEST_SHOWN_WHOLE && !highlights?.length;
  return (
    <Pressable
      {...pressable}
      testID="listed-post"
      role="article"
      className={`flex-row items-start gap-3 rounded-card border bg-card p-3 ${selected ? 'border-accent' : 'border-line'}`}
      style={SHADOWS.card}
    >
      <View className="items-center gap-3">
        <Tap
          label={t('post.profile', { name: author.name })}
          onPress={() => profile(post)}
          className="rounded-avatar"
        >
          <Avatar uri={author.avatarUrl} />
        </Tap>
        {unread && (
          <View
            accessible
            role="img"
            aria-label={t('post.unread')}
            className="size-2.5 rounded-full bg-accent"
          />
        )}
      </View>
      <View className="flex-1 gap-2">
        <View className="flex-row">
          <View className="flex-1 items-start">
            <Text variant="name" numberOfLines={1}>
              {author.name}
            </Text>
            <Byline post={post} />
          </View>
          {corner}
        </View>
        {repost && (
          <Aside icon="repeat" tone="good" text={t('post.reposted', { name: repost.by.name })} />
        )}
        {!repost && !inThread && post.inReplyToId !== null && (
          <Aside icon="return-down-forward" text={t('post.replying')} />
        )}
        {text !== '' && (
          <RichText
            text={text}
            entities={post.entities}
            highlights={highlights}
            numberOfLines={long ? 10 : undefined}
          />
        )}
        {long && <Aside icon="book-outline" tone="accent" text={t('post.readMore')} />}
        {hasMedia(post) && <PostMedia post={post} />}
        {post.quotedId !== null && <QuotedPost post={post} />}
        {post.placeName !== null && <Aside icon="location" text={post.placeName} />}
        {children}
      </View>
    </Pressable>
  );
}
