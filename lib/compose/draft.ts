import { partnerIn } from '../messages/conversationId';
import { messageIntent, postIntent } from '../post/addresses';
import { outgoingText } from './text';
import type { Draft, DraftContent } from './types';

export type Target = Partial<Pick<DraftContent, 'replyToId' | 'conversationId'>>;

export const emptyDraft = (id: string, target: Target = {}): DraftContent => ({
  id,
  conversationId: target.conversationId ?? null,
  replyToId: target.replyToId ?? null,
  text: '',
  photos: [],
  location: null,
});

export function stageOf({ status, queuedAt }: Draft) {
  if (status !== 'draft') return status;
  return queuedAt === null ? 'writing' : 'queued';
}

/** When the rate limit that holds a queued draft ends. */
export const pausedUntil = ({ failure }: Pick<Draft, 'failure'>) =>
  failure && 'until' in failure ? failure.until : null;

const REFUSED_ONLY_TO_APPS = ['replyRefused', 'encryptionRequired', 'missingScope', 'refused'];

/** Where X's own site can finish a draft that its API refused, with the text carried over. */
export function handOverAddress(draft: Draft, webUrl: string, userId: string): string | null {
  if (!draft.failure || !REFUSED_ONLY_TO_APPS.includes(draft.failure.kind)) return null;
  const text = outgoingText(draft.text);
  if (!draft.conversationId) return postIntent(webUrl, { text, replyToId: draft.replyToId });
  const partnerId = partnerIn(draft.conversationId, userId);
  return partnerId && messageIntent(webUrl, partnerId, text);
}
