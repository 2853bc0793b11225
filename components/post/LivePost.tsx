import { useLookup } from '@/hooks/useLookup';
import { usePostActions } from '@/hooks/usePostActions';
import type { Post } from '@/lib/post/types';
import { postMarks } from '@/store/posts';
import { Icon } from '../ui/Icon';
import { Swipe } from '../ui/swipe/Swipe';
import { Tap } from '../ui/Tap';
import { ActionBar, actionStates } from './ActionBar';
import { PostFrame, type PostFrameProps } from './PostFrame';
import { WORDS } from './words';

type Props = { post: Post } & Pick<
  PostFrameProps,
  'highlights' | 'unread' | 'selected' | 'inThread'
>;

/** A live post in a list: swipe right to archive it, left to reply. */
export function LivePost({ post, ...look }: Props) {
  const actions = usePostActions();
  const marks = useLookup(postMarks, post.firstId);

  // A screen reader takes the card as one element, so its swipes and buttons are offered as actions.
  const spoken = { ...actionStates(marks), profile: 'openProfile', menu: 'menu' } as const;
  const spokenActions = Object.entries(spoken).map(([name, key]) => ({
    name,
    label: WORDS[key],
  }));
  const hints = {
    right: { icon: 'bookmark', label: marks?.archived ? WORDS.open : WORDS.archive },
    left: { icon: 'chatbubble', label: WORDS.reply },
  } as const;

  if (marks?.deletedAt) return null;
  return (
    <Swipe
      id={post.id}
      hints={hints}
      onSwipe={(direction) => (direction === 'right' ? actions.archive(post) : actions.reply(post))}
    >
      <PostFrame
        {...look}
        post={post}
        onPress={() => actions.open(post)}
        accessibilityActions={spokenActions}
        onAccessibilityAction={({ nativeEvent }) =>
          actions[nativeEvent.actionName as keyof typeof spoken](post)
        }
        corner={
          <Tap
            label={WORDS.menu}
            onPress={() => actions.menu(post)}
            className="-my-1 -me-1 size-11 items-center justify-center rounded-control"
          >
            <Icon name="ellipsis-horizontal" size={18} />
          </Tap>
        }
      >
        <ActionBar post={post} marks={marks} className="-mb-1.5 -me-1 -ms-2 -mt-0.5" />
      </PostFrame>
    </Swipe>
  );
}
