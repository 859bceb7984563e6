const CACHED_STATEMENTS = 500;

/** Returns `execute({ sql, parameters })`, which gives its result in Kysely's form. */
export function executorFor(database) {
  // Preparing a query takes longer than running most of them.
  const statements = new Map();
  return ({ sql, parameters }) => {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    const statement = statements.get(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };
}
