import { storedAmong } from '@/db/diary/images';
import type { Entry } from '@/db/schema/diary';
import { withPictures } from '@/lib/diary/snapshot';
import type { AccountContext } from '../context';

/** Finds this device's copies of some snapshots' pictures, and of the user's photos. */
export async function locateImages(
  { db, images }: AccountContext,
  entries: readonly Entry[],
  photoKeys: readonly string[],
) {
  const keys = [...entries.flatMap((entry) => entry.pictures.map(({ key }) => key)), ...photoKeys];
  const stored = await db.read((reader) => storedAmong(reader, keys));
  const uris = new Map(
    await Promise.all(stored.map(async (key) => [key, await images.uri(key)] as const)),
  );
  const uriOf = (key: string) => uris.get(key) ?? null;

  return {
    uriOf,
    /** The keys to watch for, since their bytes have yet to arrive. */
    awaited: keys.filter((key) => !uris.has(key)),
    /** A full-size copy is listed after the small one, and so takes its place. */
    snapshotOf({ postSnapshot, pictures }: Entry) {
      const copies = pictures.flatMap(({ url, key }) => {
        const uri = uriOf(key);
        return uri ? [[url, uri] as const] : [];
      });
      return withPictures(postSnapshot, new Map(copies));
    },
  };
}
