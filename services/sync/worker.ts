import { heldEntries } from '@/db/sync/unsent';
import { failureOf } from '@/lib/failure';
import { onWake, type AccountContext } from '../context';

/** Lets a burst of changes share one push, and the first screen load before the engine does. */
const SOON_MS = 1000;
const POLL_MS = 20_000;
const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 300_000;

/** Spread at random, so that devices do not all return together to a server that was down. */
const backoff = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** Syncs soon after a change, on waking and on leaving, and every so often while the app shows. */
export function startSyncing(context: AccountContext): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  /** Something happened that the next run, not just the next poll, must see to. */
  let wanted = true;
  let failures = 0;

  function runIn(delay: number) {
    clearTimeout(timer);
    if (!running && !context.signal.aborted && delay < Infinity)
      timer = setTimeout(() => void run(), delay);
  }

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
    const routine = !wanted;
    wanted = false;
    running = true;
    const delay = await attempt(routine);
    running = false;
    runIn(delay);
  }

  function runAtOnce() {
    wanted = true;
    failures = 0;
    runIn(0);
  }

  const stops = [
    context.db.subscribe((changes) => {
      if (wanted || !changes.some((change) => change.type === 'unsent')) return;
      wanted = true;
      if (failures === 0) runIn(SOON_MS);
    }),
    // Leaving is the last chance to send a change, and the reading position, for a long while.
    context.foreground.subscribe(() => {
      if (!context.foreground.get()) runAtOnce();
    }),
    () => clearTimeout(timer),
  ];
  context.signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  onWake(context, runAtOnce);
  runIn(SOON_MS);
}
