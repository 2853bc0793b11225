import { FailureError } from '@/lib/failure';
import type { AccountContext } from '../context';
import { saveLedger } from '../network/ledger';
import type { CallOptions } from '../network/request';

/** Refuses a run's next call to the network once its time, or the device's space, has run out. */
export async function checkMayCall(context: AccountContext, { automatic, signal }: CallOptions) {
  // On a full disk the posts could not be kept, and would be paid for again and again.
  if (automatic) await saveLedger(context);
  if (signal?.aborted) throw new FailureError({ kind: 'cancelled' });
}
