import { partnerIn } from './conversationId';

export interface Roster {
  /** Everyone but the user. */
  participantIds: string[];
  /** The time of the latest event about each person. */
  seenAt: Record<string, number>;
}

/** A sign that someone is in a conversation, or has left it. */
export interface Sighting {
  conversationId: string;
  userId: string;
  present: boolean;
  at: number;
}

/** The network never lists a group's members. Pages arrive in any order, so the latest sign wins. */
export function rosterAfter(roster: Roster | undefined, sighting: Sighting, ownId: string): Roster {
  const { conversationId, userId, present, at } = sighting;
  const partnerId = partnerIn(conversationId, ownId);
  if (partnerId) return { participantIds: [partnerId], seenAt: {} };

  const { participantIds = [], seenAt = {} } = roster ?? {};
  if (userId === ownId || at < (seenAt[userId] ?? 0)) return { participantIds, seenAt };
  const others = participantIds.filter((id) => id !== userId);
  return {
    participantIds: present ? [...others, userId].sort() : others,
    seenAt: { ...seenAt, [userId]: at },
  };
}
