import { Mutex } from 'async-mutex';
import { syncOutcome } from '@/db/sync/state';
import { FailureError, failureOf, type Failure } from '@/lib/failure';
import type { SyncOutcome } from '@/lib/sync/status';
import { perAccount, type AccountContext } from '../context';
import { connectBackend, isPause } from './backend';
import { downloadImages, imagesAreWaiting, uploadImages } from './images';
import { queuePlace } from './place';
import { pull } from './pull';
import { push } from './push';
import type { Cycle } from './types';

const stateOf = perAccount(() => ({ turns: new Mutex(), refused: new Map() as Cycle['refused'] }));

const REFUSAL_KINDS = {
  accountFull: 'syncAccountFull',
  tooLarge: 'syncTooLarge',
  invalid: 'syncInvalid',
} as const;

function refusalFailure({ refused }: Cycle): Failure | null {
  const reasons = [...refused.values()];
  const [first] = reasons;
  if (!first) return null;
  return { kind: REFUSAL_KINDS[first], count: reasons.filter((reason) => reason === first).length };
}

const report = (context: AccountContext, outcome: Partial<SyncOutcome>) =>
  context.db.write((tx) => syncOutcome.update(tx, outcome));

/** Pull and repair, upload, push, download. True when another cycle has work to do at once. */
async function runCycle(cycle: Cycle): Promise<boolean> {
  const { context } = cycle;
  const { failure } = await context.db.read(syncOutcome.read);
  if (failure && isPause(failure, context.now())) throw new FailureError(failure);

  if (!(await pull(cycle))) return false;
  // A photo that cannot get through holds back its own annotation, not everything else.
  const [upload] = await Promise.allSettled([uploadImages(cycle)]);
  if (!(await push(cycle))) return true;
  await downloadImages(cycle);
  if (upload.status === 'rejected') throw upload.reason;
  await report(context, { succeededAt: context.now(), failure: refusalFailure(cycle) });
  return imagesAreWaiting(cycle);
}

interface SyncOptions {
  signal?: AbortSignal;
  /** A timed check, which does not offer again what the server has refused. */
  routine?: boolean;
}

/** Syncs until nothing is left to move. Every step saves its progress, so it may stop anywhere. */
export async function syncNow(
  context: AccountContext,
  { signal = context.signal, routine = false }: SyncOptions = {},
): Promise<void> {
  const { turns, refused } = stateOf(context);
  const cycle = { context, refused, backend: connectBackend(context, signal) };
  try {
    if (!routine) await turns.runExclusive(() => refused.clear());
    await queuePlace(context, routine);
    let again = true;
    while (again) again = await turns.runExclusive(() => runCycle(cycle));
  } catch (error) {
    const failure = failureOf(error);
    if (failure.kind !== 'cancelled') await report(context, { failure });
    throw error;
  }
}
