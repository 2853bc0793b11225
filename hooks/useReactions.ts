import { useMemo } from 'react';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Failure } from '@/lib/failure';
import { likeIntent, repostIntent } from '@/lib/post/addresses';
import type { Post } from '@/lib/post/types';
import type { ReactionKind } from '@/lib/reactions';
import { i18n } from '@/locales/i18n';
import { confirm, showFailure, showToast } from '@/store/overlays';
import { reactionEndpoints } from '@/store/reactions';
import type { Store } from '@/store/store';
import { useAccount } from './useAccount';

const INTENTS = { like: likeIntent, repost: repostIntent };
const UNTRACKED = { track: false };

/** Every card calls this, so it subscribes to nothing and never re-renders its caller. */
export function useReactions() {
  const dispatch = useDispatch<Store['dispatch']>();
  const { session } = useAccount();

  return useMemo(() => {
    const toggle = (kind: ReactionKind) => (post: Post) =>
      void dispatch(reactionEndpoints.toggleReaction.initiate({ post, kind }, UNTRACKED))
        .unwrap()
        .catch((failure: Failure) => {
          const handOver = {
            label: i18n.t('compose.continueOnX'),
            onPress: () => void Linking.openURL(INTENTS[kind](session.config().webUrl, post.id)),
          };
          const refused = failure.kind === 'likeRefused' || failure.kind === 'refused';
          showFailure(failure, refused ? handOver : undefined);
        });

    async function deletePost(post: Post) {
      if (!(await confirm(i18n.t('compose.deletePost', { returnObjects: true })))) return;
      const { error } = await dispatch(reactionEndpoints.deleteOwnPost.initiate(post, UNTRACKED));
      if (error) showFailure(error);
      else showToast({ text: i18n.t('compose.deleted'), icon: 'trash' });
    }

    return { toggleLike: toggle('like'), toggleRepost: toggle('repost'), deletePost };
  }, [dispatch, session]);
}
