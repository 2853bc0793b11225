import { lastSentPostId } from '@/db/outbox/posts';
import { listSubmitted } from '@/db/outbox/read';
import { pausedUntil } from '@/lib/compose/draft';
import { createObservable } from '@/lib/observable';
import { quietly } from '@/lib/quietly';
import { perAccount, type AccountContext } from '../context';
import { refreshFeed } from '../timeline/refresh';
import { createAlarm, onCommit, onWake } from '../triggers';
import { flushOutbox } from './flush';

/** Timers can fire a little early. */
const GRACE_MS = 1000;

/** How many posts have left the queue by themselves since the user was last told. */
export const sentUnattended = perAccount(() => createObservable(0));

/**
 * Sends the queue at launch, on reconnecting, and when a pause that held it is over. A draft records
 * its own failure, and whatever else fails is tried again on the next wake.
 */
export function startOutbox(context: AccountContext): void {
  async function sendQueue() {
    const posts = (await flushOutbox(context)).filter((draft) => !draft.conversationId);
    const untold = sentUnattended(context);
    untold.set(untold.get() + posts.length);
  }
  const flush = () => quietly(sendQueue());
  const flushIn = createAlarm(context, flush);

  async function awaitEndOfPause() {
    const drafts = await context.db.read(listSubmitted);
    const until = Math.min(...drafts.map((draft) => pausedUntil(draft) ?? Infinity));
    flushIn(Math.max(0, until - context.now()) + GRACE_MS);
  }

  onCommit(
    context,
    ({ type, id }) => type === 'draft' && !id,
    () => quietly(awaitEndOfPause()),
  );
  onCommit(
    context,
    ({ id }) => id === lastSentPostId.tag.id,
    () => quietly(refreshFeed(context, { feed: 'home' })),
  );
  onWake(context, flush);
  flush();
}
