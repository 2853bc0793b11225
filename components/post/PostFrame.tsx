import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { usePostActions } from '@/hooks/usePostActions';
import { hasMedia, listedAt } from '@/lib/post/facts';
import type { Post, TextRange } from '@/lib/post/types';
import { formatAge } from '@/locales/format';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { Box, Press } from '../ui/primitives';
import type { PressProps } from '../ui/primitives/types';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { SHADOWS } from '../ui/theme/tokens';
import type { Tone } from '../ui/tones';
import { PostMedia } from './PostMedia';
import { QuotedPost } from './QuotedPost';
import { RichText } from './RichText';
import { filled, WORDS } from './words';

/** A list shows the opening of a long post; its own screen shows all of it. */
const LONGEST_SHOWN_WHOLE = 500;

function Aside({ icon, tone = 'muted', text }: { icon: IconName; tone?: Tone; text: string }) {
  return (
    <Box className="flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </Box>
  );
}

/** Where the line is too short, the age moves whole to the next. */
function Byline({ post }: { post: Post }) {
  const age = formatAge(listedAt(post), useNow()).replaceAll(' ', '\u00A0');
  const { handle } = post.author;
  return (
    <Text variant="small" tone="muted" className="max-w-full">
      {handle ? filled(WORDS.byline, { handle, age }) : age}
    </Text>
  );
}

export interface PostFrameProps extends Pick<
  PressProps,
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
  const { profile } = usePostActions();
  const { author, repost, text } = post;
  const long = text.length > LONGEST_SHOWN_WHOLE && !highlights?.length;
  return (
    <Press
      {...pressable}
      testID="listed-post"
      role="article"
      className={`flex-row items-start gap-3 rounded-card border bg-card p-3 ${selected ? 'border-accent' : 'border-line'}`}
      style={SHADOWS.card}
    >
      <Box className="items-center gap-3">
        <Tap
          label={filled(WORDS.profile, { name: author.name })}
          onPress={() => profile(post)}
          className="rounded-avatar"
        >
          <Avatar uri={author.avatarUrl} />
        </Tap>
        {unread && (
          <Box role="img" aria-label={WORDS.unread} className="size-2.5 rounded-full bg-accent" />
        )}
      </Box>
      <Box className="flex-1 gap-2">
        <Box className="flex-row">
          <Box className="flex-1 items-start">
            <Text variant="name" numberOfLines={1}>
              {author.name}
            </Text>
            <Byline post={post} />
          </Box>
          {corner}
        </Box>
        {repost && (
          <Aside
            icon="repeat"
            tone="good"
            text={filled(WORDS.reposted, { name: repost.by.name })}
          />
        )}
        {!repost && !inThread && post.inReplyToId !== null && (
          <Aside icon="return-down-forward" text={WORDS.replying} />
        )}
        {text !== '' && (
          <RichText
            text={text}
            entities={post.entities}
            highlights={highlights}
            numberOfLines={long ? 10 : undefined}
          />
        )}
        {long && <Aside icon="book-outline" tone="accent" text={WORDS.readMore} />}
        {hasMedia(post) && <PostMedia post={post} />}
        {post.quotedId !== null && <QuotedPost post={post} />}
        {post.placeName !== null && <Aside icon="location" text={post.placeName} />}
        {children}
      </Box>
    </Press>
  );
}
