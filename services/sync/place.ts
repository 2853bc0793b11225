import { readOwnPlace, writeOwnPlace } from '@/db/sync/places';
import { readingPlace } from '@/db/timeline/place';
import { MINUTE } from '@/lib/time';
import type { AccountContext } from '../context';

const ROUTINE_INTERVAL_MS = 2 * MINUTE;

/** Queues the reading position if it is on another post. Steady reading costs few pushes. */
export async function queuePlace(context: AccountContext, routine: boolean) {
  const place = await context.db.read(readingPlace('home').read);
  if (!place) return;
  const shared = await context.db.read((reader) => readOwnPlace(reader, context.deviceId));
  if (shared?.listedId === place.id) return;
  if (routine && shared && Math.abs(context.now() - shared.updatedAt) < ROUTINE_INTERVAL_MS) return;
  await context.db.write((tx) => writeOwnPlace(tx, context, place));
}
