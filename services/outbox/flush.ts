import { Mutex } from 'async-mutex';
import { unclaimedMessages } from '@/db/messages/read';
import { findDraft, listSubmitted } from '@/db/outbox/read';
import { updateDraft } from '@/db/outbox/write';
import { stageOf } from '@/lib/compose/draft';
import { isCopyOf } from '@/lib/compose/match';
import type { Draft } from '@/lib/compose/types';
import { perAccount, type AccountContext } from '../context';
import { deliver, investigate, sentDraftIds, settle } from './deliver';

/** Only the holder of this lock sends. A draft that it finds `sending` was cut off by a crash. */
const turnsOf = perAccount(() => new Mutex());

function nextStep({ online }: AccountContext, draft: Draft) {
  const stage = stageOf(draft);
  if (stage === 'sending') return draft.attempts.length > 0 ? investigate : deliver;
  if (!online.get()) return null;
  if (stage === 'queued') return deliver;
  return draft.failure?.kind === 'sendUnchecked' ? investigate : null;
}

/** Locks a draft against edits if it is still wanted: the user may have changed it meanwhile. */
const claim = (context: AccountContext, id: string, isWanted: (draft: Draft) => unknown) =>
  context.db.write(async (tx) => {
    const draft = await findDraft(tx, id);
    if (!draft || !isWanted(draft)) return null;
    await updateDraft(tx, id, { status: 'sending', failure: null });
    return draft;
  });

/** Sends what is queued, in order, and looks into whatever may have gone out. Returns what did. */
export const flushOutbox = (context: AccountContext) =>
  turnsOf(context).runExclusive(async () => {
    const stepFor = (draft: Draft) => nextStep(context, draft);
    const sent: Draft[] = [];
    for (const { id } of (await context.db.read(listSubmitted)).filter(stepFor)) {
      const draft = await claim(context, id, stepFor);
      if (!draft) continue;
      await stepFor(draft)?.(context, draft);
      if (sentDraftIds(context).has(id)) sent.push(draft);
    }
    return sent;
  });

/** Clears the failed messages that have turned up in the inbox after all. */
export const settleMessages = (context: AccountContext) =>
  turnsOf(context).runExclusive(async () => {
    const { db, user } = context;
    for (const { id, conversationId, attempts } of await db.read(listSubmitted)) {
      if (!conversationId || attempts.length === 0) continue;
      const own = { conversationId, senderId: user.id };
      const sent = await db.read((reader) => unclaimedMessages(reader, own));
      const arrived = attempts.some((attempt) => sent.some((each) => isCopyOf(attempt, each)));
      const draft = arrived && (await claim(context, id, ({ status }) => status === 'failed'));
      if (draft) await settle(context, draft, sent);
    }
  });
