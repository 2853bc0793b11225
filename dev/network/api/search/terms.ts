import twitter from 'twitter-text';
import { mediaOf } from '../../world/media';
import { mentions } from '../../world/text';
import type { Post, World } from '../../world/types';
import { findUser, getUser } from '../../world/users';
import { invalid } from '../problems';

type Test = (post: Post, world: World) => boolean;

export interface Clause {
  test: Test;
  /** Whether it may be a query on its own. Filters and negations may not. */
  standalone: boolean;
}

export const badQuery = (reason: string) =>
  invalid(`There were errors processing your request: ${reason}`);

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();

// Each character of a script without spaces is a token, as is each emoji.
const SOLITARY = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{Extended_Pictographic}]/gu;
const TOKEN = /[\p{L}\p{M}\p{N}_\p{Extended_Pictographic}]+/gu;
const tokensOf = (text: string) =>
  ` ${fold(text).replace(SOLITARY, ' $& ').match(TOKEN)?.join(' ') ?? ''} `;

/** Matches consecutive tokens of the text or, as X does, of the address of a link. */
export function phrase(words: string): Clause {
  const wanted = tokensOf(words);
  if (!wanted.trim()) throw badQuery(`The phrase "${words}" has nothing to match`);
  const test: Test = ({ text, links }) =>
    [text.replace(/https:\/\/t\.co\/\w+/g, ''), ...links.map((link) => link.expanded)]
      .filter((part) => !part.startsWith('https://x.com/'))
      .some((part) => tokensOf(part).includes(wanted));
  return { test, standalone: true };
}

const MAX_RADIUS_KM = 40.3;
const KM_PER_MILE = 1.609;
const KM_PER_DEGREE = 111.2;

function pointRadius(value: string): Test {
  const match = /^\[(-?[\d.]+) (-?[\d.]+) ([\d.]+)(km|mi)\]$/.exec(value);
  const [longitude, latitude] = [Number(match?.[1]), Number(match?.[2])];
  const radius = Number(match?.[3]) * (match?.[4] === 'mi' ? KM_PER_MILE : 1);
  if (!(Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90 && radius <= MAX_RADIUS_KM)) {
    throw badQuery(`point_radius takes [longitude latitude radius], up to 25mi, not ${value}`);
  }
  return (post, world) => {
    const place = world.places.get(post.placeId ?? '');
    if (!place) return false;
    const east = (place.longitude - longitude) * Math.cos((latitude * Math.PI) / 180);
    return Math.hypot(east, place.latitude - latitude) * KM_PER_DEGREE <= radius;
  };
}

const isUser = (world: World, ref: string, id?: string) =>
  id !== undefined && findUser(world, ref.replace(/^@/, ''))?.id === id;

const OPERATORS = new Map<string, (value: string) => Test>([
  ['from', (user) => (post, world) => isUser(world, user, post.authorId)],
  ['to', (user) => (post, world) => isUser(world, user, post.replyTo?.authorId)],
  ['conversation_id', (id) => (post) => post.conversationId === id],
  ['in_reply_to_tweet_id', (id) => (post) => post.replyTo?.id === id],
  ['quotes_of_tweet_id', (id) => (post) => post.quoteId === id],
  ['url', (part) => (post) => post.links.some((link) => fold(link.expanded).includes(fold(part)))],
  ['lang', (lang) => (post) => post.lang === lang],
  ['point_radius', pointRadius],
]);

const FILTERS = new Map<string, Test>([
  ['is:retweet', (post) => post.repostId !== undefined],
  ['is:reply', (post) => post.replyTo !== undefined],
  ['is:quote', (post) => post.quoteId !== undefined],
  ['is:verified', (post, world) => getUser(world, post.authorId).verified],
  ['has:media', (post) => post.mediaIds.length > 0],
  ['has:images', (post, world) => mediaOf(world, post).some(({ type }) => type === 'photo')],
  ['has:links', (post) => post.links.length > 0],
  ['has:geo', (post) => post.placeId !== undefined],
  ['has:hashtags', (post) => twitter.extractHashtags(post.text).length > 0],
  ['has:mentions', (post) => twitter.extractMentions(post.text).length > 0],
]);

const among = (tags: string[], tag: string) => tags.map(fold).includes(fold(tag));

const ENTITIES = new Map<string, (text: string, name: string) => boolean>([
  ['#', (text, tag) => among(twitter.extractHashtags(text), tag)],
  ['$', (text, tag) => among(twitter.extractCashtags(text), tag)],
  ['@', mentions],
]);

/** One unquoted word of a query: a filter, an operator, an entity or a keyword. */
export function term(word: string): Clause {
  const filter = FILTERS.get(word);
  if (filter) return { test: filter, standalone: false };

  const [, name, value] = /^(\w+):"?(.*?)"?$/.exec(word) ?? [];
  if (name) {
    const operator = OPERATORS.get(name);
    if (!operator || !value) throw badQuery(`Reference to invalid operator '${word}'`);
    return { test: operator(value), standalone: name !== 'lang' };
  }

  const hasEntity = ENTITIES.get(word.charAt(0));
  if (hasEntity && word.length > 1) {
    return { test: (post) => hasEntity(post.text, word.slice(1)), standalone: true };
  }
  if (/^(and|or)$/i.test(word)) throw badQuery(`Ambiguous use of ${word} as a keyword`);
  return phrase(word);
}
