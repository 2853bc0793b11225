import type { Transaction } from '@/db/database';
import { writeDraft } from '@/db/diary/drafts';
import { markStored } from '@/db/diary/images';
import { annotationsOf, findAnnotation, findEntry } from '@/db/diary/read';
import { tombstoneOf } from '@/db/diary/tombstones';
import { putAnnotations, putEntries } from '@/db/diary/write';
import type { Annotation } from '@/db/schema/diary';
import { partsOfNote } from '@/lib/diary/notes';
import type { NoteText } from '@/lib/diary/types';
import { FailureError } from '@/lib/failure';
import { entryIdOf, userStamp } from '@/lib/records';
import type { AccountContext } from '../context';
import { keptByHand } from './newEntry';

type Content = Pick<Annotation, 'body' | 'imageSyncKey'>;

/**
 * Annotations never change: an edit deletes the `replaced` one and adds another in its place, so
 * that edits made on two devices both survive. Writing in an entry keeps it, even a deleted one.
 */
async function annotate(
  tx: Transaction,
  context: AccountContext,
  postId: string,
  contents: readonly Content[],
  replaced: Annotation | null,
) {
  const entry = await findEntry(tx, postId);
  if (!entry) throw new FailureError({ kind: 'entryGone' });
  if (entry.deleted || entry.keptAt === null) await putEntries(tx, [keptByHand(context, entry)]);
  else if (entry.heldUntil !== null) await putEntries(tx, [{ ...entry, heldUntil: null }]);

  const latest = (await annotationsOf(tx, [entry.id])).at(-1);
  const createdAt = replaced?.createdAt || Math.max(context.now(), (latest?.createdAt ?? 0) + 1);
  const added = contents.map((content, index): Annotation => ({
    id: context.newId(),
    diaryEntryId: entry.id,
    kind: content.imageSyncKey ? 'image' : 'text',
    createdAt: createdAt + index,
    ...content,
    ...userStamp(context, replaced),
    deleted: false,
    seq: null,
    extra: replaced?.deleted ? null : (replaced?.extra ?? null),
  }));
  const gone = replaced && !replaced.deleted ? [tombstoneOf(context, replaced)] : [];
  await putAnnotations(tx, [...gone, ...added]);
}

/** Adds a note, or changes a note's text or a photo's caption. */
export function saveNote(context: AccountContext, { postId, annotationId, body }: NoteText) {
  return context.db.write(async (tx) => {
    const entryId = entryIdOf(postId);
    const replaced = await findAnnotation(tx, annotationId);
    const imageSyncKey = replaced?.imageSyncKey ?? null;
    const [first = null, ...rest] = partsOfNote(body);
    if (!first && !imageSyncKey) throw new FailureError({ kind: 'emptyNote' });

    if (first !== replaced?.body || rest.length > 0) {
      const sequel = rest.map((part) => ({ body: part, imageSyncKey: null }));
      await annotate(tx, context, postId, [{ body: first, imageSyncKey }, ...sequel], replaced);
    }
    await writeDraft(tx, { entryId, annotationId, body: '' });
    tx.announce('entry', [entryId]);
  });
}

export async function savePhoto(
  context: AccountContext,
  photo: { postId: string; bytes: Uint8Array },
) {
  const imageSyncKey = context.newId();
  try {
    await context.images.write(imageSyncKey, photo.bytes);
    await context.db.write(async (tx) => {
      await annotate(tx, context, photo.postId, [{ body: null, imageSyncKey }], null);
      await markStored(tx, [imageSyncKey]);
    });
  } catch (error) {
    await context.images.remove(imageSyncKey);
    throw error;
  }
}

export function deleteAnnotation(context: AccountContext, id: string) {
  return context.db.write(async (tx) => {
    const annotation = await findAnnotation(tx, id);
    if (!annotation || annotation.deleted) return;
    await putAnnotations(tx, [tombstoneOf(context, annotation)]);
    await writeDraft(tx, { entryId: annotation.diaryEntryId, annotationId: id, body: '' });
  });
}
