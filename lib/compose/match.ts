import { compareIds } from '../post/ids';
import type { Post } from '../post/types';
import { outgoingText } from './text';
import type { Attempt, DraftContent } from './types';

/** A post or a message of the user's, as the network returns it. */
export type Sent = Pick<Post, 'id' | 'text' | 'entities' | 'media'> &
  Partial<Pick<Post, 'inReplyToId' | 'quotedId'>>;

const withLinksExpanded = ({ text, entities }: Sent) =>
  entities.reduceRight(
    (whole, entity) =>
      entity.kind === 'link'
        ? whole.slice(0, entity.start) + entity.url + whole.slice(entity.end)
        : whole,
    text,
  );

/** Sets aside what the network rewrites: spacing, and a link's scheme, case and last slash. */
const wordsOf = (text: string) =>
  text
    .normalize()
    .toLowerCase()
    .replace(/https?:\/\/|\/(?![\p{L}\p{N}])/gu, '')
    .split(/\s+/)
    .filter(Boolean);

export function isCopyOf(attempt: Attempt, sent: Sent): boolean {
  if (compareIds(sent.id, attempt.afterId) <= 0) return false;
  if (sent.media.length < attempt.photoKeys.length) return false;

  // A link to a post comes back as a quote, and a reply comes back behind its addressees.
  const isKept = (word: string) => !sent.quotedId || !word.includes(`/status/${sent.quotedId}`);
  const isAddressee = (word: string) => Boolean(sent.inReplyToId) && /^@\w+$/.test(word);
  const gist = (text: string) =>
    wordsOf(text)
      .filter((word, index, words) => isKept(word) && !words.slice(0, index + 1).every(isAddressee))
      .join(' ');
  return gist(attempt.text) === gist(withLinksExpanded(sent));
}

export const attemptAt = (draft: DraftContent, afterId: string): Attempt => ({
  text: outgoingText(draft.text),
  photoKeys: draft.photos.map((photo) => photo.key),
  afterId,
});

export function isUnchangedSince(attempt: Attempt, draft: DraftContent): boolean {
  const { text, photoKeys } = attemptAt(draft, attempt.afterId);
  return text === attempt.text && photoKeys.join() === attempt.photoKeys.join();
}
