import type { Coordinates, Place } from '@/lib/compose/types';
import { timeOfId } from '@/lib/post/ids';
import { readEach, wirePost } from '@/lib/post/wire';
import { SEARCH_REACH_MS, SMALLEST_SEARCH } from '@/lib/search/reach';
import type { AccountContext } from '../context';
import { fetchPage, type PostPage, type RangeOptions } from './pages';
import { request, type CallOptions } from './request';

export const LONGEST_QUERY = 512;

const SEARCH = { endpoint: 'search', path: '/2/tweets/search/recent' };

/** `query` is in the network's syntax. Bounds past the search's reach, which it refuses, are safe. */
export async function searchRecent(
  context: AccountContext,
  query: string,
  options: RangeOptions = {},
): Promise<PostPage> {
  const horizon = context.now() - SEARCH_REACH_MS;
  const { sinceId, untilId, startTime } = options;
  if (untilId && timeOfId(untilId) <= horizon)
    return { posts: [], related: [], nextToken: null, newestId: null, oldestId: null };
  return fetchPage(
    context,
    { ...SEARCH, query: { query }, smallestPage: SMALLEST_SEARCH },
    {
      ...options,
      sinceId: sinceId && timeOfId(sinceId) > horizon ? sinceId : null,
      startTime: startTime && startTime > horizon ? startTime : null,
    },
  );
}

/**
 * The network has no place search, so this reads the places of recent posts nearby, most used
 * first. Coordinates leave the device rounded to about a kilometre.
 */
export async function fetchNearbyPlaces(
  context: AccountContext,
  { lat, lon }: Coordinates,
  options?: CallOptions,
): Promise<Place[]> {
  const query = {
    query: `point_radius:[${lon.toFixed(2)} ${lat.toFixed(2)} 5km]`,
    max_results: SMALLEST_SEARCH,
    'tweet.fields': 'geo',
    expansions: 'geo.place_id',
    'place.fields': 'full_name',
  };
  const reply = await request(context, { ...SEARCH, query, reads: 'postRead' }, options);
  const posts = readEach(wirePost, reply.data);
  const uses = ({ id }: Place) => posts.filter((post) => post.geo?.place_id === id).length;
  return (reply.includes?.places ?? [])
    .map((place) => ({ id: place.id, name: place.full_name }))
    .sort((a, b) => uses(b) - uses(a));
}
