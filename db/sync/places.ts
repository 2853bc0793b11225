import { and, desc, eq, ne } from 'drizzle-orm';
import { userStamp, type Writer } from '@/lib/records';
import type { Reader, Transaction } from '../database';
import { devicePlaces } from '../schema/sync';
import { WRITES } from './tables';

/** A listed post id, and when it was being read. */
export interface SharedPlace {
  id: string;
  at: number;
}

const placeIdOf = (deviceId: string) => `place:${deviceId}`;

export async function readOwnPlace(reader: Reader, deviceId: string) {
  const [row] = await reader
    .select()
    .from(devicePlaces)
    .where(eq(devicePlaces.id, placeIdOf(deviceId)));
  return row ?? null;
}

export async function writeOwnPlace(tx: Transaction, writer: Writer, place: SharedPlace) {
  const previous = await readOwnPlace(tx, writer.deviceId);
  await WRITES.place.put(tx, [
    {
      ...(previous ?? { id: placeIdOf(writer.deviceId), seq: null, extra: null }),
      ...userStamp(writer, previous),
      deleted: false,
      listedId: place.id,
      at: place.at,
    },
  ]);
}

export async function readOtherDevicePlace(
  reader: Reader,
  deviceId: string,
): Promise<SharedPlace | null> {
  const [row] = await reader
    .select({ id: devicePlaces.listedId, at: devicePlaces.at })
    .from(devicePlaces)
    .where(and(ne(devicePlaces.id, placeIdOf(deviceId)), eq(devicePlaces.deleted, false)))
    .orderBy(desc(devicePlaces.at))
    .limit(1);
  return row ?? null;
}
