import type { Marks } from '@/db/marks';
import { usePostActions } from '@/hooks/usePostActions';
import type { Post } from '@/lib/post/types';
import { shownCounts } from '@/lib/reactions';
import { formatCount } from '@/locales/format';
import { Icon } from '../ui/Icon';
import { Box } from '../ui/primitives';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { TINTS } from '../ui/tones';
import { WORDS } from './words';

const LOOKS = {
  reply: { icon: 'chatbubble-outline', tone: 'muted', tint: null },
  repost: { icon: 'repeat', tone: 'muted', tint: null },
  undoRepost: { icon: 'repeat', tone: 'repost', tint: 'good' },
  like: { icon: 'heart-outline', tone: 'muted', tint: null },
  unlike: { icon: 'heart', tone: 'like', tint: 'danger' },
  archive: { icon: 'bookmark-outline', tone: 'muted', tint: null },
  archived: { icon: 'bookmark', tone: 'bright', tint: 'accent' },
  unarchive: { icon: 'bookmark', tone: 'bright', tint: 'accent' },
} as const;

/** What each of a post's actions would do now. */
export const actionStates = (marks: Marks | null) =>
  ({
    reply: 'reply',
    repost: marks?.repostedAt ? 'undoRepost' : 'repost',
    like: marks?.likedAt ? 'unlike' : 'like',
    archive: marks?.archived ? 'archived' : 'archive',
  }) as const;

// Slots of one width, filled from their start, line the icons up from card to card.
const COUNTED = 'pe-1.5 ps-2 web:min-w-[clamp(44px,22%,64px)]';

interface ChipProps {
  state: keyof typeof LOOKS;
  label: string;
  count?: number;
  onPress: () => void;
}

function ActionChip({ state, count, ...tap }: ChipProps) {
  const { icon, tone, tint } = LOOKS[state];
  return (
    <Tap
      {...tap}
      className={`min-h-11 min-w-11 flex-row items-center gap-1 rounded-control ${count === undefined ? 'justify-center' : COUNTED} ${tint ? TINTS[tint] : ''}`}
    >
      <Icon name={icon} size={19} tone={tone} />
      {count ? (
        <Text variant="label" tone={tint ?? 'muted'}>
          {formatCount(count)}
        </Text>
      ) : null}
    </Tap>
  );
}

interface Props {
  post: Post;
  marks: Marks | null;
  /** Given, an archived post's button unarchives it rather than opening its entry. */
  onUnarchive?: () => void;
  className?: string;
}

export function ActionBar({ post, marks, onUnarchive, className = '' }: Props) {
  const actions = usePostActions();
  const states = actionStates(marks);
  const { likes, reposts } = shownCounts(post, marks);
  return (
    <Box className={`flex-row flex-wrap justify-between ${className}`}>
      <ActionChip
        state="reply"
        label={WORDS.reply}
        count={post.replyCount}
        onPress={() => actions.reply(post)}
      />
      <ActionChip
        state={states.repost}
        label={WORDS[states.repost]}
        count={reposts}
        onPress={() => actions.repost(post)}
      />
      <ActionChip
        state={states.like}
        label={WORDS[states.like]}
        count={likes}
        onPress={() => actions.like(post)}
      />
      {marks?.archived && onUnarchive ? (
        <ActionChip state="unarchive" label={WORDS.unarchive} onPress={onUnarchive} />
      ) : (
        <ActionChip
          state={states.archive}
          label={WORDS[states.archive]}
          onPress={() => actions.archive(post)}
        />
      )}
    </Box>
  );
}
