import fc from 'fast-check';
import { openTestAccount } from '@/test/support/account';
import { insertMany } from './bulk';
import { foreignRecords } from './schema/sync';

const rowOf = ({ seq = 0, ...rest }) => ({
  id: `${seq}`,
  updatedAt: 1,
  device: 'd',
  seq,
  mediaKeys: [],
  body: '{"text":1}',
  ...rest,
});

test('JSON columns come back as they went in, and a missing one is SQL null', async () => {
  const { db, connection } = await openTestAccount();
  const put = (extra) =>
    db.write((tx) => insertMany(tx, foreignRecords, [rowOf({ extra })], ['extra']));
  const examples = [[{ text: '\0 \ud800 "é" \\ 🦀' }], [['null']], [[2 ** 53 - 1, 1e-7]]];
  await fc.assert(
    fc.asyncProperty(
      fc.jsonValue().filter((value) => typeof value !== 'string'),
      async (extra) => {
        await put(extra);
        const [row] = await db.read((reader) => reader.select().from(foreignRecords));
        expect([JSON.stringify(row.extra), row.body]).toEqual([
          JSON.stringify(extra),
          '{"text":1}',
        ]);
      },
    ),
    { seed: 1, examples },
  );
  await put(undefined);
  expect(await connection.query('select extra from foreign_records', [])).toEqual([[null]]);
});

test('JSON given as text is stored as that text, row by row', async () => {
  const { db, connection } = await openTestAccount();
  const json = fc.json({ stringUnit: 'binary' }).filter((text) => text !== 'null');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(json, json), { minLength: 1 }), async (texts) => {
      const rows = texts.map(([extra, mediaKeys], seq) => rowOf({ seq, extra, mediaKeys }));
      await connection.exec('delete from foreign_records');
      await db.write((tx) => insertMany(tx, foreignRecords, rows));
      const stored = 'select extra, mediaKeys from foreign_records order by seq';
      expect(await connection.query(stored, [])).toEqual(texts);
    }),
    { seed: 1 },
  );
});

test('one call may give JSON as text, as a value and not at all', async () => {
  const { db, connection } = await openTestAccount();
  const rows = ['{"a": 1}', { a: 2 }, undefined].map((extra, seq) => rowOf({ seq, extra }));
  await db.write((tx) => insertMany(tx, foreignRecords, rows));
  const stored = await connection.query('select extra from foreign_records order by seq', []);
  expect(stored.flat()).toEqual(['{"a": 1}', '{"a":2}', null]);
});
