import type { Post } from './post/types';

export type ReactionKind = 'like' | 'repost';

/** What the user did to one post. */
export interface Reactions {
  likedAt: number | null;
  repostedAt: number | null;
  /** Set while the user's own post is being deleted, and until the next launch. */
  deletedAt: number | null;
  /** Reactions that were taken back. Counts fetched meanwhile still include them. */
  undone: { kind: ReactionKind; from: number; to: number }[];
}

export const NO_REACTIONS: Reactions = {
  likedAt: null,
  repostedAt: null,
  deletedAt: null,
  undone: [],
};

const SINCE = { like: 'likedAt', repost: 'repostedAt' } as const;

export const hasReacted = (reactions: Reactions, kind: ReactionKind) =>
  reactions[SINCE[kind]] !== null;

export function toggled(reactions: Reactions, kind: ReactionKind, now: number): Reactions {
  const from = reactions[SINCE[kind]];
  if (from === null) return { ...reactions, [SINCE[kind]]: now };
  const undone = [...reactions.undone, { kind, from, to: now }];
  return { ...reactions, [SINCE[kind]]: null, undone };
}

/** Puts one kind back as it was in `earlier`, and leaves the other alone. */
export const restored = (
  current: Reactions,
  earlier: Reactions,
  kind: ReactionKind,
): Reactions => ({
  ...current,
  [SINCE[kind]]: earlier[SINCE[kind]],
  undone: [
    ...current.undone.filter((span) => span.kind !== kind),
    ...earlier.undone.filter((span) => span.kind === kind),
  ],
});

function shownCount(fetched: number, fetchedAt: number, reactions: Reactions, kind: ReactionKind) {
  const since = reactions[SINCE[kind]];
  const counted =
    (since !== null && since < fetchedAt) ||
    reactions.undone.some(
      (span) => span.kind === kind && span.from < fetchedAt && fetchedAt <= span.to,
    );
  return Math.max(0, fetched - Number(counted)) + Number(since !== null);
}

/** A post's counts, corrected for what the user did after they were fetched. */
export const shownCounts = (post: Post, reactions: Reactions | null) => ({
  likes: shownCount(post.likeCount, post.fetchedAt, reactions ?? NO_REACTIONS, 'like'),
  reposts: shownCount(post.repostCount, post.fetchedAt, reactions ?? NO_REACTIONS, 'repost'),
});
