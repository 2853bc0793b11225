import { versionIdsOf } from '../post/facts';
import { compareIds } from '../post/ids';
import type { Post } from '../post/types';

export interface Reply {
  post: Post;
  /** 0 for a reply to the opened post. */
  depth: number;
  /** It answers a post that is not at hand. */
  detached: boolean;
  /** How many of its own replies are not at hand. */
  unseenCount: number;
}

export interface Thread {
  /** From the earliest that is at hand down to the parent. */
  ancestors: Post[];
  /** The post that the earliest one answers, when the chain stops short of its start. */
  missingParentId: string | null;
  /** In reading order: each reply is followed by its own. */
  replies: Reply[];
  /** How many direct replies are not at hand. */
  unseenCount: number;
}

/** Only the latest version of each post, oldest post first. */
function latestVersions(posts: readonly Post[]): Post[] {
  const inOrder = [...posts].sort((a, b) => compareIds(a.id, b.id) || a.fetchedAt - b.fetchedAt);
  return [...new Map(inOrder.map((post) => [post.firstId, post])).values()];
}

/** Arranges whatever is known of a conversation around one of its posts. */
export function buildThread(focus: Post, known: readonly Post[]): Thread {
  const others = latestVersions(known).filter((post) => post.firstId !== focus.firstId);
  const byFirstId = new Map([focus, ...others].map((post) => [post.firstId, post]));
  // A reply names the version that it answered, which an edit may have replaced.
  const firstIds = new Map(
    [focus, ...known].flatMap((post) => versionIdsOf(post).map((id) => [id, post.firstId])),
  );
  const parentOf = ({ inReplyToId: id }: Post) =>
    id === null ? undefined : byFirstId.get(firstIds.get(id) ?? id);

  const chain = new Set([focus]);
  for (const post of chain) chain.add(parentOf(post) ?? post);
  const ancestors = [...chain].slice(1).reverse();

  const children = new Map<Post | undefined, Post[]>();
  for (const post of others.filter((each) => each.inReplyToId && !chain.has(each))) {
    const siblings = children.get(parentOf(post)) ?? [];
    siblings.push(post);
    children.set(parentOf(post), siblings);
  }
  const unseenUnder = (post: Post) =>
    Math.max(0, post.replyCount - (children.get(post)?.length ?? 0));

  const replies: Reply[] = [];
  const isAuthors = (post: Post) => Number(post.author.id === focus.author.id);
  function descend(parent: Post | undefined, depth: number) {
    // The author's own continuation is what a reader came for, so it goes first.
    for (const post of children.get(parent)?.sort((a, b) => isAuthors(b) - isAuthors(a)) ?? []) {
      // A run of posts by one author reads as one text, and does not step in.
      const continues = depth > 0 && post.author.id === parent?.author.id;
      const own = continues && children.get(parent)?.length === 1 ? depth - 1 : depth;
      replies.push({ post, depth: own, detached: !parent, unseenCount: unseenUnder(post) });
      descend(post, own + 1);
    }
  }
  descend(focus, 0);
  // Everything in a conversation descends from its first post, even when a link is missing.
  if (!focus.inReplyToId) descend(undefined, 0);

  return {
    ancestors,
    missingParentId: (ancestors[0] ?? focus).inReplyToId,
    replies,
    unseenCount: unseenUnder(focus),
  };
}

/** What other accounts said about a post, newest first. */
export function reactionsTo(focus: Post, replies: readonly Reply[], quotes: readonly Post[]) {
  return latestVersions([...replies.map((reply) => reply.post), ...quotes])
    .filter((post) => post.author.id !== focus.author.id)
    .reverse();
}
