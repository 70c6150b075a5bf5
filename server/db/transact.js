/** Runs `work(trx, afterCommit)`. What it hands to `afterCommit` runs only once the writes are safe. */
export async function transact(db, work) {
  const effects = [];
  const result = await db
    .transaction()
    .execute((trx) => work(trx, (effect) => effects.push(effect)));
  for (const effect of effects) await effect();
  return result;
}

/** Makes a business's transactions take turns on PostgreSQL, as all do on SQLite. False if it is gone. */
export async function lockBusiness(trx, businessId) {
  const { numUpdatedRows } = await trx
    .updateTable('businesses')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', businessId)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
