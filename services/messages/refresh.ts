import { inboxCalls } from '@/db/messages/cursor';
import { isPollDue } from '@/lib/messages/pacing';
import type { AccountContext } from '../context';
import type { CallOptions } from '../network/request';
import { settleMessages } from '../outbox/flush';
import { roomInBudget } from '../usage/budget';
import { nameParticipants } from './people';
import { pullEarlierMessages, pullMessages } from './pull';

export async function refreshMessages(context: AccountContext, options?: CallOptions) {
  await pullMessages(context, options);
  await settleMessages(context);
  await nameParticipants(context, options);
}

export async function loadEarlierMessages(context: AccountContext) {
  await pullEarlierMessages(context);
  await nameParticipants(context);
}

/** Refreshes if the allowance has room for a call that the user did not ask for. */
export async function pollMessages(context: AccountContext, options: CallOptions) {
  const { online, foreground, session, db } = context;
  if (!online.get() || !foreground.get() || !session.scopes().includes('dm.read')) return false;
  if (!isPollDue(await db.read(inboxCalls.read), context.now())) return false;
  if (options.automatic && (await roomInBudget(context, 'messageRead')) < 1) return false;
  await refreshMessages(context, options);
  return true;
}
