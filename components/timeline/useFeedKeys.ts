import { useState, type RefObject } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useKeys } from '@/hooks/useKeys';
import { usePostActions } from '@/hooks/usePostActions';
import type { Post } from '@/lib/post/types';
import { isPostRow, type Row } from '@/lib/timeline/rows';
import { cachedPosts } from '@/store/posts';
import type { ListHandle } from '../ui/List/types';

/** j and k move a cursor, r replies and a archives. Returns the row under the cursor. */
export function useFeedKeys(
  list: RefObject<ListHandle | null>,
  rows: readonly Row[],
  opened: Row | undefined,
  enabled: boolean,
) {
  const context = useAccount();
  const actions = usePostActions();
  // Opening a post beside the list takes the cursor to it.
  const [{ to: cursor, from }, setMoved] = useState({ to: opened, from: opened });
  if (from !== opened) setMoved({ to: opened, from: opened });

  /** Moves the cursor. One that was scrolled out of view starts again at the first post in it. */
  function move(step: number) {
    const visible = (list.current?.rowsInView() ?? []).map(({ key }) => key).filter(isPostRow);
    const posts = rows.filter(isPostRow);
    const next =
      cursor && visible.includes(cursor)
        ? (posts[posts.indexOf(cursor) + step] ?? cursor)
        : visible[0];
    setMoved({ to: next, from: opened });
    if (next && step !== 0) list.current?.scrollToRow(next, 8);
    return next;
  }

  function act(action: (post: Post) => unknown) {
    const post = cachedPosts(context).get(move(0) ?? '');
    if (post) action(post);
  }

  useKeys(
    {
      j: () => move(1),
      k: () => move(-1),
      r: () => act(actions.reply),
      a: () => act(actions.archive),
    },
    enabled,
  );
  return cursor;
}
