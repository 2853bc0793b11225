import {
  envelopeSchema,
  isNewer,
  isOversized,
  type NumberedEnvelope,
  type Push,
  type PushReply,
  type Receipt,
  type Refusal as RefusedRecord,
} from '@/protocol/sync';
import { Refusal } from '../errors';
import { changeAccount, type SyncBackend } from './account';
import { formatCursor, historyOf, logStart, parseCursor, resetFor } from './cursor';
import { storeRecords } from './records';

/** Numbers go by position, refused records included, so that a receipt need give only the first. */
function screen(records: Push['records'], firstSeq: number) {
  const valid = new Map<string, NumberedEnvelope>();
  const refused: RefusedRecord[] = [];
  for (const [position, record] of records.entries()) {
    const { id } = record;
    const envelope = envelopeSchema.safeParse(record).data;
    const twin = valid.get(id);
    if (!envelope) refused.push({ id, reason: 'invalid' });
    else if (isOversized(envelope)) refused.push({ id, reason: 'tooLarge' });
    else if (!twin || isNewer(envelope, twin))
      valid.set(id, { ...envelope, seq: firstSeq + position });
  }
  return { envelopes: [...valid.values()], refused };
}

/** Resolves once the batch has committed. Repeating a push changes no record's content. */
export function push(backend: SyncBackend, accountId: string, request: Push): Promise<PushReply> {
  const given = request.since ? parseCursor(request.since) : null;

  return changeAccount(backend.store, accountId, async (tx, account) => {
    if (given && (await resetFor(tx, account, given))) throw new Refusal(409, 'pullFirst');
    const upToDate = given?.seq === account.head;
    // A first write starts a history of its own, which no cursor from before an erasure fits.
    await logStart(tx, account, account.start_time === 0 ? backend.now() : backend.startedAt);

    const firstSeq = account.head + 1;
    account.head += request.records.length;
    const screened = screen(request.records, firstSeq);
    const { refused, missingImages } = await storeRecords(
      tx,
      account,
      screened.envelopes,
      backend.now(),
    );

    const receipt: Receipt = {
      batch: request.batch,
      firstSeq,
      refused: [...screened.refused, ...refused],
      missingImages,
    };
    const saved = { receipt: JSON.stringify(receipt) };
    await tx
      .insertInto('sync_receipts')
      .values({ account_id: accountId, device: request.device, ...saved })
      .onConflict((conflict) => conflict.columns(['account_id', 'device']).doUpdateSet(saved))
      .execute();

    if (!given) return { receipt, cursor: '' };
    // A device that had everything else need not download what it has just sent.
    const seq = upToDate ? account.head : given.seq;
    return { receipt, cursor: formatCursor({ ...given, ...historyOf(account), seq }) };
  });
}
