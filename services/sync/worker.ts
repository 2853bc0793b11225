import { heldEntries } from '@/db/sync/unsent';
import { failureOf } from '@/lib/failure';
import { MINUTE, SECOND } from '@/lib/time';
import type { AccountContext } from '../context';
import { createAlarm, onCommit, onTurn, onWake } from '../triggers';

/** Lets a burst of changes share one push, and the first screen load before the engine does. */
const SOON_MS = SECOND;
const POLL_MS = 20 * SECOND;
const FIRST_RETRY_MS = 4 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

/** Spread at random, so that devices do not all return together to a server that was down. */
const backoff = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** Syncs soon after a change, on waking and on leaving, and every so often while the app shows. */
export function startSyncing(context: AccountContext): void {
  const runIn = createAlarm(context, () => void run());
  let running = false;
  /** Something happened that the next run, not just the next poll, must see to. */
  let wanted = true;
  let failures = 0;

  async function attempt(routine: boolean): Promise<number> {
    try {
      const { syncNow } = await import('./sync');
      const startedAt = context.now();
      await syncNow(context, { routine });
      failures = 0;
      const held = await context.db.read((reader) => heldEntries(reader, startedAt));
      return Math.min(
        wanted ? SOON_MS : Infinity,
        context.foreground.get() ? POLL_MS : Infinity,
        ...held.map(({ until }) => until - context.now()),
      );
    } catch (error) {
      const failure = failureOf(error);
      failures += 1;
      return failure.kind === 'syncPaused' ? failure.until - context.now() : backoff(failures);
    }
  }

  async function run() {
    if (running) return;
    runIn(Infinity);
    const routine = !wanted;
    wanted = false;
    running = true;
    const delay = await attempt(routine);
    running = false;
    runIn(delay);
  }

  /** With no timer, since Android stops them all as the app leaves the screen. */
  function runAtOnce() {
    wanted = true;
    failures = 0;
    void run();
  }

  onCommit(
    context,
    ({ type }) => type === 'unsent' && !wanted,
    () => {
      wanted = true;
      if (failures === 0) runIn(SOON_MS);
    },
  );
  // Leaving is the last chance to send a change, and the reading position, for a long while.
  onTurn(context, context.foreground, false, runAtOnce);
  onWake(context, runAtOnce);
  runIn(SOON_MS);
}
