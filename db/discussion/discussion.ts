import { eq } from 'drizzle-orm';
import { buildThread, reactionsTo } from '@/lib/discussion/thread';
import type { Absence, Discussion, Progress } from '@/lib/discussion/types';
import { conversationIdsOf, versionIdsOf } from '@/lib/post/facts';
import type { Post } from '@/lib/post/types';
import { insertMany, isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { findEntry } from '../diary/read';
import { findPost } from '../posts';
import { absences } from '../schema/discussion';
import { posts } from '../schema/posts';
import { readListing, type Listing } from './listings';

async function absenceOf(reader: Reader, postId: string | null): Promise<Absence | null> {
  if (!postId) return null;
  const [row] = await reader.select().from(absences).where(eq(absences.postId, postId));
  return row?.reason ?? null;
}

export async function setAbsence(tx: Transaction, postId: string, reason: Absence | null) {
  if (reason) await insertMany(tx, absences, [{ postId, reason }], ['reason']);
  else await tx.delete(absences).where(eq(absences.postId, postId));
  tx.announce('discussion');
}

async function archivedPost(reader: Reader, id: string): Promise<Post | null> {
  const entry = await findEntry(reader, id);
  return entry && !entry.deleted ? entry.postSnapshot : null;
}

const itself = (post: Post): Post => ({ ...post, repost: null });

function progressOf(listings: readonly (Listing | null)[]): Progress {
  if (listings.every((listing) => !listing)) return 'none';
  return listings.every((listing) => listing && !listing.cursor) ? 'all' : 'some';
}

/** From the cache, or else from the diary. */
export const knownPost = async (reader: Reader, id: string) =>
  (await findPost(reader, id)) ?? (await archivedPost(reader, id));

/** All that this device knows of the talk around a post. Null when it lacks the post itself. */
export async function readDiscussion(reader: Reader, id: string): Promise<Discussion | null> {
  const found = await knownPost(reader, id);
  if (!found) return null;
  const { quotedId } = found;
  const quoted = found.quoted ?? (quotedId ? await findPost(reader, quotedId) : null);
  const post = { ...itself(found), quoted };
  const cached = await reader
    .select({ post: posts.post })
    .from(posts)
    .where(isAmong(posts.conversationId, conversationIdsOf(post)));
  const replies = await readListing(reader, { kind: 'replies', subject: id });
  const quotes = await Promise.all(
    versionIdsOf(post).map((subject) => readListing(reader, { kind: 'quotes', subject })),
  );
  const quoting = quotes.flatMap((listing) => listing?.posts.map(itself) ?? []);
  const known = [...cached.map((row) => row.post), ...(replies?.posts ?? [])];
  const thread = buildThread(post, known.map(itself));
  return {
    ...thread,
    post,
    absence: await absenceOf(reader, id),
    parentAbsence: await absenceOf(reader, thread.missingParentId),
    reactions: reactionsTo(post, thread.replies, quoting),
    progress: { replies: progressOf([replies]), quotes: progressOf(quotes) },
  };
}
