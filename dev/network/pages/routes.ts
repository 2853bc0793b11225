import type { FastifyInstance } from 'fastify';
import type { Query } from '../api/selection';
import { named } from '../routeNames';
import type { World } from '../world/types';
import { findUser } from '../world/users';
import { HTML, noticePage } from './layout';

type Content = [title: string, ...quotations: (string | undefined)[]];

const NOTICE = 'With the real network, X opens here. The stand-in only shows what it was handed.';

/** The pages of x.com that the app hands over to: web intents, posts and profiles. */
export function servePages(app: FastifyInstance, world: World) {
  const textOf = (id = '') => world.posts.get(id)?.typed;
  const nameOf = (ref = '') => findUser(world, ref)?.name ?? 'an unknown account';

  const pages: Record<string, (values: Query) => Content> = {
    '/intent/tweet': ({ in_reply_to: parent, text, url }) => [
      parent ? 'Reply' : 'New post',
      textOf(parent),
      text,
      url,
    ],
    '/intent/like': ({ tweet_id }) => ['Like this post', textOf(tweet_id)],
    '/intent/retweet': ({ tweet_id }) => ['Repost this post', textOf(tweet_id)],
    '/intent/follow': ({ screen_name }) => [`Follow ${nameOf(screen_name)}`],
    '/messages': () => ['Messages'],
    '/messages/compose': ({ recipient_id, text }) => [`Message ${nameOf(recipient_id)}`, text],
    '/:handle/status/:id': ({ id = '' }) => [
      `Post by ${nameOf(world.posts.get(id)?.authorId)}`,
      textOf(id),
    ],
    '/:handle': ({ handle = '' }) => [`Profile of ${nameOf(handle)}`, findUser(world, handle)?.bio],
  };

  for (const [path, describe] of Object.entries(pages)) {
    app.get<{ Params: Query }>(path, named('page'), ({ url, params }, reply) => {
      const query = Object.fromEntries(new URL(url, world.url).searchParams);
      const [title, ...quotations] = describe({ ...query, ...params });
      return reply.type(HTML).send(noticePage(title, NOTICE, quotations));
    });
  }
}
