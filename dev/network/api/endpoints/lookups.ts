import type { User, World } from '../../world/types';
import { findByHandle } from '../../world/users';
import type { ApiCall, Endpoint } from '../endpoint';
import { some } from '../entities';
import { lookUpPosts, postsReply } from '../includes';
import { renderUser } from '../objects';
import { checkId } from '../paging';
import { invalid, notFound, suspended } from '../problems';

const MAX_IDS = 100;

export function lookUpUser(
  world: World,
  parameter: 'id' | 'ids' | 'username',
  value = '',
): { user?: User; errors?: object[] } {
  if (parameter !== 'username') checkId(parameter, value);
  else if (!/^\w{1,15}$/.test(value)) {
    throw invalid(`The \`username\` value [${value}] does not match ^[A-Za-z0-9_]{1,15}$`);
  }
  const user = parameter === 'username' ? findByHandle(world, value) : world.users.get(value);
  if (!user) return { errors: [notFound('user', parameter, value)] };
  return user.suspended ? { errors: [suspended(parameter, value)] } : { user };
}

function userReply(call: ApiCall, parameter: 'id' | 'username') {
  const { user, errors } = lookUpUser(call.world, parameter, call.params[parameter]);
  return { data: user && renderUser(call, user), errors };
}

function readIds({ query }: ApiCall) {
  const ids = (query.ids ?? '').split(',').map((id) => checkId('ids', id));
  if (ids.length <= MAX_IDS) return ids;
  throw invalid(`The number of values in \`ids\` [${ids.length}] is not between 1 and ${MAX_IDS}`);
}

export const lookups: Endpoint[] = [
  {
    name: 'me',
    path: '/2/users/me',
    limit: 75,
    subject: 'users',
    answer: (call) => ({ data: renderUser(call, call.viewer) }),
  },
  {
    name: 'user',
    path: '/2/users/:id',
    limit: 900,
    subject: 'users',
    answer: (call) => userReply(call, 'id'),
  },
  {
    name: 'userByHandle',
    path: '/2/users/by/username/:username',
    limit: 900,
    subject: 'users',
    answer: (call) => userReply(call, 'username'),
  },
  {
    name: 'users',
    path: '/2/users',
    limit: 900,
    subject: 'users',
    parameters: ['ids'],
    answer(call) {
      const found = readIds(call).map((id) => lookUpUser(call.world, 'ids', id));
      return {
        data: some(found.flatMap(({ user }) => (user ? [renderUser(call, user)] : []))),
        errors: some(found.flatMap(({ errors = [] }) => errors)),
      };
    },
  },
  {
    name: 'post',
    path: '/2/tweets/:id',
    limit: 900,
    subject: 'posts',
    answer(call) {
      const { posts, errors } = lookUpPosts(call, [checkId('id', call.params.id)], 'id');
      const reply = postsReply(call, posts, errors);
      return { ...reply, data: reply.data?.[0] };
    },
  },
  {
    name: 'posts',
    path: '/2/tweets',
    limit: 5000,
    subject: 'posts',
    parameters: ['ids'],
    answer(call) {
      const { posts, errors } = lookUpPosts(call, readIds(call), 'ids');
      return postsReply(call, posts, errors);
    },
  },
];
