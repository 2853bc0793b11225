import { and, desc, eq } from 'drizzle-orm';
import { listedId } from '@/lib/post/facts';
import { compareIds } from '@/lib/post/ids';
import type { Post } from '@/lib/post/types';
import { insertMany } from '../bulk';
import type { Reader, Transaction } from '../database';
import { cachePosts, heldPosts, releasePosts } from '../posts';
import { absences, listings } from '../schema/discussion';

type Row = typeof listings.$inferSelect;
export type ListingKey = Pick<Row, 'kind' | 'subject'>;

export interface Listing extends Pick<Row, 'fetchedAt' | 'cursor'> {
  /** Newest first. */
  posts: Post[];
}

export const MOST_KEPT = { thread: 500, replies: 500, quotes: 500, search: 20 };

const holderOf = ({ kind, subject }: ListingKey) => `${kind}:${subject}`;
const is = ({ kind, subject }: ListingKey) =>
  and(eq(listings.kind, kind), eq(listings.subject, subject));

export async function readListing(reader: Reader, key: ListingKey): Promise<Listing | null> {
  const [row] = await reader.select().from(listings).where(is(key));
  if (!row) return null;
  const posts = await heldPosts(reader, holderOf(key));
  posts.sort((a, b) => compareIds(listedId(b), listedId(a)));
  return { posts, fetchedAt: row.fetchedAt, cursor: row.cursor };
}

/** The subjects of one kind, the last fetched first. */
export async function recentSubjects(reader: Reader, kind: Row['kind']): Promise<string[]> {
  const rows = await reader
    .select({ subject: listings.subject })
    .from(listings)
    .where(eq(listings.kind, kind))
    .orderBy(desc(listings.fetchedAt));
  return rows.map((row) => row.subject);
}

/** Adds posts to a listing, and lets the least recent listings go. */
export async function extendListing(tx: Transaction, key: ListingKey, { posts, ...row }: Listing) {
  await cachePosts(tx, posts, holderOf(key));
  await insertMany(tx, listings, [{ ...key, ...row }], ['fetchedAt', 'cursor']);
  const { kind } = key;
  const others = (await recentSubjects(tx, kind)).filter((subject) => subject !== key.subject);
  for (const subject of others.slice(MOST_KEPT[kind] - 1)) await dropListing(tx, { kind, subject });
  tx.announce('discussion');
}

export async function dropListing(tx: Transaction, key: ListingKey) {
  await releasePosts(tx, holderOf(key));
  await tx.delete(listings).where(is(key));
  tx.announce('discussion');
}

/** For when the post cache is emptied: a listing without its posts would pass for an empty list. */
export async function clearListings(tx: Transaction) {
  for (const table of [listings, absences]) await tx.delete(table);
  tx.announce('discussion');
}
