import type { Transaction } from '@/db/database';
import { sentWithoutLocation } from '@/db/outbox/posts';
import { findDraft, findUnfinished } from '@/db/outbox/read';
import { deleteDraft, putDraft, queueDraft } from '@/db/outbox/write';
import { emptyDraft, type Target } from '@/lib/compose/draft';
import { isBlank } from '@/lib/compose/text';
import type { Draft, DraftContent, DraftPhoto } from '@/lib/compose/types';
import type { AccountContext } from '../context';
import { sentDraftIds } from './deliver';
import { flushOutbox } from './flush';
import { dropPhotos } from './photos';

export interface Outcome {
  /** The draft, if it is still here: queued or failed. */
  unsent: Draft | null;
  withoutLocation: boolean;
}

/** What an editor starts from: the named draft, what was being written there, or nothing. */
export const openDraft = (
  context: AccountContext,
  { id, ...target }: Target & { id?: string },
): Promise<DraftContent> =>
  context.db.read(async (reader) => {
    const draft = id ? await findDraft(reader, id) : await findUnfinished(reader, target);
    return draft ?? emptyDraft(context.newId(), target);
  });

/** What has become of a draft. Null if it is discarded, or not saved yet. */
export const followDraft = (context: AccountContext, id: string) =>
  context.db.read(
    async (reader) =>
      (await findDraft(reader, id)) ??
      (sentDraftIds(context).has(id) ? ({ status: 'sent' } as const) : null),
  );

/** Changes a draft unless it is being sent or has been, and removes the photos that it no longer has. */
async function revise(
  context: AccountContext,
  { id, photos }: Pick<DraftContent, 'id' | 'photos'>,
  write: (tx: Transaction) => Promise<void>,
) {
  const earlierPhotos = await context.db.write(async (tx): Promise<DraftPhoto[]> => {
    const earlier = await findDraft(tx, id);
    if (earlier ? earlier.status === 'sending' : sentDraftIds(context).has(id)) return [];
    if (earlier?.queuedAt) tx.announce('draft');
    await write(tx);
    return earlier?.photos ?? [];
  });
  const isGone = ({ key }: DraftPhoto) => photos.every((photo) => photo.key !== key);
  await dropPhotos(context, earlierPhotos.filter(isGone));
}

/** Saves as the user types. An edit takes a draft out of the queue until Post is pressed again. */
export const saveDraft = (context: AccountContext, content: DraftContent) =>
  revise(context, content, async (tx) => {
    // Clearing the field to write it afresh must not forget that an attempt may have arrived.
    const forgettable = isBlank(content) && !(await findDraft(tx, content.id))?.attempts.length;
    await (forgettable ? deleteDraft(tx, content.id) : putDraft(tx, content, context.now()));
  });

export const discardDraft = (context: AccountContext, id: string) =>
  revise(context, { id, photos: [] }, (tx) => deleteDraft(tx, id));

/** The user pressed Post, Send or Retry. Once this returns, the draft is safe in the queue. */
export const enqueueDraft = (context: AccountContext, content: DraftContent) =>
  revise(context, content, async (tx) => {
    await putDraft(tx, content, context.now());
    await queueDraft(tx, content.id, context.now());
  });

/** Sends the queue now, and says what became of one draft in it. */
export async function sendQueued(context: AccountContext, id: string): Promise<Outcome> {
  await flushOutbox(context);
  return context.db.write(async (tx) => {
    const withoutLocation = (await sentWithoutLocation.read(tx)) === id;
    if (withoutLocation) await sentWithoutLocation.write(tx, null);
    return { unsent: await findDraft(tx, id), withoutLocation };
  });
}
