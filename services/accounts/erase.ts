import { imagesToDownload } from '@/db/sync/images';
import { syncOutcome } from '@/db/sync/state';
import { FailureError, failureOf } from '@/lib/failure';
import { MINUTE } from '@/lib/time';
import { ROUTES } from '@/protocol/routes';
import type { AccountContext } from '../context';
import { syncNow } from '../sync/sync';

/** The server may hold the only copy of what a lost device wrote, so this one fetches it all. */
async function fetchWholeDiary(context: AccountContext): Promise<boolean> {
  const startedAt = context.now();
  try {
    await syncNow(context);
  } catch (error) {
    if (['offline', 'unreachable', 'signedOut'].includes(failureOf(error).kind)) throw error;
    return false;
  }
  return context.db.read(async (reader) => {
    const { succeededAt } = await syncOutcome.read(reader);
    const awaited = await imagesToDownload(reader, Number.MAX_SAFE_INTEGER, 1);
    return (succeededAt ?? 0) >= startedAt && awaited.length === 0;
  });
}

export interface EraseOptions {
  /** Goes ahead although this device may lack part of the diary. */
  anyway?: boolean;
}

export async function eraseFromServer(context: AccountContext, { anyway }: EraseOptions = {}) {
  if (!anyway && !(await fetchWholeDiary(context)))
    throw new FailureError({ kind: 'diaryNotWhole' });
  const reply = await context.session
    .callBackend(ROUTES.account, { method: 'DELETE', timeoutMs: 5 * MINUTE })
    .catch(() => null);
  // Only the route's own answer counts: a hotel's sign-in page answers 200.
  if (reply?.status !== 204) throw new FailureError({ kind: 'erasureUnconfirmed' });
}
