// Archived items are rewritten as the network's replies, so that one parser makes every post.
import { parsePosts } from '../../post/parse';
import type { Author, Post } from '../../post/types';
import { wireReply } from '../../post/wire';
import type { Skip } from '../types';
import { readLike, readTweet, type NoteTweet, type Tweet } from './items';
import type { FindLongText } from './longTexts';

const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const DATE = /^\w+ (\w{3}) (\d\d) ([\d:]{8}) ([+-]\d\d)(\d\d) (\d{4})$/;
const ENTITY =
  /https?:\/\/t\.co\/\w+|(?<![\p{L}\p{N}_&/])(?:#(\d*\p{L}[\p{L}\p{M}\p{N}_]*)|@(\w{1,15}))/gu;
/** What an archive has in place of the text of a liked post that is gone or hidden. */
const WITHHELD = /\{learnmore\}\s*$/;

/** `Wed Oct 10 20:19:24 +0000 2018` is in no standard, so engines differ on it. */
const isoDate = (date = '') =>
  date.replace(DATE, (_, name: string, day, clock, zoneHours, zoneMinutes, year) => {
    const month = String(MONTHS.indexOf(name) / 3 + 1).padStart(2, '0');
    return `${year}-${month}-${day}T${clock}${zoneHours}:${zoneMinutes}`;
  });

/** Finds the entities of a text that came without them. */
function withEntities({ text, urls }: NoteTweet['core']) {
  const found = [...text.matchAll(ENTITY)].map(({ 0: whole, 1: tag, 2: username, index }) => {
    const start = [...text.slice(0, index)].length;
    if (tag ?? username) return { start, tag, username };
    const link = urls.find(({ shortUrl }) => shortUrl === whole);
    return { start, url: whole, expanded_url: link?.expandedUrl, display_url: link?.displayUrl };
  });
  // Each list keeps only the entities that have its own fields.
  return { text, entities: { hashtags: found, mentions: found, urls: found } };
}

function parse(data: unknown, media: unknown[], author: Author, now: number): Post | Skip {
  const [post] = parsePosts(wireReply.parse({ data, includes: { media } }), now).posts;
  return post ? { ...post, author } : 'unreadable';
}

const placed = <Entity extends { indices: number[] }>(entities: Entity[] = []) =>
  entities.map((entity) => ({ ...entity, start: entity.indices[0] }));

const mediaOf = (tweet: Tweet) =>
  placed((tweet.extended_entities ?? tweet.entities)?.media).map((item, index) => ({
    link: { ...item, media_key: String(index) },
    media_key: String(index),
    type: item.type,
    url: item.media_url_https,
    width: item.sizes?.large.w,
    height: item.sizes?.large.h,
    alt_text: item.ext_alt_text,
    variants: item.video_info?.variants.map((each) => ({ ...each, bit_rate: each.bitrate })),
  }));

export function ownPost(
  item: unknown,
  owner: Author,
  findLongText: FindLongText,
  now: number,
): Post | Skip {
  const tweet = readTweet(item);
  if (!tweet) return 'unreadable';
  const { id_str: id, full_text: text, entities, edit_info: edits } = tweet;
  if (/^RT @\w+: /.test(text)) return 'reposts';
  const versions = (edits?.initial ?? edits?.edit?.editControlInitial)?.editTweetIds ?? [];
  if (versions.slice(0, -1).includes(id)) return 'superseded';

  const createdAt = isoDate(tweet.created_at);
  const long = findLongText(Date.parse(createdAt), text);
  const media = mediaOf(tweet);
  const wire = {
    id,
    text,
    created_at: createdAt,
    note_tweet: long && withEntities(long),
    entities: {
      hashtags: placed(entities?.hashtags).map((each) => ({ ...each, tag: each.text })),
      cashtags: placed(entities?.symbols).map((each) => ({ ...each, tag: each.text })),
      mentions: placed(entities?.user_mentions).map((each) => ({
        ...each,
        username: each.screen_name,
      })),
      urls: [...placed(entities?.urls), ...media.map(({ link }) => link)],
    },
    attachments: { media_keys: media.map((each) => each.media_key) },
    referenced_tweets: [{ type: 'replied_to', id: tweet.in_reply_to_status_id_str }],
    edit_history_tweet_ids: versions,
    possibly_sensitive: tweet.possibly_sensitive,
    public_metrics: { like_count: tweet.favorite_count, retweet_count: tweet.retweet_count },
  };
  return parse(wire, media, owner, now);
}

/** A like has only its text. Its time comes from its id, and nothing names its author. */
export function likedPost(item: unknown, authorName: string, now: number): Post | Skip {
  const like = readLike(item);
  if (!like) return 'unreadable';
  if (!like.fullText || WITHHELD.test(like.fullText)) return 'unavailable';
  const wire = { id: like.tweetId, ...withEntities({ text: like.fullText, urls: [] }) };
  return parse(wire, [], { id: '', handle: '', name: authorName, avatarUrl: null }, now);
}
