import { putItems } from '@/db/collections/write';
import { findEntry } from '@/db/diary/read';
import { putEntries } from '@/db/diary/write';
import { automaticStamp, membershipIdOf } from '@/lib/records';
import { MINUTE } from '@/lib/time';
import { saveNote } from '@/services/diary/annotations';
import { archivePost } from '@/services/diary/archive';
import { openEntry } from '@/services/diary/entry';
import { newEntry } from '@/services/diary/newEntry';
import { readPage } from '@/services/diary/pages';
import { openTestAccount } from './account';
import { makePost } from './posts';

export const HOLD_MS = 7000;

/** An account with a clock of its own, and short ways to act on its diary. */
export async function openDiary(overrides = {}) {
  const clock = { time: Date.parse('2027-01-07T12:00:00Z') };
  const context = await openTestAccount({ now: () => clock.time, ...overrides });
  const { db } = context;
  const archive = (post) => archivePost(context, { post, holdMs: HOLD_MS });

  return {
    context,
    clock,
    archive,
    /** Archives a new post, a minute after the last. */
    async keep(text, rest = {}) {
      const post = makePost({ text, ...rest });
      clock.time += MINUTE;
      await archive(post);
      return post;
    },
    gather: (posts) =>
      db.write((tx) =>
        putEntries(
          tx,
          posts.map((post) => newEntry(context, post, 'gathered')),
        ),
      ),
    file: (posts, collectionId) =>
      db.write((tx) =>
        putItems(
          tx,
          posts.map(({ firstId }) => ({
            id: membershipIdOf(collectionId, firstId),
            collectionId,
            postId: firstId,
            matchedTerms: [],
            addedAt: clock.time,
            ...automaticStamp(context),
            deleted: false,
            seq: null,
            extra: null,
          })),
        ),
      ),
    note: (post, body, annotationId = '') =>
      saveNote(context, { postId: post.firstId, annotationId, body }),
    row: (post) => db.read((reader) => findEntry(reader, post.firstId)),
    rows: (table) => db.read((reader) => reader.select().from(table)),
    open: async (post) => (await openEntry(context, post.firstId)).entry,
    /** The texts of every page of a list. */
    async texts(query = '', filter = { kind: 'all' }) {
      const texts = [];
      let next = null;
      do {
        const page = await readPage(context, { filter, query }, next);
        texts.push(...page.entries.map((entry) => entry.post.text));
        next = page.next;
      } while (next);
      return texts;
    },
  };
}
