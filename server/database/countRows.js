/** How many rows of `table` have all the column values in `match`. */
export async function countRows(db, table, match) {
  const { count } = await db
    .selectFrom(table)
    .select(db.fn.countAll().as('count'))
    .where((row) => row.and(match))
    .executeTakeFirstOrThrow();
  return count;
}
