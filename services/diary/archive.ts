import { putItems } from '@/db/collections/write';
import { draftsOf } from '@/db/diary/drafts';
import { annotationsOf, findEntry, membershipsOf } from '@/db/diary/read';
import { deleteEntries } from '@/db/diary/tombstones';
import { putEntries, removeEntries } from '@/db/diary/write';
import type { Reader } from '@/db/database';
import type { Entry } from '@/db/schema/diary';
import type { Post } from '@/lib/post/types';
import { entryIdOf, revised, userStamp } from '@/lib/records';
import type { AccountContext } from '../context';
import { keptByHand, newEntry } from './newEntry';

/** What an archive did, which is all that undoing it needs. */
export interface Archived {
  before: Entry | null;
  after: Entry;
}

/**
 * Keeps a post, and holds it back from sync for `holdMs` so that Undo leaves no trace.
 * Returns null when it was kept already.
 */
export function archivePost(
  context: AccountContext,
  { post, holdMs }: { post: Post; holdMs: number },
) {
  return context.db.write(async (tx): Promise<Archived | null> => {
    const before = await findEntry(tx, post.firstId);
    const live = before?.deleted ? null : before;
    if (live?.keptAt != null) return null;
    // A like imported from an X archive has text and no author, so the real post replaces it.
    const after = {
      ...(live?.postSnapshot.author.id
        ? keptByHand(context, live)
        : newEntry(context, post, 'kept')),
      ...(before && { seq: before.seq, extra: before.extra, ...userStamp(context, before) }),
      archivedAt: context.now(),
      heldUntil: context.now() + holdMs,
    };
    await putEntries(tx, [after]);
    return { before, after };
  });
}

async function hasWriting(reader: Reader, postId: string): Promise<boolean> {
  const id = entryIdOf(postId);
  return (await annotationsOf(reader, [id])).length + (await draftsOf(reader, id)).length > 0;
}

export function undoArchive(context: AccountContext, { before, after }: Archived) {
  return context.db.write(async (tx) => {
    const { id, postId, postSnapshot } = after;
    const current = await findEntry(tx, postId);
    if (current?.updatedAt !== after.updatedAt || (await hasWriting(tx, postId))) return;

    // A collection that took the post meanwhile still needs an entry to show.
    const collected = (await membershipsOf(tx, [postId])).some((item) => !item.deleted);
    const restored = before ?? (collected ? newEntry(context, postSnapshot, 'gathered') : null);
    const held = (current.heldUntil ?? 0) > context.now();
    if (held) await (restored ? putEntries(tx, [restored]) : removeEntries(tx, [id]));
    // Past the hold, other devices may have the entry, and only a newer version can undo it.
    else if (!restored || restored.deleted) await deleteEntries(tx, context, [postId]);
    else await putEntries(tx, [{ ...restored, seq: current.seq, ...userStamp(context, current) }]);
  });
}

export interface Unarchived {
  postId: string;
  membershipIds: string[];
}

/** Deletes an entry unless the user has written in it, in which case it returns null. */
export function unarchivePost(context: AccountContext, postId: string) {
  return context.db.write(async (tx): Promise<Unarchived | null> => {
    if (await hasWriting(tx, postId)) return null;
    const memberships = (await membershipsOf(tx, [postId])).filter((item) => !item.deleted);
    await deleteEntries(tx, context, [postId]);
    return { postId, membershipIds: memberships.map((item) => item.id) };
  });
}

export function undoUnarchive(context: AccountContext, { postId, membershipIds }: Unarchived) {
  return context.db.write(async (tx) => {
    const entry = await findEntry(tx, postId);
    if (entry?.deleted) await putEntries(tx, [revised(context, entry, { deleted: false })]);
    const memberships = await membershipsOf(tx, [postId]);
    await putItems(
      tx,
      memberships
        .filter((item) => membershipIds.includes(item.id))
        .map((item) => revised(context, item, { deleted: false })),
    );
  });
}

export const deleteEntry = (context: AccountContext, postId: string) =>
  context.db.write((tx) => deleteEntries(tx, context, [postId]));
