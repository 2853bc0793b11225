import { inboxCursor } from '@/db/messages/cursor';
import { unclaimedMessages } from '@/db/messages/read';
import { putSentMessage } from '@/db/messages/write';
import { outgoingText } from '@/lib/compose/text';
import type { Draft } from '@/lib/compose/types';
import { partnerIn } from '@/lib/messages/conversationId';
import { timeOfId } from '@/lib/post/ids';
import type { AccountContext } from '../context';
import { pullMessages } from '../messages/pull';
import { deliverMessage } from '../network/messages';
import type { Channel } from './channel';

export function messageChannel(
  context: AccountContext,
  draft: Draft,
  conversationId: string,
): Channel {
  const own = { conversationId, senderId: context.user.id };
  const userId = partnerIn(conversationId, context.user.id);
  // Addressed to a person, a message also opens a conversation that does not exist yet.
  const to = userId ? { userId } : { conversationId };

  return {
    kind: 'message',
    newestId: async (reader) => (await inboxCursor.read(reader)).newestId ?? '0',
    send: (text, [mediaId]) => deliverMessage(context, { to, text, mediaId }),

    async sentSince() {
      await pullMessages(context);
      return context.db.read((reader) => unclaimedMessages(reader, own));
    },

    record: (tx, { id }) =>
      putSentMessage(tx, {
        ...own,
        id,
        text: outgoingText(draft.text),
        entities: [],
        media: [],
        createdAt: timeOfId(id),
      }),
  };
}
