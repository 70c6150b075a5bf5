const DEADLOCK = '40P01';
const MAX_TRIES = 3;

/**
 * Runs `work(trx, afterCommit)`. What it hands to `afterCommit` runs only once the writes are safe.
 * PostgreSQL ends a deadlock by undoing one side, so `work` may run again.
 */
export async function transact(db, work, tries = 1) {
  const effects = [];
  let result;
  try {
    result = await db.transaction().execute((trx) => work(trx, (effect) => effects.push(effect)));
  } catch (error) {
    if (error.code === DEADLOCK && tries < MAX_TRIES) return transact(db, work, tries + 1);
    throw error;
  }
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
