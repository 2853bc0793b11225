import * as z from 'zod/mini';
import { indexIncludes, isMediaLink } from '@/lib/post/includes';
import { timeOf } from '@/lib/post/parse';
import { readText } from '@/lib/post/text';
import type { Author, Entity, Media } from '@/lib/post/types';
import { listOf, maybe, readEach, wireAttachments, wireEntities, wireId } from '@/lib/post/wire';
import type { AccountContext } from '../context';
import { MEDIA_FIELDS, USER_FIELDS, type PageOptions } from './pages';
import { receiptOf } from './receipt';
import { request, requestBytes, type CallOptions } from './request';
import { requireScope } from './scopes';

export interface MessageEvent {
  id: string;
  kind: 'message' | 'join' | 'leave';
  /** Two user ids joined by `-`, or one number for a group. */
  conversationId: string;
  /** Its handle is empty when the account is gone. */
  sender: Author;
  /** Who joined or left. A message names nobody. */
  participants: Author[];
  text: string;
  entities: Entity[];
  media: Media[];
  createdAt: number;
}

export interface NewMessage {
  to: { conversationId: string } | { userId: string };
  text: string;
  mediaId?: string | null;
}

const KINDS = {
  MessageCreate: 'message',
  ParticipantsJoin: 'join',
  ParticipantsLeave: 'leave',
} as const;

const wireEvent = z.object({
  id: wireId,
  event_type: z.enum(['MessageCreate', 'ParticipantsJoin', 'ParticipantsLeave']),
  dm_conversation_id: z.string(),
  sender_id: maybe(z.string()),
  participant_ids: listOf(z.string()),
  created_at: maybe(z.string()),
  text: maybe(z.string()),
  entities: maybe(wireEntities),
  attachments: wireAttachments,
});

/** The last 30 days of every conversation, newest first. Each event is billed. */
export async function fetchMessageEvents(
  context: AccountContext,
  options: PageOptions & { limit: number },
): Promise<{ events: MessageEvent[]; nextToken: string | null }> {
  requireScope(context, 'dm.read');
  const query = {
    pagination_token: options.pageToken,
    'dm_event.fields':
      'attachments,created_at,dm_conversation_id,entities,participant_ids,sender_id,text',
    // A new group names up to 49 people, each billed, so automatic work looks them up one by one.
    expansions: `sender_id,attachments.media_keys${options.automatic ? '' : ',participant_ids'}`,
    'user.fields': USER_FIELDS,
    'media.fields': MEDIA_FIELDS,
  };
  const page = { wanted: options.limit, smallest: 1 };
  const reply = await request(
    context,
    { endpoint: 'messages', path: '/2/dm_events', query, page, reads: 'messageRead' },
    options,
  );
  const includes = indexIncludes(reply);
  const events = readEach(wireEvent, reply.data).map((event) => {
    const media = includes.media(event.attachments?.media_keys);
    return {
      id: event.id,
      kind: KINDS[event.event_type],
      conversationId: event.dm_conversation_id,
      sender: includes.author(event.sender_id),
      participants: event.participant_ids.map(includes.author),
      ...readText(
        event.text ?? '',
        event.entities,
        (link) => media.length > 0 && isMediaLink(link),
      ),
      media,
      createdAt: timeOf(event),
    };
  });
  return { events, nextToken: reply.meta?.next_token ?? null };
}

/** `name` comes from `guardedPhotoName`. The call goes to the API, whichever host a message names. */
export const fetchMessagePhoto = (context: AccountContext, name: string) =>
  requestBytes(context, { endpoint: 'messagePhoto', path: `/2/dm_conversations/media/${name}` });

/** Throws `inboxClosed`, `encryptionRequired` or `duplicate` when that is the reason. */
export async function deliverMessage(
  context: AccountContext,
  { to, text, mediaId }: NewMessage,
  options?: CallOptions,
): Promise<{ id: string; conversationId: string }> {
  requireScope(context, 'dm.write');
  const target =
    'userId' in to
      ? `with/${encodeURIComponent(to.userId)}`
      : encodeURIComponent(to.conversationId);
  const reply = await request(
    context,
    {
      endpoint: 'sendMessage',
      method: 'POST',
      path: `/2/dm_conversations/${target}/messages`,
      json: { ...(text && { text }), ...(mediaId && { attachments: [{ media_id: mediaId }] }) },
      action: 'message',
    },
    options,
  );
  const sent = receiptOf(z.object({ dm_event_id: wireId, dm_conversation_id: z.string() }), reply);
  return { id: sent.dm_event_id, conversationId: sent.dm_conversation_id };
}
