import { sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Reader, Transaction } from '../database';
import { uploadAgain } from './images';
import { batchInFlight } from './state';
import { KINDS, TABLES, type Kind } from './tables';

/** What this device holds of the given records, without their content. */
export async function readVersions(reader: Reader, kind: Kind, ids: readonly string[]) {
  const table = TABLES[kind];
  const { id, updatedAt, device, unsent, seq } = table;
  const rows = await reader
    .select({ id, updatedAt, device, unsent, seq })
    .from(table)
    .where(isAmong(id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

interface Acknowledgement {
  batch: string;
  firstSeq: number;
  refused: readonly { id: string }[];
  missingImages: readonly string[];
}

/** If the receipt is for the batch in flight, the records unchanged since then become clean. */
export async function acknowledge(tx: Transaction, receipt: Acknowledgement) {
  const batch = await batchInFlight.read(tx);
  if (batch?.id !== receipt.batch) return;
  const refused = new Set(receipt.refused.map(({ id }) => id));
  for (const kind of KINDS) {
    const table = TABLES[kind];
    const sent = batch.versions.flatMap((version, position) =>
      version.kind === kind && !refused.has(version.id)
        ? { ...version, seq: receipt.firstSeq + position }
        : [],
    );
    if (sent.length === 0) continue;
    await tx.run(sql`
      update ${table} set unsent = 0, seq = sent.value ->> 'seq'
      from json_each(${JSON.stringify(sent)}) as sent
      where ${table.id} = sent.value ->> 'id'
        and ${table.updatedAt} = sent.value ->> 'updatedAt'
        and ${table.device} = sent.value ->> 'device'`);
  }
  await uploadAgain(tx, receipt.missingImages);
  await batchInFlight.write(tx, null);
  tx.announce('sync');
}
