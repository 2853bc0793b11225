import { createHash } from 'node:crypto';
import { compareIds, timeOfId } from '../../../lib/post/ids';
import { addUser } from './logins';
import { addMedia, mediaOf, type NewMedia } from './media';
import { idOf, newId } from './state';
import { appendLinks, newShortUrl, shortenLinks } from './text';
import type { Link, Place, Post, PostRef, User, UserRef, World } from './types';
import { findUser, getUser, mayRead } from './users';

export interface NewPost {
  /** An unknown handle becomes an account that the test logins follow. */
  author?: UserRef;
  /** As typed. More than 280 characters make a long post. */
  text?: string;
  id?: string;
  /** When it was posted. */
  at?: number;
  /** When lists begin to show it. With `Infinity` it waits for `revealPost`. */
  visibleAt?: number;
  replyTo?: PostRef;
  quote?: PostRef;
  repost?: PostRef;
  photos?: number | NewMedia[];
  video?: boolean | NewMedia;
  mediaIds?: string[];
  place?: string | Place;
  sensitive?: boolean;
  lang?: string;
  counts?: Partial<Post['counts']>;
}

export function getPost(world: World, ref: PostRef): Post {
  const post = world.posts.get(idOf(ref));
  if (!post) throw new Error(`The stand-in network has no post ${idOf(ref)}`);
  return post;
}

const permalink = (author: User, id: string) => `https://x.com/${author.handle}/status/${id}`;

function attach(world: World, { photos = [], video, mediaIds = [] }: NewPost) {
  const wanted: NewMedia[] =
    typeof photos === 'number' ? Array.from({ length: photos }, () => ({})) : [...photos];
  if (video)
    wanted.push({ type: 'video', scene: 'sea', seed: 'tide', ...(video === true ? {} : video) });
  return [...mediaOf(world, { mediaIds }), ...wanted.map((item) => addMedia(world, item))];
}

function countReferences(world: World, post: Post, change: 1 | -1) {
  const bump = (id: string | undefined, count: keyof Post['counts']) => {
    const target = id && world.posts.get(id);
    if (target) target.counts[count] += change;
  };
  bump(post.replyTo?.id, 'replies');
  bump(post.quoteId, 'quotes');
  bump(post.repostId, 'reposts');
}

export function addPost(world: World, input: NewPost = {}): Post {
  const authorRef = input.author ?? 'ada';
  const author = findUser(world, authorRef) ?? addUser(world, { handle: idOf(authorRef) });
  const createdAt = Math.floor(input.at ?? (input.id ? timeOfId(input.id) : world.now()));
  const id = input.id ?? newId(world, createdAt);
  const parent = input.replyTo ? getPost(world, input.replyTo) : undefined;
  const quoted = input.quote ? getPost(world, input.quote) : undefined;
  const media = attach(world, input);

  const short = newShortUrl(world);
  const added: Link[] = media.map((item, index) => ({
    short,
    expanded: `${permalink(author, id)}/${item.type === 'photo' ? 'photo' : 'video'}/${index + 1}`,
    mediaKey: item.key,
  }));
  if (quoted) {
    const expanded = permalink(getUser(world, quoted.authorId), quoted.id);
    added.unshift({ short: newShortUrl(world), expanded });
  }
  const typed = input.text ?? (input.repost ? '' : `Post number ${world.posts.size + 1}`);

  const post: Post = {
    id,
    authorId: author.id,
    createdAt,
    visibleAt: input.visibleAt ?? 0,
    typed,
    ...appendLinks(shortenLinks(world, typed), added),
    lang: input.lang ?? 'en',
    conversationId: parent?.conversationId ?? id,
    replyTo: parent && { id: parent.id, authorId: parent.authorId },
    quoteId: quoted?.id,
    repostId: input.repost ? getPost(world, input.repost).id : undefined,
    mediaIds: media.map((item) => item.id),
    placeId: input.place && idOf(input.place),
    sensitive: input.sensitive ?? false,
    versions: [id],
    counts: { likes: 0, reposts: 0, replies: 0, quotes: 0, ...input.counts },
  };
  world.posts.set(id, post);
  countReferences(world, post, 1);
  return post;
}

/**
 * Makes a new version with an id of its own and, unless it is a reply, a conversation of its own.
 * Lists then hold only that one.
 */
export function editPost(world: World, ref: PostRef, text: string, at = world.now()): Post {
  const old = getPost(world, ref);
  const { authorId: author, quoteId: quote, placeId: place, replyTo, mediaIds, lang, counts } = old;
  countReferences(world, old, -1);
  const post = addPost(world, { text, at, author, quote, place, replyTo, mediaIds, lang, counts });
  const versions = [...old.versions, post.id];
  for (const id of versions) getPost(world, id).versions = versions;
  return post;
}

export function deletePost(world: World, ref: PostRef) {
  const post = getPost(world, ref);
  countReferences(world, post, -1);
  for (const { id, repostId } of world.posts.values()) {
    if (post.versions.includes(repostId ?? id) || id === post.id) world.posts.delete(id);
  }
}

export function addPlace(
  world: World,
  input: Pick<Place, 'name' | 'latitude' | 'longitude'> & Partial<Place>,
): Place {
  const id = createHash('sha1').update(input.name).digest('hex').slice(0, 16);
  const place = { id, fullName: input.name, countryCode: 'FR', ...input };
  world.places.set(place.id, place);
  return place;
}

export const newestFirst = (a: { id: string }, b: { id: string }) => compareIds(b.id, a.id);

/** The posts that a timeline or a search may show this viewer, newest first. */
export function listPosts(world: World, viewer: User, wanted: (post: Post) => boolean): Post[] {
  const now = world.now();
  const readable = (post: Post): boolean =>
    mayRead(viewer, getUser(world, post.authorId)) &&
    (!post.repostId || readable(getPost(world, post.repostId)));
  return [...world.posts.values()]
    .filter((post) => post.visibleAt <= now && post.versions.at(-1) === post.id)
    .filter((post) => wanted(post) && readable(post))
    .sort(newestFirst);
}
