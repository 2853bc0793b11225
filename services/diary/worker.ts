import { hastenCopies, nextCopyTime } from '@/db/diary/imageWork';
import { hasBacklog, indexStep } from '@/db/diary/searchIndex';
import { SECOND } from '@/lib/time';
import type { AccountContext } from '../context';
import { createAlarm, onCommit, onWake } from '../triggers';
import { copyPictures, removeUnusedImages } from './pictures';

/** Indexing waits for writes to pause, so that it never slows a sync or an import. */
const QUIET_MS = SECOND;
const RETRY_MS = 15 * SECOND;
/** A picture that has failed this often is probably gone, and a reconnection does not hurry it. */
const HOPEFUL_FAILURES = 5;

/**
 * Runs a job, never twice at once. The job returns how long to rest before its next run, or null
 * when it has nothing left to do. The returned function sets that time anew.
 */
function chore(context: AccountContext, job: () => Promise<number | null>) {
  const setAlarm = createAlarm(context, () => void run());
  let running: { askedMs: number | null } | null = null;

  async function run() {
    running = { askedMs: null };
    const restMs = await job().catch(() => RETRY_MS);
    const next = running.askedMs ?? restMs;
    running = null;
    if (next !== null) runIn(next);
  }

  function runIn(ms: number) {
    if (running) running.askedMs = ms;
    else setAlarm(ms);
  }

  return runIn;
}

/** The diary's upkeep: it copies pictures, frees unused ones and keeps the search index current. */
export function startDiaryUpkeep(context: AccountContext): void {
  const { db, now, online } = context;
  let woke = true;

  const tendImagesIn = chore(context, async () => {
    await removeUnusedImages(context);
    if ((await db.read(nextCopyTime)) === null) return null;
    if (woke) await db.write((tx) => hastenCopies(tx, HOPEFUL_FAILURES));
    woke = false;
    await copyPictures(context);
    const next = await db.read(nextCopyTime);
    return next === null || !online.get() ? null : Math.max(next - now(), RETRY_MS);
  });

  const indexIn = chore(context, async () => {
    const more = (await db.read(hasBacklog)) && (await db.write(indexStep));
    return more ? 0 : null;
  });

  const tend = () => {
    tendImagesIn(0);
    indexIn(QUIET_MS);
  };
  onCommit(context, ({ type }) => type === 'entry', tend);
  onCommit(
    context,
    ({ type }) => type === 'image',
    () => tendImagesIn(0),
  );
  onWake(context, () => {
    woke = true;
    tend();
  });
  tend();
}
