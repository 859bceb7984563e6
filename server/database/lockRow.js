/**
 * Makes other transactions that lock the same row wait for this one, so that a check and the change it allows
 * are one step. An update that changes nothing is the lock that both databases have.
 * Lock a user before a mosque, never after, and several mosques in the order of `sort()`.
 */
export async function lockRow(trx, table, id) {
  await trx
    .updateTable(table)
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', '=', id)
    .execute();
}
