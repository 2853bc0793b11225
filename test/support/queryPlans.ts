const MAY_BE_SCANNED = [
  // A screen lists every row of these.
  ...['collections', 'collection_runs', 'conversations', 'drafts'],
  // These have a fixed bound, or one row a device.
  ...['posts', 'profiles', 'device_places'],
  // A queue, read from one end.
  'search_backlog',
];

export const planOf = ({ raw }, sql) =>
  raw
    .prepare(`explain query plan ${sql}`)
    .all()
    .map((step) => step.detail);

/** The steps of these statements that go through the whole of a table that grows with use. */
export function scansIn(connection, statements) {
  const namesOf = (which) =>
    connection.raw
      .prepare(`select name from sqlite_schema where ${which}`)
      .all()
      .map((row) => row.name);
  const growing = namesOf("type = 'table'").filter((name) => !MAY_BE_SCANNED.includes(name));
  const ofFewRows = namesOf("type = 'index' and sql like '% where %' and name != 'entries_kept'");

  return [...statements].flatMap((sql) => {
    if (/^select 1 from "\w+" limit 1$/.test(sql)) return [];
    const plan = planOf(connection, sql);
    const stopsAtAPage = /limit \?$/.test(sql) && !plan.includes('USE TEMP B-TREE FOR ORDER BY');
    const isScan = (step) => {
      const [, verb, table, index] = /^(SCAN|SEARCH) (\w+)(?:.* INDEX (\w+))?/.exec(step) ?? [];
      if (!growing.includes(table) || ofFewRows.includes(index)) return false;
      // Nearly every row is live, so a search by `deleted` alone is a scan by another name.
      if (step.endsWith('(deleted=?)')) return !stopsAtAPage && !sql.includes('"deleted" = 1');
      return verb === 'SCAN' || step.includes('AUTOMATIC');
    };
    return plan.filter(isScan).map((step) => `${step}: ${sql}`);
  });
}
