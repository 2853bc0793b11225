import { deleteDraft, updateDraft } from '@/db/outbox/write';
import { pausedUntil } from '@/lib/compose/draft';
import { attemptAt, isCopyOf, isUnchangedSince, type Sent } from '@/lib/compose/match';
import type { Draft } from '@/lib/compose/types';
import { failureOf, type Failure } from '@/lib/failure';
import { isOutcomeUnknown } from '@/lib/failure/network';
import { perAccount, type AccountContext } from '../context';
import type { Receipt } from './channel';
import { messageChannel } from './messageChannel';
import { dropPhotos, uploadPhotos } from './photos';
import { postChannel } from './postChannel';

// The network takes no idempotency key. So every attempt is written down before it is made, struck
// out only by a definite refusal, and looked for on the network before there is another.

/** Drafts that have gone out. A screen that still shows one must not bring it back. */
export const sentDraftIds = perAccount(() => new Set<string>());

const channelOf = (context: AccountContext, draft: Draft) =>
  draft.conversationId
    ? messageChannel(context, draft, draft.conversationId)
    : postChannel(context, draft);

/** Sends a draft that the user asked to send and that is marked `sending`. */
export async function deliver(context: AccountContext, draft: Draft): Promise<void> {
  const channel = channelOf(context, draft);
  let mediaIds: string[];
  try {
    if (await findEarlierSend(context, draft)) return;
    mediaIds = await uploadPhotos(context, draft.photos, channel.kind);
  } catch (error) {
    return stop(context, draft, failureOf(error));
  }

  const attempt = attemptAt(draft, await context.db.read(channel.newestId));
  const attempts = [...draft.attempts, attempt];
  await context.db.write((tx) => updateDraft(tx, draft.id, { attempts }));

  let receipt: Receipt;
  try {
    receipt = await channel.send(attempt.text, mediaIds);
  } catch (error) {
    const failure = failureOf(error);
    // An HTTP stack may repeat a request whose reply it lost, and be refused its own duplicate.
    if (failure.kind === 'duplicate') return investigate(context, { ...draft, attempts }, failure);
    if (isOutcomeUnknown(failure)) return investigate(context, { ...draft, attempts });
    return stop(context, draft, failure);
  }
  await finish(context, draft, receipt);
}

/** Looks for a draft that may have gone out. It never sends: that is for the user to ask again. */
export async function investigate(
  context: AccountContext,
  draft: Draft,
  ifAbsent: Failure = { kind: 'sendUnconfirmed' },
): Promise<void> {
  const found = await findEarlierSend(context, draft).catch(() => null);
  if (!found) await stop(context, draft, found === null ? { kind: 'sendUnchecked' } : ifAbsent);
}

async function findEarlierSend(context: AccountContext, draft: Draft): Promise<boolean> {
  const [first] = draft.attempts;
  if (!first) return false;
  return settle(context, draft, await channelOf(context, draft).sentSince(first.afterId));
}

/** Returns whether one of the draft's attempts is among what the user has sent. */
export async function settle(context: AccountContext, draft: Draft, sent: (Sent & Receipt)[]) {
  const arrivals = draft.attempts.flatMap((attempt) => {
    const copy = sent.find((each) => isCopyOf(attempt, each));
    return copy ? [{ attempt, copy }] : [];
  });
  if (arrivals.length === 0) return false;

  const whole = arrivals.find(({ attempt }) => isUnchangedSince(attempt, draft));
  const attempts = draft.attempts.filter((each) =>
    arrivals.every(({ attempt }) => attempt !== each),
  );
  if (whole) await finish(context, draft, whole.copy);
  else await stop(context, { ...draft, attempts }, { kind: 'earlierVersionSent' });
  return true;
}

async function finish(context: AccountContext, draft: Draft, receipt: Receipt) {
  await context.db.write(async (tx) => {
    await channelOf(context, draft).record(tx, receipt);
    await deleteDraft(tx, draft.id);
    sentDraftIds(context).add(draft.id);
  });
  await dropPhotos(context, draft.photos);
}

/** A draft stays in the queue when nothing was sent and waiting is all that it takes. */
function stop(context: AccountContext, { id, attempts }: Draft, failure: Failure) {
  const status = failure.kind === 'offline' || pausedUntil({ failure }) ? 'draft' : 'failed';
  return context.db.write((tx) => updateDraft(tx, id, { status, failure, attempts }));
}
