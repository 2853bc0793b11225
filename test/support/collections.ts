import { describeCollection } from '@/db/collections/read';
import { BLANK_SETTINGS } from '@/lib/collections/rules';
import { saveCollection } from '@/services/collections/save';

export const collect = (context, terms, { id, ...more } = {}) =>
  saveCollection(context, { id, settings: { ...BLANK_SETTINGS, name: 'Topic', terms, ...more } });

export const summaryOf = (context, id) =>
  context.db.read((reader) => describeCollection(reader, id));

const column = async (context, sql, params = []) =>
  (await context.connection.query(sql, params)).flat().sort();

export const diaryTexts = (context) =>
  column(context, `select postSnapshot ->> 'text' from entries where not deleted`);

/** A collection's posts, sorted. Each reading also checks the count that is kept beside them. */
export async function textsIn(context, id) {
  const texts = await column(
    context,
    `select postSnapshot ->> 'text' from collection_items i join entries e using (postId)
     where collectionId = ? and not i.deleted and not e.deleted`,
    [id],
  );
  expect((await summaryOf(context, id))?.posts ?? 0).toBe(texts.length);
  return texts;
}
