import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { TOPICS } from '@/db/changes';
import type { Reader } from '@/db/database';
import { failureOf, type Failure } from '@/lib/failure';
import type { Accounts } from '@/services/accounts/types';
import type { AccountContext } from '@/services/context';

/**
 * The one API; each area injects its endpoints. Tags are the database's topics, so a query names
 * what it reads and is refreshed by any commit that announces it. Mutations invalidate nothing.
 * A commit that names ids reaches only the queries that name one of them.
 */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TOPICS,
  // By default one slow request would hold back every refresh.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Makes an endpoint's `queryFn` from a use case. */
export function fromService<Result, Arg = void>(
  service: (context: AccountContext, arg: Arg) => Promise<Result>,
) {
  return async (
    arg: Arg,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: Failure }> => {
    const state = (extra as () => Accounts)().state.get();
    if (!('context' in state)) return { error: { kind: 'signedOut' } };
    try {
      // RTK Query takes `undefined` for a missing result.
      return { data: ((await service(state.context, arg)) ?? null) as Result };
    } catch (error) {
      return { error: failureOf(error) };
    }
  };
}

/** Makes an endpoint's `queryFn` from a database query. */
export const fromDatabase = <Result, Arg = void>(
  query: (reader: Reader, arg: Arg) => PromiseLike<Result>,
) => fromService((context, arg: Arg) => context.db.read((reader) => query(reader, arg)));
