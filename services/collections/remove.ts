import { findCollection, someItemsOf } from '@/db/collections/read';
import { putCollections, putItems } from '@/db/collections/write';
import type { Reader } from '@/db/database';
import { annotationsOf, entriesOf, membershipsOf } from '@/db/diary/read';
import { deleteEntries } from '@/db/diary/tombstones';
import type { CollectionItem } from '@/db/schema/collections';
import { entryIdOf, revised } from '@/lib/records';
import { cameByImport } from '@/lib/transfer/imports';
import type { AccountContext } from '../context';

const BATCH = 500;

/** Of the posts just taken out, those that the user never touched and no other collection holds. */
async function unwanted(reader: Reader, items: readonly CollectionItem[]) {
  const byPost = new Map(items.map((item) => [item.postId, item]));
  const gathered = (await entriesOf(reader, [...byPost.keys()])).filter((entry) => {
    const item = byPost.get(entry.postId);
    return (
      item && entry.keptAt === null && (item.matchedTerms.length > 0 || cameByImport(item, entry))
    );
  });
  const postIds = gathered.map((entry) => entry.postId);
  const notes = await annotationsOf(reader, postIds.map(entryIdOf));
  const memberships = await membershipsOf(reader, postIds);
  const wanted = new Set([
    ...notes.map((note) => note.diaryEntryId),
    ...memberships.flatMap((item) => (item.deleted ? [] : entryIdOf(item.postId))),
  ]);
  return gathered.filter((entry) => !wanted.has(entry.id)).map((entry) => entry.postId);
}

export const deleteCollection = (
  context: AccountContext,
  { id, withGathered }: { id: string; withGathered: boolean },
) =>
  context.db.write(async (tx) => {
    const collection = await findCollection(tx, id);
    if (!collection) return;
    await putCollections(tx, [revised(context, collection, { deleted: true })]);

    let items: CollectionItem[];
    do {
      items = await someItemsOf(tx, id, BATCH);
      await putItems(
        tx,
        items.map((item) => revised(context, item, { deleted: true })),
      );
      if (withGathered) await deleteEntries(tx, context, await unwanted(tx, items));
    } while (items.length === BATCH);
  });
