import { DAY } from '@/lib/time';
import { idAtTime, timeOfId } from '../../../../lib/post/ids';
import { isoTime } from '../../time';
import { listPosts } from '../../world/posts';
import type { ApiCall, Endpoint } from '../endpoint';
import { checkId, PAGING, timelineReply, WINDOW } from '../paging';
import { invalid } from '../problems';
import { parseQuery } from '../search/grammar';
import { readChoices, type Query } from '../selection';

const PARAMETERS = ['query', 'next_token', 'sort_order', ...PAGING, ...WINDOW];

const EXCLUSIVE_PAIRS = [
  ['since_id', 'start_time'],
  ['until_id', 'end_time'],
  ['next_token', 'pagination_token'],
];

function checkWindow(query: Query, oldest: number) {
  const clash = EXCLUSIVE_PAIRS.find((pair) => pair.every((name) => name in query));
  if (clash) throw invalid(`Only one of [${clash.join(', ')}] can be provided`);

  for (const name of ['since_id', 'until_id']) {
    const id = query[name];
    if (id !== undefined && timeOfId(checkId(name, id)) < oldest) {
      throw invalid(
        `'${name}' must be a tweet id created after ${isoTime(oldest)}. ` +
          `Please use a '${name}' that is larger than ${idAtTime(oldest)}`,
        { [name]: [id] },
      );
    }
  }
  if (Date.parse(query.start_time ?? '') < oldest) {
    throw invalid(`Invalid 'start_time': it must be on or after ${isoTime(oldest)}`);
  }
}

function search(call: ApiCall, bounds: { length: number; results: number; oldest: number }) {
  const { world, viewer, query } = call;
  if (!query.query || Array.from(query.query).length > bounds.length) {
    throw invalid(`The \`query\` query parameter must be 1 to ${bounds.length} characters long`);
  }
  readChoices(query, 'sort_order', 'recency relevancy');
  checkWindow(query, bounds.oldest);
  const { test } = parseQuery(query.query);
  const posts = listPosts(
    world,
    viewer,
    (post) => post.createdAt >= bounds.oldest && test(post, world),
  );
  return timelineReply(call, posts, { min: 10, max: bounds.results, usual: 10 });
}

export const searches: Endpoint[] = [
  {
    name: 'search',
    path: '/2/tweets/search/recent',
    limit: 300,
    subject: 'posts',
    parameters: PARAMETERS,
    answer: (call) =>
      search(call, { length: 512, results: 100, oldest: call.world.now() - 7 * DAY }),
  },
  {
    name: 'searchAll',
    path: '/2/tweets/search/all',
    limit: 900,
    subject: 'posts',
    parameters: PARAMETERS,
    answer: (call) => search(call, { length: 1024, results: 500, oldest: 0 }),
  },
];
