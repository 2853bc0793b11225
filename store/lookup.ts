import type { Topic } from '@/db/changes';
import type { Reader } from '@/db/database';
import { ignoreFailure } from '@/lib/quietly';
import { perAccount, type AccountContext } from '@/services/context';

export interface Lookup<T> {
  /** Undefined until it is loaded; null when the database has none. */
  get(id: string): T | null | undefined;
  subscribe(id: string, listener: () => void): () => void;
  /** Loads ahead, so that a row's first render is its only one. */
  prime(ids: readonly string[]): Promise<void>;
}

const MOST_REMEMBERED = 240;

/**
 * Values that list rows follow by id. A recycled row would cost an RTK Query subscription several
 * dispatches and a query of its own; here all the rows of a frame share one query, and a commit
 * re-renders only the rows whose value differs.
 */
export function lookup<T>(
  topic: Topic,
  load: (reader: Reader, ids: readonly string[]) => Promise<Map<string, T>>,
): (context: AccountContext) => Lookup<T> {
  return perAccount(({ db }) => {
    const values = new Map<string, T | null>();
    const listeners = new Map<string, Set<() => void>>();
    let waiting: { ids: Set<string>; done: Promise<void> } | null = null;

    function remember(id: string, value: T | null) {
      const known = values.get(id);
      if (known !== undefined && JSON.stringify(known) === JSON.stringify(value)) return;
      values.set(id, value);
      listeners.get(id)?.forEach((listener) => listener());
    }

    function forgetOldest() {
      for (const id of values.keys()) {
        if (values.size <= MOST_REMEMBERED) return;
        if (!listeners.has(id)) values.delete(id);
      }
    }

    /** Ids asked for until the database's turn comes share one query. */
    function request(wanted: readonly string[]): Promise<void> {
      if (wanted.length === 0) return Promise.resolve();
      if (!waiting) {
        const ids = new Set<string>();
        const done = db.read(async (reader) => {
          waiting = null;
          const found = await load(reader, [...ids]);
          forgetOldest();
          ids.forEach((id) => remember(id, found.get(id) ?? null));
        });
        // A row that failed to load stays unloaded, and asks again when it next comes into view.
        waiting = { ids, done: ignoreFailure(done) };
      }
      for (const id of wanted) waiting.ids.add(id);
      return waiting.done;
    }

    db.subscribe((changes) => {
      const changed = changes
        .filter((change) => change.type === topic)
        .flatMap((change) => change.id ?? [...values.keys()]);
      changed.filter((id) => !listeners.has(id)).forEach((id) => values.delete(id));
      void request(changed.filter((id) => listeners.has(id)));
    });

    const prime = (ids: readonly string[]) => request(ids.filter((id) => !values.has(id)));

    return {
      get: (id) => values.get(id),
      prime,
      subscribe(id, listener) {
        const own = listeners.get(id) ?? new Set();
        listeners.set(id, own.add(listener));
        void prime([id]);
        return () => {
          own.delete(listener);
          if (own.size === 0) listeners.delete(id);
        };
      },
    };
  });
}
