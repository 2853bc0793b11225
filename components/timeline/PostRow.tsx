import { memo, useSyncExternalStore } from 'react';
import { useLookup } from '@/hooks/useLookup';
import type { Observable } from '@/lib/observable';
import { cachedPosts } from '@/store/posts';
import { LivePost } from '../post/LivePost';
import { SkeletonCard } from '../ui/Loaded';

interface Props {
  id: string;
  unreadIds: Observable<ReadonlySet<string>>;
  selected: boolean;
}

/** A feed's row follows its own post and its own unread mark, so a change re-renders it alone. */
export const PostRow = memo(function PostRow({ id, unreadIds, selected }: Props) {
  const post = useLookup(cachedPosts, id);
  const unread = useSyncExternalStore(unreadIds.subscribe, () => unreadIds.get().has(id));
  return post ? <LivePost post={post} unread={unread} selected={selected} /> : <SkeletonCard />;
});
