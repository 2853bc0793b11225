import fc from 'fast-check';
import { openTestAccount } from '@/test/support/account';
import { insertMany } from './bulk';
import { foreignRecords } from './schema/sync';

test('JSON columns come back as they went in, and a missing one is SQL null', async () => {
  const { db, connection } = await openTestAccount();
  const put = (extra) => {
    const row = { id: 'a', updatedAt: 1, device: 'd', mediaKeys: [], body: '{"text":1}', extra };
    return db.write((tx) => insertMany(tx, foreignRecords, [row], ['extra']));
  };
  const examples = [[{ text: '\0 \ud800 "é" \\ 🦀' }], ['null'], [[2 ** 53 - 1, 1e-7]]];
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (extra) => {
      await put(extra);
      const [row] = await db.read((reader) => reader.select().from(foreignRecords));
      expect([JSON.stringify(row.extra), row.body]).toEqual([JSON.stringify(extra), '{"text":1}']);
    }),
    { seed: 1, examples },
  );
  await put(undefined);
  expect(await connection.query('select extra from foreign_records', [])).toEqual([[null]]);
});
