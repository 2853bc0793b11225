import { readDiscussion, setAbsence } from '@/db/discussion/discussion';
import { extendListing } from '@/db/discussion/listings';
import { cachePosts, findPost } from '@/db/posts';
import type { Discussion } from '@/lib/discussion/types';
import { failureOf, FailureError } from '@/lib/failure';
import { conversationIdsOf, versionIdsOf } from '@/lib/post/facts';
import type { Post } from '@/lib/post/types';
import { SEARCH_REACH_MS } from '@/lib/search/reach';
import type { AccountContext } from '../context';
import { fetchPost } from '../network/posts';
import { searchRecent } from '../network/search';
import { extendSearch, PAGE_SIZE } from './listings';

/** A lookup brings a post and its parent, so this reaches twenty ancestors. */
const MOST_LOOKUPS = 10;
const MOST_LEVELS = 3;
/** As many as fit in one query. */
const MOST_BRANCHES = 10;

const anyOf = (operator: string, ids: readonly string[]) =>
  ids.map((id) => `${operator}:${id}`).join(' OR ');
const repliesTo = (ids: readonly string[]) => anyOf('in_reply_to_tweet_id', ids);
const conversationOf = (post: Post) => anyOf('conversation_id', conversationIdsOf(post));

/** Under a reply, the rest of a large conversation would be paid for and never shown. */
const queryFor = (post: Post) =>
  post.inReplyToId ? repliesTo(versionIdsOf(post)) : conversationOf(post);

/** Caches posts, and holds all that the discussion now shows so that it reads offline. */
function keep(context: AccountContext, id: string, fetched: readonly Post[] = []) {
  return context.db.write(async (tx) => {
    await cachePosts(tx, fetched);
    const discussion = await readDiscussion(tx, id);
    if (!discussion) throw new FailureError({ kind: 'postDeleted' });
    const { post, ancestors, replies } = discussion;
    const posts = [post, ...ancestors, ...replies.map((reply) => reply.post)];
    const listing = { posts, cursor: null, fetchedAt: context.now() };
    await extendListing(tx, { kind: 'thread', subject: id }, listing);
    return discussion;
  });
}

/** A post with its parent and the post that it quotes, or else why the network withholds it. */
async function lookUp(context: AccountContext, id: string) {
  const found = await fetchPost(context, id).then(
    ({ post, related }) => ({ posts: [post, ...related], absence: null }),
    (error: unknown) => {
      const { kind } = failureOf(error);
      if (kind !== 'postDeleted' && kind !== 'postProtected') throw error;
      return { posts: [], absence: kind };
    },
  );
  await context.db.write((tx) => setAbsence(tx, id, found.absence));
  return found;
}

/** A post that is known only through a repost can lack its quote, or even its author. */
const isWhole = (post: Post) => post.author.id !== '' && (!post.quotedId || post.quoted !== null);

async function loadPost(context: AccountContext, id: string, again: boolean) {
  const cached = await context.db.read((reader) => findPost(reader, id));
  if (cached) {
    const discussion = await keep(context, id);
    if (!again && isWhole(discussion.post)) return discussion;
  }
  const { posts, absence } = await lookUp(context, id);
  if (absence && !(await context.db.read((reader) => readDiscussion(reader, id))))
    throw new FailureError({ kind: absence });
  return keep(context, id, posts);
}

async function loadAncestors(context: AccountContext, id: string, from: string | null) {
  for (let wanted = from, step = 0; wanted && step < MOST_LOOKUPS; step++) {
    const { posts } = await lookUp(context, wanted);
    const { missingParentId } = await keep(context, id, posts);
    wanted = missingParentId === wanted ? null : missingParentId;
  }
}

/**
 * The rest of an author's own thread. Among replies it would come last of all under a busy post,
 * and one post at a time from the middle.
 */
async function loadContinuation(context: AccountContext, id: string, discussion: Discussion) {
  const { post, ancestors, replies, progress } = discussion;
  const { id: authorId, handle } = post.author;
  const likely = post.inReplyToId
    ? ancestors.at(-1)?.author.id === authorId
    : progress.replies === 'some';
  if (!likely || !handle) return discussion;

  let last = post;
  for (const { post: next } of replies)
    if (versionIdsOf(last).includes(next.inReplyToId ?? '') && next.author.id === authorId)
      last = next;
  const query = `(${conversationOf(post)}) from:${handle} to:${handle}`;
  const page = await searchRecent(context, query, { sinceId: last.firstId });
  return keep(context, id, page.posts);
}

async function loadBranches(context: AccountContext, id: string, discussion: Discussion) {
  const asked = new Set<string>();
  const horizon = context.now() - SEARCH_REACH_MS;
  for (let { replies } = discussion, level = 0; level < MOST_LEVELS; level++) {
    const closed = replies
      .filter(({ post, unseenCount }) => unseenCount > 0 && unseenCount === post.replyCount)
      .map((reply) => reply.post)
      .filter((post) => post.createdAt > horizon)
      .flatMap(versionIdsOf)
      .filter((versionId) => !asked.has(versionId))
      .slice(0, MOST_BRANCHES);
    if (closed.length === 0) return;
    closed.forEach((versionId) => asked.add(versionId));
    const page = await searchRecent(context, repliesTo(closed), { limit: PAGE_SIZE });
    ({ replies } = await keep(context, id, page.posts));
  }
}

/** Fetches what a discussion lacks. `again` also asks anew for the post and a withheld parent. */
export async function loadThread(
  context: AccountContext,
  { id, again = false }: { id: string; again?: boolean },
): Promise<void> {
  const before = await loadPost(context, id, again);
  await Promise.all([
    loadAncestors(context, id, again || !before.parentAbsence ? before.missingParentId : null),
    extendSearch(context, { kind: 'replies', subject: id }, queryFor(before.post), 'newer'),
  ]);

  const after = await loadContinuation(context, id, await keep(context, id));
  if (after.post.inReplyToId) await loadBranches(context, id, after);
}

export async function loadOlderReplies(context: AccountContext, id: string): Promise<void> {
  const discussion = await context.db.read((reader) => readDiscussion(reader, id));
  if (!discussion) return;
  await extendSearch(context, { kind: 'replies', subject: id }, queryFor(discussion.post), 'older');
  await keep(context, id);
}
