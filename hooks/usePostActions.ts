import { createContext, use } from 'react';
import type { Entity, Post } from '@/lib/post/types';
import { openLink } from '@/platform/links';
import { showFailure } from '@/store/overlays';
import { provided } from './useAccount';
import { useArchive } from './useArchive';
import { useGo } from './useGo';
import { usePostMenu } from './usePostMenu';
import { useReactions } from './useReactions';

/** All that can be done with a post. A pane builds it once, for all of its cards. */
export function useBuildPostActions() {
  const go = useGo();
  const { archive } = useArchive();
  const { toggleLike, toggleRepost } = useReactions();
  const menu = usePostMenu();
  return {
    archive,
    menu,
    like: toggleLike,
    repost: toggleRepost,
    open: ({ id }: Pick<Post, 'id'>) => go('Post', { id }),
    reply: (post: Post) => go('Compose', { replyTo: post.id }),
    profile: ({ author }: Post) => author.handle && go('Profile', { handle: author.handle }),
    follow(entity: Entity) {
      if (entity.kind === 'link') openLink(entity.url).catch(showFailure);
      else if (entity.kind === 'mention') go('Profile', { handle: entity.handle });
      else go('Search', { query: (entity.kind === 'hashtag' ? '#' : '$') + entity.tag });
    },
  };
}

export const PostActions = createContext<ReturnType<typeof useBuildPostActions> | null>(null);

export const usePostActions = () => provided(use(PostActions));
