import { listDrafts } from '@/db/outbox/read';
import { emptyDraft } from '@/lib/compose/draft';
import { enqueueDraft, sendQueued } from '@/services/outbox/drafts';

export const written = (account, text, rest = {}) => ({
  ...emptyDraft(account.newId()),
  text,
  ...rest,
});

/** Presses Post, Send or Retry. */
export async function press(account, content) {
  await enqueueDraft(account, content);
  return sendQueued(account, content.id);
}

export const draftsOf = (account) => account.db.read(listDrafts);
