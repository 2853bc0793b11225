import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Draft } from '@/lib/compose/types';

/** The outbox: every post and message from its first letter until the network has it. */
export const drafts = sqliteTable(
  'drafts',
  {
    id: text().primaryKey(),
    conversationId: text(),
    replyToId: text(),
    status: text({ enum: ['draft', 'sending', 'failed'] }).notNull(),
    queuedAt: integer(),
    updatedAt: integer().notNull(),
    failure: text({ mode: 'json' }).$type<Draft['failure']>(),
    attempts: text({ mode: 'json' }).$type<Draft['attempts']>().notNull().default([]),
    location: text({ mode: 'json' }).$type<Draft['location']>(),
    photos: text({ mode: 'json' }).$type<Draft['photos']>().notNull(),
    text: text().notNull(),
  },
  (table) => [
    index('drafts_by_time').on(table.updatedAt),
    index('drafts_by_queue').on(table.queuedAt, table.updatedAt),
  ],
);
