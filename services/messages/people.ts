import { unnamedParticipants } from '@/db/messages/read';
import { putCorrespondents } from '@/db/messages/write';
import { failureOf, FailureError } from '@/lib/failure';
import { parseHandle } from '@/lib/handle';
import { conversationBetween } from '@/lib/messages/conversationId';
import type { Author } from '@/lib/post/types';
import type { AccountContext } from '../context';
import type { CallOptions } from '../network/request';
import { fetchUser, fetchUserByHandle } from '../network/users';

export async function nameParticipants(context: AccountContext, options?: CallOptions) {
  for (const id of await context.db.read(unnamedParticipants)) {
    const person = await fetchUser(context, id, options).catch((error: unknown): Author => {
      const { kind } = failureOf(error);
      if (kind !== 'userNotFound' && kind !== 'userSuspended') throw error;
      return { id, handle: '', name: '', avatarUrl: null };
    });
    await context.db.write((tx) => putCorrespondents(tx, [person]));
  }
}

/** Handles change hands, so a stored one is never trusted with a private message. */
function lookUp(context: AccountContext, who: string | Author) {
  if (typeof who !== 'string') return fetchUser(context, who.id);
  const handle = parseHandle(who);
  if (!handle) throw new FailureError({ kind: 'invalidHandle' });
  return fetchUserByHandle(context, handle);
}

/** The id of the conversation with a typed or chosen account. It is listed once it has a message. */
export async function conversationWith(context: AccountContext, who: string | Author) {
  const profile = await lookUp(context, who);
  if (profile.acceptsMessages === false) throw new FailureError({ kind: 'inboxClosed' });
  await context.db.write((tx) => putCorrespondents(tx, [profile]));
  return conversationBetween(context.user.id, profile.id);
}
