import Sqlite from 'libsql';

/** Real SQLite behind the app's `Connection`. `statements` lists all that ran. */
export function connect(path = ':memory:') {
  const database = new Sqlite(path);
  const prepared = new Map();
  return {
    raw: database,
    async query(sql, params) {
      if (!prepared.has(sql)) prepared.set(sql, database.prepare(sql));
      const statement = prepared.get(sql);
      if (statement.columns().length > 0) return statement.raw(true).all(params);
      statement.run(params);
      return [];
    },
    exec: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
    statements: () => [...prepared.keys()],
  };
}

/** Makes every write fail as on a full disk, until the returned function is called. */
export function fillDisk(connection) {
  const { query } = connection;
  connection.query = async (sql, params) => {
    if (/^\s*(insert|update|delete)/i.test(sql)) throw new Error('database or disk is full');
    return query(sql, params);
  };
  return () => void (connection.query = query);
}
