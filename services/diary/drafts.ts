import { writeDraft } from '@/db/diary/drafts';
import { storable } from '@/lib/diary/notes';
import type { NoteText } from '@/lib/diary/types';
import { entryIdOf } from '@/lib/records';
import { perAccount, type AccountContext } from '../context';

const queuedWrites = perAccount(() => new Map<string, { body: string; done: Promise<void> }>());

/**
 * Stores a half-written note at every keystroke, so that even a crash loses nothing. Keystrokes
 * that arrive while a write waits for its turn share that write.
 */
export function keepDraft(context: AccountContext, { postId, annotationId, body }: NoteText) {
  const queued = queuedWrites(context);
  const key = `${postId} ${annotationId}`;
  const write = queued.get(key) ?? {
    body,
    done: context.db
      .write(async (tx): Promise<void> => {
        queued.delete(key);
        await writeDraft(tx, {
          entryId: entryIdOf(postId),
          annotationId,
          body: storable(write.body),
        });
      })
      .finally(() => {
        if (queued.get(key) === write) queued.delete(key);
      }),
  };
  write.body = body;
  queued.set(key, write);
  return write.done;
}
