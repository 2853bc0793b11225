import type { RouteName } from '../routeNames';
import type { View } from './objects';
import type { Query, Subject } from './selection';

export interface ApiCall extends View {
  query: Query;
  params: Query;
  body: unknown;
}

export interface Endpoint {
  name: RouteName;
  method?: 'POST' | 'DELETE';
  /** A `:me` segment must be the signed-in user's id. */
  path: string;
  /** Calls for each user in 15 minutes. */
  limit: number;
  /** Needed beyond `tweet.read` and `users.read`. */
  scope?: string;
  /** What it returns, which decides the fields and expansions that it takes. */
  subject?: Subject;
  /** Its other query parameters. Any that is not listed is refused. */
  parameters?: string[];
  status?: 201;
  answer: (call: ApiCall) => object | Promise<object>;
}
