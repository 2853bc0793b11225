import sharp from 'sharp';
import * as z from 'zod';
import { DAY } from '@/lib/time';
import { drawScene } from '../../pictures/scenes';
import { addGroup, addMessage, pairId, type NewMessage } from '../../world/messages';
import { newestFirst } from '../../world/posts';
import type { ApiCall, Endpoint } from '../endpoint';
import { messagesReply } from '../includes';
import { checkId, pageOf, PAGING } from '../paging';
import { forbidden, Id, validated } from '../problems';
import { readChoices } from '../selection';
import { checkUploads } from './media';

const HISTORY = 30 * DAY;
const EVENT_TYPES = 'MessageCreate ParticipantsJoin ParticipantsLeave';

const Content = z
  .strictObject({
    text: z.string().min(1).max(10_000).optional(),
    attachments: z
      .array(z.strictObject({ media_id: Id }))
      .length(1)
      .optional(),
  })
  .refine(({ text, attachments }) => text ?? attachments, 'text or attachments is required');

const Group = z.strictObject({
  conversation_type: z.literal('Group'),
  participant_ids: z.array(Id).min(2).max(49),
  message: Content,
});

const isMember = ({ world, viewer }: ApiCall, conversationId: string) =>
  world.conversations.get(conversationId)?.includes(viewer.id);

function events(call: ApiCall, conversationId?: string) {
  const types = readChoices(call.query, 'event_types', EVENT_TYPES);
  const oldest = call.world.now() - HISTORY;
  const found = call.world.messages
    .filter((message) => message.createdAt >= oldest && isMember(call, message.conversationId))
    .filter((message) => !conversationId || message.conversationId === conversationId)
    .filter((message) => types.length === 0 || types.includes(message.type))
    .sort(newestFirst);
  const { page, meta } = pageOf(found, call.query, { min: 1, usual: 100 });
  return { ...messagesReply(call, page), meta };
}

function checkRecipient({ world }: ApiCall, id: string) {
  const user = world.users.get(id);
  if (!user || user.suspended) {
    throw forbidden('This user cannot be messaged.', 'recipient-not-messageable');
  }
  if (user.inbox === 'closed') {
    throw forbidden('This user is not accepting messages.', 'dm-recipient-not-accepting');
  }
  if (user.inbox === 'encrypted') {
    throw forbidden('This conversation accepts only encrypted messages.', 'encryption-required');
  }
}

function readContent(call: ApiCall, body: unknown) {
  const { text, attachments = [] } = validated(Content, body);
  const ids = attachments.map((attachment) => attachment.media_id);
  return { text, mediaIds: checkUploads(call, ids, 'dm_image') };
}

function send({ world, viewer }: ApiCall, input: Omit<NewMessage, 'from'>) {
  const message = addMessage(world, { from: viewer, ...input });
  return { data: { dm_conversation_id: message.conversationId, dm_event_id: message.id } };
}

const READ = {
  limit: 15,
  scope: 'dm.read',
  subject: 'messages' as const,
  parameters: [...PAGING, 'event_types'],
};
const WRITE = { method: 'POST', limit: 15, scope: 'dm.write', status: 201 } as const;

export const messages: Endpoint[] = [
  { ...READ, name: 'messages', path: '/2/dm_events', answer: events },
  {
    ...READ,
    name: 'conversation',
    path: '/2/dm_conversations/:id/dm_events',
    answer: (call) => events(call, call.params.id),
  },
  {
    ...READ,
    name: 'conversation',
    path: '/2/dm_conversations/with/:id/dm_events',
    answer: (call) =>
      events(call, pairId(call.viewer.id, checkId('participant_id', call.params.id))),
  },
  {
    name: 'messagePhoto',
    path: '/2/dm_conversations/media/:id/:media/:file',
    // Assumed to be that of the other lookups.
    limit: 900,
    scope: 'dm.read',
    answer(call) {
      const message = call.world.messages.find(({ id }) => id === call.params.id);
      const media = call.world.media.get(call.params.media ?? '');
      if (!message || media?.messageId !== message.id || !isMember(call, message.conversationId))
        throw forbidden('You are not a participant of this conversation.');
      return (
        media.upload?.bytes ??
        sharp(Buffer.from(drawScene(media)))
          .jpeg()
          .toBuffer()
      );
    },
  },
  {
    ...WRITE,
    name: 'sendMessage',
    path: '/2/dm_conversations/:id/messages',
    answer(call) {
      const { id = '' } = call.params;
      if (!isMember(call, id)) throw forbidden('You are not a participant of this conversation.');
      const other = id.includes('-') && id.split('-').find((member) => member !== call.viewer.id);
      if (other) checkRecipient(call, other);
      return send(call, { conversationId: id, ...readContent(call, call.body) });
    },
  },
  {
    ...WRITE,
    name: 'sendMessage',
    path: '/2/dm_conversations/with/:id/messages',
    answer(call) {
      const to = checkId('participant_id', call.params.id);
      checkRecipient(call, to);
      return send(call, { to, ...readContent(call, call.body) });
    },
  },
  {
    ...WRITE,
    name: 'createGroup',
    path: '/2/dm_conversations',
    answer(call) {
      const { participant_ids: ids, message } = validated(Group, call.body);
      for (const id of ids) checkRecipient(call, id);
      const content = readContent(call, message);
      return send(call, {
        conversationId: addGroup(call.world, [call.viewer, ...ids]),
        ...content,
      });
    },
  },
];
