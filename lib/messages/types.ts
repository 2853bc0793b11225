import type { Author, Entity, Media } from '../post/types';

export const LONGEST_MESSAGE = 10_000;

export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  text: string;
  entities: Entity[];
  media: Media[];
  createdAt: number;
}

export interface Conversation {
  id: string;
  /** Everyone but the user, as far as their names are known. */
  people: Author[];
  lastMessage: Message;
  unreadCount: number;
}

export interface History {
  /** Who is in the conversation now. */
  people: Author[];
  /** Who wrote these messages. Some may have left. */
  senders: Author[];
  /** Oldest first. */
  messages: Message[];
  unreadCount: number;
}
