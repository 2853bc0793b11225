import { compareIds } from '../post/ids';

// A group's id is one number. A one-to-one conversation's is the two user ids joined by a hyphen.

export const isGroup = (conversationId: string) => !conversationId.includes('-');

/** The network does not promise an order for the two ids, so the device picks one. */
export const normalConversationId = (conversationId: string) =>
  conversationId.split('-').sort(compareIds).join('-');

export const conversationBetween = (oneUserId: string, otherUserId: string) =>
  normalConversationId(`${oneUserId}-${otherUserId}`);

/** Null for a group. In notes to oneself, the partner is the user. */
export function partnerIn(conversationId: string, userId: string): string | null {
  if (isGroup(conversationId)) return null;
  return conversationId.split('-').find((id) => id !== userId) ?? userId;
}
