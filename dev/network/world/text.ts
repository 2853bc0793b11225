import { createHash } from 'node:crypto';
import twitter from 'twitter-text';
import type { Link, World } from './types';

export const POST_LIMIT = 280;

export const weigh = (text: string) => twitter.parseTweet(text).weightedLength;

export const escapeText = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** A new address each time, even for a link seen before. */
export const newShortUrl = (world: World) =>
  `https://t.co/${createHash('sha1').update(String(++world.serial)).digest('hex').slice(0, 10)}`;

/** Replaces each link, with or without its scheme, by a t.co address. */
export function shortenLinks(world: World, typed: string): { text: string; links: Link[] } {
  const links: Link[] = [];
  let text = '';
  let position = 0;
  for (const { url, indices } of twitter.extractUrlsWithIndices(typed)) {
    const short = newShortUrl(world);
    links.push({ short, expanded: /^https?:/i.test(url) ? url : `http://${url}` });
    text += typed.slice(position, indices[0]) + short;
    position = indices[1];
  }
  return { text: text + typed.slice(position), links };
}

/** Puts at the end of the text the links that X adds for attachments. */
export function appendLinks(body: { text: string; links: Link[] }, added: Link[]) {
  const addresses = new Set(added.map((link) => link.short));
  return { text: [body.text, ...addresses].join(' ').trim(), links: [...body.links, ...added] };
}

export const mentions = (text: string, handle: string) =>
  twitter.extractMentions(text).some((name) => name.toLowerCase() === handle.toLowerCase());
