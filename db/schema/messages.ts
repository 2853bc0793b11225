import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Roster } from '@/lib/messages/roster';
import type { Entity, Media } from '@/lib/post/types';

/** The network lists only events. Conversations and their unread counts are derived from them. */
export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    participantIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    seenAt: text({ mode: 'json' }).$type<Roster['seenAt']>().notNull(),
    lastMessageId: text(),
    lastMessageAt: integer(),
    /** The network's time of the newest message that the user has seen. */
    readUpTo: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
  },
  (table) => [
    index('conversations_by_time').on(table.lastMessageAt, table.lastMessageId),
    index('conversations_by_unread').on(table.unreadCount),
  ],
);

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    conversationId: text().notNull(),
    senderId: text().notNull(),
    createdAt: integer().notNull(),
    /** It left through this device's outbox. */
    sentHere: integer({ mode: 'boolean' }).notNull().default(false),
    entities: text({ mode: 'json' }).$type<Entity[]>().notNull(),
    media: text({ mode: 'json' }).$type<Media[]>().notNull(),
    text: text().notNull(),
  },
  (table) => [
    index('messages_by_conversation').on(table.conversationId, table.createdAt, table.id),
  ],
);

export const correspondents = sqliteTable('correspondents', {
  id: text().primaryKey(),
  handle: text().notNull(),
  name: text().notNull(),
  avatarUrl: text(),
});
