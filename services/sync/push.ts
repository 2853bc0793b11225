import { batchInFlight, syncCursor } from '@/db/sync/state';
import type { LocalRecord } from '@/db/sync/tables';
import { readUnsent } from '@/db/sync/unsent';
import { acknowledge } from '@/db/sync/versions';
import { isOversized, SYNC_LIMITS, type Envelope } from '@/protocol/sync';
import { toEnvelope } from './envelopes';
import type { Cycle } from './types';

/** UTF-16 units of bodies in one push: small enough for a weak connection. */
const BATCH_LENGTH = 512 * 1024;

type Outgoing = LocalRecord & { envelope: Envelope };

/** An edit is a tombstone and a new note that share an entry and a creation time. */
const sameNote = (a: Outgoing | undefined, b: Outgoing | undefined) =>
  a?.kind === 'annotation' &&
  b?.kind === 'annotation' &&
  a.row.diaryEntryId === b.row.diaryEntryId &&
  a.row.createdAt === b.row.createdAt;

/** As many as fit in one push, never parting the two halves of an edit. */
function fillBatch(queue: readonly Outgoing[]): Outgoing[] {
  let length = 0;
  const full = queue.findIndex(({ envelope }, index) => {
    length += envelope.body?.length ?? 0;
    return length > BATCH_LENGTH || index === SYNC_LIMITS.recordsPerPush;
  });
  if (full === -1) return [...queue];
  let end = full;
  while (sameNote(queue[end - 1], queue[end])) end -= 1;
  return queue.slice(0, end || full);
}

async function nextBatch(cycle: Cycle): Promise<Outgoing[]> {
  const { context, refused } = cycle;
  const records = await context.db.read((reader) =>
    readUnsent(reader, {
      now: context.now(),
      skip: [...refused.keys()],
      limit: SYNC_LIMITS.recordsPerPush + 1,
    }),
  );
  const queue = records.map((record) => ({ ...record, envelope: toEnvelope(record) }));
  const oversized = queue.filter(({ envelope }) => isOversized(envelope));
  for (const { row } of oversized) refused.set(row.id, 'tooLarge');
  return oversized.length > 0 ? nextBatch(cycle) : fillBatch(queue);
}

/** Pushes all that is ready. False when the server wants a pull first. */
export async function push(cycle: Cycle): Promise<boolean> {
  const { context, backend, refused } = cycle;
  for (let batch = await nextBatch(cycle); batch.length > 0; batch = await nextBatch(cycle)) {
    const id = context.newId();
    const versions = batch.map(({ kind, row }) => ({
      kind,
      id: row.id,
      updatedAt: row.updatedAt,
      device: row.device,
    }));
    // Saved first, so that any later reply can settle a push whose own reply was lost.
    const since = await context.db.write(async (tx) => {
      await batchInFlight.write(tx, { id, versions });
      return syncCursor.read(tx);
    });
    const records = batch.map(({ envelope }) => envelope);
    const reply = await backend.push({ batch: id, since: since ?? '', records });
    if (!reply) return false;

    for (const refusal of reply.receipt.refused) refused.set(refusal.id, refusal.reason);
    await context.db.write(async (tx) => {
      await acknowledge(tx, reply.receipt);
      await syncCursor.write(tx, reply.cursor);
    });
  }
  return true;
}
