import twitter from 'twitter-text';
import { mediaOf } from '../world/media';
import type { Media, Message, Place, Post, User } from '../world/types';
import { findUser, getUser, mayRead } from '../world/users';
import { some } from './entities';
import {
  referencesOf,
  renderMedia,
  renderMessage,
  renderPlace,
  renderPost,
  renderUser,
  type View,
} from './objects';
import { notAuthorized, notFound } from './problems';

/** Sorts ids into the posts that the viewer may read and an error for each of the rest. */
export function lookUpPosts({ world, viewer }: View, ids: string[], parameter: string) {
  const posts: Post[] = [];
  const errors: object[] = [];
  for (const id of new Set(ids)) {
    const post = world.posts.get(id);
    if (!post) errors.push(notFound('tweet', parameter, id));
    else if (mayRead(viewer, getUser(world, post.authorId))) posts.push(post);
    else errors.push(notAuthorized('tweet', parameter, id));
  }
  return { posts, errors };
}

interface Included {
  /** Ids or handles. */
  users: string[];
  media: Media[];
  places?: Place[];
  posts?: Post[];
}

function renderIncludes(view: View, { users, media, places = [], posts = [] }: Included) {
  const each = <T>(items: T[], render: (view: View, item: T) => object) =>
    some([...new Set(items)].map((item) => render(view, item)));
  const accounts = users
    .flatMap((ref): User | [] => findUser(view.world, ref) ?? [])
    .filter((user) => !user.suspended);
  const includes = {
    users: each(accounts, renderUser),
    media: each(media, renderMedia),
    places: each(places, renderPlace),
    [`${view.selection.noun}s`]: each(posts, renderPost),
  };
  return Object.values(includes).some(Boolean) ? includes : undefined;
}

/** Gives `items` when the request asked for the expansion, and nothing otherwise. */
const expanded = <T>({ selection }: View, expansion: string, items: T[]) =>
  selection.expansions.includes(expansion) ? items : [];

export function postsReply(view: View, posts: Post[], errors: object[] = []) {
  const { world, selection } = view;
  const { reference } = selection;
  const ids = expanded(view, reference, posts)
    .flatMap(referencesOf)
    .map(({ id }) => id);
  const referenced = lookUpPosts(view, ids, reference);
  return {
    data: some(posts.map((post) => renderPost(view, post))),
    includes: renderIncludes(view, {
      posts: referenced.posts,
      users: [
        ...expanded(view, 'author_id', posts).map((post) => post.authorId),
        ...expanded(view, `${reference}.author_id`, referenced.posts).map((post) => post.authorId),
        ...expanded(view, 'in_reply_to_user_id', posts).flatMap(
          (post) => post.replyTo?.authorId ?? [],
        ),
        ...expanded(view, 'entities.mentions.username', posts).flatMap((post) =>
          twitter.extractMentions(post.text),
        ),
      ],
      media: [
        ...expanded(view, 'attachments.media_keys', posts),
        ...expanded(view, `${reference}.attachments.media_keys`, referenced.posts),
      ].flatMap((post) => mediaOf(world, post)),
      places: expanded(view, 'geo.place_id', posts).flatMap(
        (post) => world.places.get(post.placeId ?? '') ?? [],
      ),
    }),
    errors: some([...errors, ...referenced.errors]),
  };
}

export const messagesReply = (view: View, messages: Message[]) => ({
  data: some(messages.map((message) => renderMessage(view, message))),
  includes: renderIncludes(view, {
    users: [
      ...expanded(view, 'sender_id', messages).map((message) => message.senderId),
      ...expanded(view, 'participant_ids', messages).flatMap(
        (message) => message.participantIds ?? [],
      ),
    ],
    media: expanded(view, 'attachments.media_keys', messages).flatMap((message) =>
      mediaOf(view.world, message),
    ),
  }),
});
