import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Coverage } from '@/lib/insights/coverage';
import type { Refusal } from '@/lib/insights/types';
import type { Profile } from '@/lib/post/types';

/** The last few accounts that the user opened. Their posts are held in the post cache. */
export const profiles = sqliteTable('profiles', {
  /** In lower case. */
  handle: text().primaryKey(),
  profile: text({ mode: 'json' }).$type<Profile>(),
  /** Remembered so that the reason can be given offline. */
  refusal: text().$type<Refusal>(),
  coverage: text({ mode: 'json' }).$type<Coverage>(),
  /** Whether a whole sample was asked for, which costs ten times a look at the profile. */
  sampled: integer({ mode: 'boolean' }).notNull().default(false),
  openedAt: integer().notNull(),
});
