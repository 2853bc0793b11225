import { useMemo } from 'react';
import type { Failure } from '@/lib/failure';
import { likeIntent, repostIntent } from '@/lib/post/addresses';
import type { Post } from '@/lib/post/types';
import type { ReactionKind } from '@/lib/reactions';
import { i18n } from '@/locales/i18n';
import { openLink } from '@/platform/links';
import { confirm, showFailure, showToast, type Action } from '@/store/overlays';
import { reactionEndpoints } from '@/store/reactions';
import { useAccount } from './useAccount';
import { useRun } from './useRun';

const INTENTS = { like: likeIntent, repost: repostIntent };

export const continueOnX = (address: string): Action => ({
  label: i18n.t('compose.continueOnX'),
  onPress: () => void openLink(address).catch(showFailure),
});

/** Every card calls this, so it subscribes to nothing and never re-renders its caller. */
export function useReactions() {
  const run = useRun();
  const { session } = useAccount();

  return useMemo(() => {
    const toggle = (kind: ReactionKind) => (post: Post) =>
      void run(reactionEndpoints.toggleReaction, { post, kind }).catch((failure: Failure) => {
        const refused = failure.kind === 'likeRefused' || failure.kind === 'refused';
        const address = INTENTS[kind](session.config().webUrl, post.id);
        showFailure(failure, refused ? continueOnX(address) : undefined);
      });

    async function takeDown(post: Post) {
      if (!(await confirm(i18n.t('compose.deletePost', { returnObjects: true })))) return;
      await run(reactionEndpoints.deleteOwnPost, post);
      showToast({ text: i18n.t('compose.deleted'), icon: 'trash' });
    }

    return {
      toggleLike: toggle('like'),
      toggleRepost: toggle('repost'),
      takeDown: (post: Post) => void takeDown(post).catch(showFailure),
    };
  }, [run, session]);
}
