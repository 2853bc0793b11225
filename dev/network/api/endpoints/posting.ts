import twitter from 'twitter-text';
import * as z from 'zod';
import { DAY } from '@/lib/time';
import { addPost, deletePost, getPost, listPosts } from '../../world/posts';
import { mentions, POST_LIMIT, weigh } from '../../world/text';
import type { Post } from '../../world/types';
import { getUser } from '../../world/users';
import type { ApiCall, Endpoint } from '../endpoint';
import { lookUpPosts } from '../includes';
import { renderPost } from '../objects';
import { checkId } from '../paging';
import { forbidden, Id, invalid, validated } from '../problems';
import { checkUploads } from './media';

const Body = z.strictObject({
  text: z.string().trim().default(''),
  reply: z.strictObject({ in_reply_to_tweet_id: Id }).optional(),
  quote_tweet_id: Id.optional(),
  media: z.strictObject({ media_ids: z.array(Id).min(1).max(4) }).optional(),
  geo: z.strictObject({ place_id: z.string() }).optional(),
});

function target(call: ApiCall, id: string | undefined) {
  if (id === undefined) return undefined;
  const [post] = lookUpPosts(call, [id], 'id').posts;
  if (post) return post;
  throw forbidden('You attempted to reply to a Tweet that is deleted or not visible to you.');
}

function checkSelfServe({ world, viewer }: ApiCall, text: string, parent?: Post, quoted?: Post) {
  const invited =
    !parent ||
    parent.authorId === viewer.id ||
    mentions(parent.text, viewer.handle) ||
    world.posts.get(parent.quoteId ?? '')?.authorId === viewer.id;
  if (quoted || !invited) {
    throw forbidden(
      'You can only reply to or quote posts where you are mentioned or are the author.',
    );
  }
  if (twitter.extractCashtags(text).length > 1) {
    throw forbidden('Posts are limited to a maximum of one cashtag.');
  }
}

function readPlace({ world, viewer }: ApiCall, id: string | undefined) {
  if (id === undefined || viewer.geotagging === 'off') return undefined;
  if (world.places.has(id) && viewer.geotagging === 'on') return id;
  throw invalid(`The \`geo.place_id\` value [${id}] is not valid`, { 'geo.place_id': [id] });
}

/** X opens a reply with the handle of the account that it answers. */
function addressed({ world, viewer }: ApiCall, text: string, parent?: Post) {
  if (!parent || parent.authorId === viewer.id) return text;
  const { handle } = getUser(world, parent.authorId);
  return mentions(text, handle) ? text : `@${handle} ${text}`;
}

function createPost(call: ApiCall) {
  const { world, viewer } = call;
  const { text, reply, quote_tweet_id, media, geo } = validated(Body, call.body);
  const mediaIds = checkUploads(call, media?.media_ids ?? [], 'tweet_image');
  if (!text && !media) throw invalid('Please include either text or media in your Tweet.');
  if (weigh(text) > POST_LIMIT) throw forbidden('Your Tweet text is too long.');

  const replyTo = target(call, reply?.in_reply_to_tweet_id);
  const quote = target(call, quote_tweet_id);
  if (viewer.access === 'selfServe') checkSelfServe(call, text, replyTo, quote);
  const place = readPlace(call, geo?.place_id);

  const repeats = (post: Post) =>
    post.authorId === viewer.id && post.typed === text && post.createdAt > world.now() - DAY;
  if (text && listPosts(world, viewer, repeats).length > 0) {
    throw forbidden('You are not allowed to create a Tweet with duplicate content.');
  }

  const input = { author: viewer, replyTo, quote, mediaIds, place };
  const post = addPost(world, { ...input, text: addressed(call, text, replyTo) });
  post.typed = text;
  return { data: renderPost(call, post) };
}

export const posting: Endpoint[] = [
  {
    name: 'createPost',
    method: 'POST',
    path: '/2/tweets',
    limit: 100,
    scope: 'tweet.write',
    status: 201,
    answer: createPost,
  },
  {
    name: 'deletePost',
    method: 'DELETE',
    path: '/2/tweets/:id',
    limit: 50,
    scope: 'tweet.write',
    answer({ world, viewer, params }) {
      const id = checkId('id', params.id);
      if (!world.posts.has(id)) return { data: { deleted: false } };
      if (getPost(world, id).authorId !== viewer.id) {
        throw forbidden('You are not authorized to delete this Tweet.');
      }
      deletePost(world, id);
      return { data: { deleted: true } };
    },
  },
];
