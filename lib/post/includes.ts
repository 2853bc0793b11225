import { isWebAddress, type WireLink } from './text';
import type { Author, Media } from './types';
import type { WireMedia, WireReply, WireUser } from './wire';

const webAddress = (url: string | undefined) => (isWebAddress(url) ? url : null);

export const readAuthor = (user: WireUser): Author => ({
  id: user.id,
  handle: user.username,
  name: user.name || user.username,
  avatarUrl: webAddress(user.profile_image_url),
});

function readMedia(media: WireMedia | undefined): Media[] {
  const url = webAddress(media?.url) ?? webAddress(media?.preview_image_url);
  if (!media || !url) return [];
  // MP4 is the one format that every player takes.
  const [sharpest] = media.variants
    .filter((variant) => variant.content_type === 'video/mp4')
    .sort((a, b) => (b.bit_rate ?? 0) - (a.bit_rate ?? 0));
  return [
    {
      kind: media.type === 'video' ? 'video' : media.type === 'animated_gif' ? 'gif' : 'photo',
      url,
      videoUrl: webAddress((sharpest ?? media.variants[0])?.url),
      width: media.width ?? null,
      height: media.height ?? null,
      alt: media.alt_text || null,
    },
  ];
}

/** The address that the network appends to a text for its own attachments. */
export const isMediaLink = (link: WireLink) =>
  link.media_key !== undefined ||
  /\/(?:status\/\d+\/(?:photo|video)|messages\/media)\/\d+$/.test(link.expanded_url ?? '');

/** Looks up the objects that a reply's items refer to. */
export function indexIncludes({ includes }: WireReply) {
  const { users = [], media = [], places = [], tweets = [], posts = [] } = includes ?? {};
  const authors = new Map(users.map((user) => [user.id, readAuthor(user)]));
  const attachments = new Map(media.map((item) => [item.media_key, item]));
  const placeNames = new Map(places.map((place) => [place.id, place.full_name]));
  return {
    posts: new Map([...tweets, ...posts].map((post) => [post.id, post])),
    author: (id = ''): Author => authors.get(id) ?? { id, handle: '', name: '', avatarUrl: null },
    media: (keys: readonly string[] = []) => keys.flatMap((key) => readMedia(attachments.get(key))),
    placeName: (id = '') => placeNames.get(id) ?? null,
  };
}

export type Includes = ReturnType<typeof indexIncludes>;
