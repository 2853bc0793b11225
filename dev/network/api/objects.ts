import { avatarUrl, bannerUrl, pictureUrl, VIDEO } from '../pictures/urls';
import { isoTime } from '../time';
import { mediaOf } from '../world/media';
import { getPost } from '../world/posts';
import { escapeText, POST_LIMIT } from '../world/text';
import type { Media, Message, Place, Post, User, World } from '../world/types';
import { getUser } from '../world/users';
import { codePoints, displayUrl, renderText, some } from './entities';
import type { Selection } from './selection';

const REPOST_LIMIT = 140;

export interface View {
  world: World;
  viewer: User;
  selection: Selection;
}

const only = (fields: string[], object: Record<string, unknown>) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => fields.includes(name)));

function cut(text: string, limit: number) {
  const characters = Array.from(text);
  return characters.length > limit ? `${characters.slice(0, limit - 1).join('')}…` : text;
}

const attachmentsOf = (world: World, owner: Post | Message) =>
  some(owner.mediaIds) && { media_keys: mediaOf(world, owner).map((media) => media.key) };

export const referencesOf = (post: Post) =>
  Object.entries({
    retweeted: post.repostId,
    quoted: post.quoteId,
    replied_to: post.replyTo?.id,
  }).flatMap(([type, id]) => (id ? [{ type, id }] : []));

/** The handles that open a reply, which do not count towards its length. */
const addresseesOf = (post: Post) => (post.replyTo && /^(@\w+ )+/.exec(post.text)?.[0]) ?? '';

/** The text as `text` carries it, the part of it that the author typed, and a long post's whole. */
function textsOf(world: World, post: Post) {
  if (post.repostId) {
    const { authorId, text, links } = getPost(world, post.repostId);
    const shown = cut(`RT @${getUser(world, authorId).handle}: ${text}`, REPOST_LIMIT);
    return { shown, typed: shown, links };
  }
  const appended = Number(post.mediaIds.length > 0) + Number(post.quoteId !== undefined);
  const whole = post.text.replace(new RegExp(`( ?https://t\\.co/\\w+){${appended}}$`), '');
  const typed = cut(whole, POST_LIMIT + addresseesOf(post).length);
  const shown = typed + post.text.slice(whole.length);
  return { shown, typed, links: post.links, long: typed === whole ? undefined : whole };
}

export function renderPost({ world, selection }: View, post: Post) {
  const { noun } = selection;
  const { shown, typed, links, long } = textsOf(world, post);
  const { likes, reposts, replies, quotes } = post.counts;
  return only(selection.post, {
    id: post.id,
    ...renderText(world, shown, links),
    [`edit_history_${noun}_ids`]: post.versions,
    [`note_${noun}`]: long && renderText(world, long, links),
    [`referenced_${noun}s`]: some(referencesOf(post)),
    attachments: attachmentsOf(world, post),
    author_id: post.authorId,
    conversation_id: post.conversationId,
    created_at: isoTime(post.createdAt),
    display_text_range: [addresseesOf(post).length, codePoints(escapeText(typed))],
    geo: post.placeId && { place_id: post.placeId },
    in_reply_to_user_id: post.replyTo?.authorId,
    lang: post.lang,
    possibly_sensitive: post.sensitive,
    reply_settings: 'everyone',
    public_metrics: {
      [selection.repostCount]: post.repostId
        ? getPost(world, post.repostId).counts.reposts
        : reposts,
      reply_count: replies,
      like_count: likes,
      quote_count: quotes,
      bookmark_count: Math.floor(likes / 12),
      impression_count: likes * 37,
    },
  });
}

function websiteOf({ id, website }: User) {
  if (!website) return {};
  const link = { short: `https://t.co/${id.slice(-10)}`, expanded: website };
  const entity = { url: link.short, expanded_url: website, display_url: displayUrl(link) };
  return {
    url: link.short,
    entities: { url: { urls: [{ start: 0, end: link.short.length, ...entity }] } },
  };
}

export function renderUser({ world, viewer, selection }: View, user: User) {
  const countPosts = () =>
    [...world.posts.values()].filter((post) => post.authorId === user.id).length;
  return only(selection.user, {
    id: user.id,
    name: user.name,
    username: user.handle,
    connection_status: viewer.following.has(user.id) ? ['following'] : undefined,
    created_at: isoTime(user.joinedAt),
    description: user.bio,
    location: user.location,
    ...websiteOf(user),
    profile_banner_url: bannerUrl(world, user),
    profile_image_url: avatarUrl(world, user),
    protected: user.protected,
    receives_your_dm: user.inbox !== 'closed',
    verified: user.verified,
    verified_type: user.verified ? 'blue' : 'none',
    public_metrics: selection.user.includes('public_metrics') && {
      followers_count: user.followers,
      following_count: user.following.size,
      [`${selection.noun}_count`]: countPosts(),
      listed_count: Math.floor(user.followers / 90),
    },
  });
}

export function renderMedia({ world, selection }: View, media: Media) {
  const picture = pictureUrl(world, media);
  const variant = { bit_rate: 256_000, content_type: 'video/mp4', url: world.url + VIDEO.path };
  return only(selection.media, {
    media_key: media.key,
    type: media.type,
    width: media.width,
    height: media.height,
    alt_text: media.alt,
    ...(media.type === 'photo'
      ? { url: picture }
      : { preview_image_url: picture, duration_ms: VIDEO.durationMs, variants: [variant] }),
  });
}

export const renderPlace = ({ selection }: View, place: Place) =>
  only(selection.place, {
    id: place.id,
    full_name: place.fullName,
    name: place.name,
    country_code: place.countryCode,
    place_type: 'city',
  });

export const renderMessage = ({ world, selection }: View, message: Message) =>
  only(selection.message, {
    id: message.id,
    event_type: message.type,
    ...(message.type === 'MessageCreate' && renderText(world, message.text, message.links)),
    attachments: attachmentsOf(world, message),
    created_at: isoTime(message.createdAt),
    dm_conversation_id: message.conversationId,
    participant_ids: message.participantIds,
    sender_id: message.type === 'ParticipantsLeave' ? undefined : message.senderId,
  });
