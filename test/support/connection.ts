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
