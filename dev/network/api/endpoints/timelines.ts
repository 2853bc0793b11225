import { DAY } from '@/lib/time';
import { listPosts } from '../../world/posts';
import { mentions } from '../../world/text';
import type { Post, User } from '../../world/types';
import { mayRead } from '../../world/users';
import type { ApiCall, Endpoint } from '../endpoint';
import { lookUpPosts, postsReply } from '../includes';
import { checkId, pageOf, PAGING, timelineReply, WINDOW } from '../paging';
import { notAuthorized } from '../problems';
import { readChoices } from '../selection';
import { lookUpUser } from './lookups';

const LONG_REACH = 3200;
const SHORT_REACH = 800;

function listed({ world, viewer, query }: ApiCall, wanted: (post: Post) => boolean) {
  const excluded = readChoices(query, 'exclude', 'replies retweets');
  return listPosts(world, viewer, wanted)
    .filter((post) => !(post.replyTo && excluded.includes('replies')))
    .filter((post) => !(post.repostId && excluded.includes('retweets')));
}

function accountTimeline(call: ApiCall, postsOf: (user: User) => Post[]) {
  const { user, errors } = lookUpUser(call.world, 'id', call.params.id);
  if (!user) return { errors };
  if (!mayRead(call.viewer, user)) return { errors: [notAuthorized('user', 'id', user.id)] };
  return timelineReply(call, postsOf(user), { min: 5, usual: 10 });
}

export const timelines: Endpoint[] = [
  {
    name: 'home',
    path: '/2/users/:me/timelines/reverse_chronological',
    limit: 180,
    subject: 'posts',
    parameters: [...PAGING, ...WINDOW, 'exclude'],
    answer(call) {
      const { viewer, world } = call;
      const all = listed(
        call,
        ({ authorId }) => authorId === viewer.id || viewer.following.has(authorId),
      );
      const oldest = world.now() - 7 * DAY;
      const posts = world.limitedReach
        ? all.slice(0, LONG_REACH).filter((post) => post.createdAt >= oldest)
        : all;
      return timelineReply(call, posts, { min: 1, usual: 100 });
    },
  },
  {
    name: 'userPosts',
    path: '/2/users/:id/tweets',
    limit: 900,
    subject: 'posts',
    parameters: [...PAGING, ...WINDOW, 'exclude'],
    answer(call) {
      const reach = call.query.exclude?.includes('replies') ? SHORT_REACH : LONG_REACH;
      return accountTimeline(call, (user) =>
        listed(call, (post) => post.authorId === user.id).slice(0, reach),
      );
    },
  },
  {
    name: 'mentions',
    path: '/2/users/:id/mentions',
    limit: 300,
    subject: 'posts',
    parameters: [...PAGING, ...WINDOW],
    answer: (call) =>
      accountTimeline(call, (user) => {
        const answers = (post: Post) =>
          post.replyTo?.authorId === user.id && post.authorId !== user.id;
        const posts = listed(call, (post) => answers(post) || mentions(post.text, user.handle));
        return posts.slice(0, SHORT_REACH);
      }),
  },
  {
    name: 'quotes',
    path: '/2/tweets/:id/quote_tweets',
    limit: 75,
    subject: 'posts',
    parameters: [...PAGING, 'exclude'],
    answer(call) {
      const id = checkId('id', call.params.id);
      const { errors } = lookUpPosts(call, [id], 'id');
      if (errors.length > 0) return { errors };
      const quotes = listed(call, (post) => post.quoteId === id);
      const { page, meta } = pageOf(quotes, call.query, { min: 10, usual: 10 });
      return { ...postsReply(call, page), meta };
    },
  },
  {
    name: 'bookmarks',
    path: '/2/users/:me/bookmarks',
    limit: 180,
    scope: 'bookmark.read',
    subject: 'posts',
    parameters: PAGING,
    answer(call) {
      const { posts } = lookUpPosts(call, [...call.viewer.bookmarks].reverse(), 'id');
      const { page, meta } = pageOf(posts, call.query, { min: 1, usual: 100 });
      return { ...postsReply(call, page), meta };
    },
  },
];
