import twitter from 'twitter-text';
import { escapeText } from '../world/text';
import type { Link, World } from '../world/types';
import { findByHandle } from '../world/users';

const DISPLAY_LENGTH = 30;

/** X leaves out a list that would be empty. */
export const some = <T>(items: T[]) => (items.length > 0 ? items : undefined);

export const codePoints = (text: string) => Array.from(text).length;

export function displayUrl({ short, expanded, mediaKey }: Link) {
  if (mediaKey) return short.replace('https://t.co', 'pic.x.com');
  const bare = expanded.replace(/^https?:\/\/(www\.)?/i, '');
  return bare.length > DISPLAY_LENGTH ? `${bare.slice(0, DISPLAY_LENGTH)}…` : bare;
}

/** Escapes a text and finds its entities. Offsets count code points of the escaped text. */
export function renderText(world: World, plain: string, links: Link[]) {
  const text = escapeText(plain);
  const range = ([from, to]: [number, number]) => ({
    start: codePoints(text.slice(0, from)),
    end: codePoints(text.slice(0, to)),
  });

  const hashtags = twitter
    .extractHashtagsWithIndices(text)
    .map(({ hashtag, indices }) => ({ ...range(indices), tag: hashtag }));
  const cashtags = twitter
    .extractCashtagsWithIndices(text)
    .map(({ cashtag, indices }) => ({ ...range(indices), tag: cashtag }));
  const mentions = twitter.extractMentionsWithIndices(text).map(({ screenName, indices }) => ({
    ...range(indices),
    username: screenName,
    id: findByHandle(world, screenName)?.id,
  }));
  const urls = links
    .filter((link) => text.includes(link.short))
    .map((link) => ({
      ...range([text.indexOf(link.short), text.indexOf(link.short) + link.short.length]),
      url: link.short,
      expanded_url: link.expanded,
      display_url: displayUrl(link),
      media_key: link.mediaKey,
    }));

  const entities = {
    hashtags: some(hashtags),
    cashtags: some(cashtags),
    mentions: some(mentions),
    urls: some(urls),
  };
  return { text, entities: Object.values(entities).some(Boolean) ? entities : undefined };
}
