import { lastSentPostId } from '@/db/outbox/posts';
import { listSubmitted } from '@/db/outbox/read';
import { unhideDeleted } from '@/db/reactions';
import { pausedUntil } from '@/lib/compose/draft';
import { onWake, type AccountContext } from '../context';
import { refreshFeed } from '../timeline/refresh';
import { flushOutbox } from './flush';

/** Timers can fire a little early. */
const GRACE_MS = 1000;

// A draft records its own failure, and whatever else fails here is tried again on the next wake.
const quietly = (work: Promise<unknown>) => void work.catch(() => {});

/** Sends the queue at launch, on reconnecting, and when a pause that held it is over. */
export function startOutbox(context: AccountContext): void {
  const flush = () => quietly(flushOutbox(context));
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function awaitEndOfPause() {
    const drafts = await context.db.read(listSubmitted);
    const until = Math.min(...drafts.map((draft) => pausedUntil(draft) ?? Infinity));
    clearTimeout(timer);
    if (until === Infinity || context.signal.aborted) return;
    timer = setTimeout(flush, Math.max(0, until - context.now()) + GRACE_MS);
  }

  const stop = context.db.subscribe((changes) => {
    if (changes.some(({ type, id }) => type === 'draft' && !id)) quietly(awaitEndOfPause());
    if (changes.some(({ id }) => id === lastSentPostId.tag.id))
      quietly(refreshFeed(context, { feed: 'home' }));
  });
  context.signal.addEventListener('abort', () => {
    stop();
    clearTimeout(timer);
  });
  onWake(context, flush);
  flush();
  quietly(context.db.write(unhideDeleted));
}
