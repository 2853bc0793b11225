import { takeOffers } from '@/db/collections/offers';
import { findCollection, findItems } from '@/db/collections/read';
import { updateRun } from '@/db/collections/runs';
import { putItems } from '@/db/collections/write';
import { entriesOf } from '@/db/diary/read';
import { putEntries } from '@/db/diary/write';
import { findPost } from '@/db/posts';
import type { CollectionItem } from '@/db/schema/collections';
import type { Entry } from '@/db/schema/diary';
import { chunk } from '@/lib/chunk';
import { membershipIdOf, userStamp } from '@/lib/records';
import { createMatcher } from '@/lib/words/matcher';
import type { AccountContext } from '../context';
import { newEntry } from '../diary/newEntry';
import { newItem } from './gather';

const BATCH = 250;

/** Adds the matches that a save passed over. It is the user's act, so deleted entries come back. */
export const acceptOffers = (context: AccountContext, collectionId: string) =>
  context.db.write(async (tx) => {
    const collection = await findCollection(tx, collectionId);
    const match = createMatcher(collection ? [collection] : []);
    const at = context.now();

    for (const offers of chunk(await takeOffers(tx, collectionId), BATCH)) {
      const postIds = offers.map((offer) => offer.postId);
      const oldEntries = await entriesOf(tx, postIds);
      const oldItems = await findItems(
        tx,
        postIds.map((id) => membershipIdOf(collectionId, id)),
      );
      const entries: Entry[] = [];
      const items: CollectionItem[] = [];

      for (const { postId, versionId } of offers) {
        // Added or removed by hand since the offer was made.
        if (oldItems.some((item) => item.postId === postId)) continue;
        const entry = oldEntries.find((old) => old.postId === postId);
        const post = (await findPost(tx, versionId)) ?? entry?.postSnapshot;
        const [found] = post ? match(post) : [];
        if (!post || !found) continue;
        if (!entry) entries.push({ ...newEntry(context, post, 'gathered'), archivedAt: at });
        else if (entry.deleted)
          entries.push({
            ...entry,
            archivedAt: at,
            keptAt: null,
            deleted: false,
            ...userStamp(context, entry),
          });
        items.push({
          ...newItem(context, { collectionId, post, terms: found.terms }, at),
          ...userStamp(context),
        });
      }
      await putEntries(tx, entries);
      await putItems(tx, items);
    }
  });

export const declineOffers = (context: AccountContext, collectionId: string) =>
  context.db.write(async (tx) => void (await takeOffers(tx, collectionId)));

export const dismissGaps = (context: AccountContext, collectionId: string) =>
  context.db.write((tx) => updateRun(tx, collectionId, { gaps: [] }));
