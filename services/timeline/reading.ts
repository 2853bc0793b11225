import { newestSeen, readingPlace } from '@/db/timeline/place';
import { markRead } from '@/db/timeline/write';
import { createObservable } from '@/lib/observable';
import { compareIds } from '@/lib/post/ids';
import { quietly } from '@/lib/quietly';
import type { Feed, Place } from '@/lib/timeline/rows';
import { perAccount, type AccountContext } from '../context';

const BATCH_MS = 100;

interface Batch {
  place?: Place;
  seen?: string;
  read: string[];
}

/** One feed's reading state. It changes in memory at once, and is written a batch at a time. */
function createReading({ db, now }: AccountContext, feed: Feed) {
  const seen = createObservable<string | null>(null);
  let place: Place | null = null;
  let loaded: Promise<void> | undefined;
  let pending: Batch | null = null;

  function batch() {
    if (pending) return pending;
    const changes: Batch = (pending = { read: [] });
    setTimeout(() => {
      pending = null;
      // If this fails the posts stay unread, which hides nothing from the reader.
      quietly(
        db.write(async (tx) => {
          if (changes.place) await readingPlace(feed).write(tx, changes.place);
          if (changes.seen) await newestSeen(feed).write(tx, changes.seen);
          if (changes.read.length > 0) await markRead(tx, feed, changes.read);
        }),
      );
    }, BATCH_MS);
    return changes;
  }

  return {
    newestSeen: seen,
    place: () => place,
    load: () =>
      (loaded ??= db.read(async (reader) => {
        place = await readingPlace(feed).read(reader);
        seen.set(await newestSeen(feed).read(reader));
      })),
    moveTo(id: string, offset: number, at = now()) {
      place = batch().place = { id, offset, at };
    },
    see(id: string) {
      if (compareIds(id, seen.get() ?? '') > 0) seen.set((batch().seen = id));
    },
    markRead(ids: readonly string[]) {
      if (ids.length > 0) batch().read.push(...ids);
    },
  };
}

export type Reading = ReturnType<typeof createReading>;

export const readingOf = perAccount((context) => ({
  home: createReading(context, 'home'),
  mentions: createReading(context, 'mentions'),
}));
