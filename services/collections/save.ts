import { addOffers, takeOffers } from '@/db/collections/offers';
import { findCollection } from '@/db/collections/read';
import { restartRun } from '@/db/collections/runs';
import { putCollections } from '@/db/collections/write';
import type { Transaction } from '@/db/database';
import type { Collection } from '@/db/schema/collections';
import { problemsWith, ruleKeyOf, tidyName } from '@/lib/collections/rules';
import type { CollectionSettings } from '@/lib/collections/types';
import { FailureError } from '@/lib/failure';
import { revised, userStamp } from '@/lib/records';
import type { AccountContext } from '../context';
import { gather } from './gather';
import { matchTimeline } from './matchTimeline';
import { searchNetwork } from './searchNetwork';
import { storedMatches } from './storedMatches';

/** A first fill takes matches of any age. After an edit, old ones are only offered. */
async function fill(
  tx: Transaction,
  context: AccountContext,
  collection: Collection,
  first: boolean,
) {
  const options = { anyAge: first, at: context.now() };
  for await (const matches of storedMatches(tx, collection)) {
    const finds = matches.map((match) => ({ ...match, collectionId: collection.id }));
    const { passedOver } = await gather(tx, context, finds, options);
    await addOffers(tx, collection.id, passedOver);
  }
  await restartRun(tx, collection, options.at);
}

/** Creates or edits a collection, and fills it from what the device already has. Returns its id. */
export async function saveCollection(
  context: AccountContext,
  { id = context.newId(), settings }: { id?: string; settings: CollectionSettings },
): Promise<string> {
  const [problem] = Object.values(problemsWith(settings));
  if (problem) throw new FailureError({ kind: problem });

  await context.db.write(async (tx) => {
    const previous = await findCollection(tx, id);
    const collection: Collection = {
      ...(previous ?? { id, state: 'active', createdAt: context.now(), seq: null, extra: null }),
      ...settings,
      name: tidyName(settings.name),
      ...(settings.type === 'manual' && { state: 'active' }),
      ...userStamp(context, previous),
      deleted: false,
    };
    await putCollections(tx, [collection]);

    const wasSmart = previous?.type === 'smart' && !previous.deleted;
    const isSmart = collection.type === 'smart';
    if (wasSmart && isSmart && ruleKeyOf(previous) === ruleKeyOf(collection)) return;
    await takeOffers(tx, id);
    if (isSmart && collection.state === 'active') await fill(tx, context, collection, !wasSmart);
  });
  return id;
}

export const setPaused = (
  context: AccountContext,
  { id, paused }: { id: string; paused: boolean },
) =>
  context.db.write(async (tx) => {
    const previous = await findCollection(tx, id);
    const state = paused ? 'paused' : 'active';
    if (previous) await putCollections(tx, [revised(context, previous, { state })]);
  });

/** The run that follows Save and Resume. The user asked for it, so the daily budget does not apply. */
export async function runCollection(context: AccountContext, id: string): Promise<void> {
  await matchTimeline(context);
  await searchNetwork(context, { id });
}
