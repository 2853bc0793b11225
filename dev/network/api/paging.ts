import { compareIds } from '../../../lib/post/ids';
import type { Post } from '../world/types';
import type { ApiCall } from './endpoint';
import { postsReply } from './includes';
import { invalid } from './problems';
import type { Query } from './selection';

interface PageSize {
  min: number;
  max?: number;
  usual: number;
}

export const PAGING = ['max_results', 'pagination_token'];
export const WINDOW = ['since_id', 'until_id', 'start_time', 'end_time'];

const badValue = (name: string, value: string, reason = 'is not valid') =>
  invalid(`The \`${name}\` query parameter value [${value}] ${reason}`, { [name]: [value] });

export function checkId(name: string, value = '') {
  if (!/^\d{1,19}$/.test(value)) throw badValue(name, value);
  return value;
}

function readSize({ max_results: asked }: Query, { min, max = 100, usual }: PageSize) {
  if (asked === undefined) return usual;
  if (/^\d+$/.test(asked) && Number(asked) >= min && Number(asked) <= max) return Number(asked);
  throw badValue('max_results', asked, `is not between ${min} and ${max}`);
}

const tokenAfter = (id: string) => Buffer.from(`after:${id}`).toString('hex');

function readToken(token: string) {
  const id = /^after:(\d+)$/.exec(Buffer.from(token, 'hex').toString())?.[1];
  if (!id) throw badValue('pagination_token', token);
  return id;
}

/** A token names the last item sent, so that later pages hold still while new items arrive. */
export function pageOf<T extends { id: string }>(items: T[], query: Query, size: PageSize) {
  const token = query.pagination_token ?? query.next_token;
  let rest = items;
  if (token !== undefined) {
    const after = readToken(token);
    const index = items.findIndex((item) => item.id === after);
    rest = index < 0 ? items.filter(({ id }) => compareIds(id, after) < 0) : items.slice(index + 1);
  }
  const page = rest.slice(0, readSize(query, size));
  const last = page.at(-1);
  const more = last && rest.length > page.length;
  return {
    page,
    meta: { result_count: page.length, next_token: more ? tokenAfter(last.id) : undefined },
  };
}

function readTime(query: Query, name: string) {
  const value = query[name];
  if (value === undefined) return undefined;
  if (/^\d{4}-\d\d-\d\dT/.test(value) && Date.parse(value)) return Date.parse(value);
  throw badValue(name, value, 'is not a valid RFC3339 date-time');
}

function inWindow(posts: Post[], query: Query) {
  const readId = (name: string) => (name in query ? checkId(name, query[name]) : undefined);
  const [since, until] = [readId('since_id'), readId('until_id')];
  const start = readTime(query, 'start_time') ?? -Infinity;
  const end = readTime(query, 'end_time') ?? Infinity;
  return posts
    .filter(({ id }) => !since || compareIds(id, since) > 0)
    .filter(({ id }) => !until || compareIds(id, until) < 0)
    .filter(({ createdAt }) => createdAt >= start && createdAt < end);
}

export function timelineReply(call: ApiCall, posts: Post[], size: PageSize) {
  const { page, meta } = pageOf(inWindow(posts, call.query), call.query, size);
  return {
    ...postsReply(call, page),
    meta: { ...meta, newest_id: page[0]?.id, oldest_id: page.at(-1)?.id },
  };
}
