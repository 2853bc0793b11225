import { databaseFiles, leaveLog } from '@/test/support/native/fakes/sqlite';
import { deleteDatabase, openConnection } from './sqlite';

test('deleting a database also removes a log that closing left behind', async () => {
  const connection = await openConnection('diary.db');
  await connection.exec('PRAGMA journal_mode = WAL; CREATE TABLE notes (body)');
  await connection.query('INSERT INTO notes VALUES (?)', ['Bring the wide lens']);
  await connection.close();
  leaveLog('diary.db');

  await deleteDatabase('diary.db');
  expect(databaseFiles()).toEqual([]);
});
