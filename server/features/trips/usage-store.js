/** Counts one Start, unless `limit` (null for none) is reached. Truthy if it was counted. */
export const countStart = (db, { businessId, month, limit }) =>
  db
    .insertInto('usage')
    .values({ businessId, month, tripsStarted: 1 })
    .onConflict((conflict) => {
      const count = conflict
        .columns(['businessId', 'month'])
        .doUpdateSet((eb) => ({ tripsStarted: eb('usage.tripsStarted', '+', 1) }));
      return limit === null ? count : count.where('usage.tripsStarted', '<', limit);
    })
    .returning('tripsStarted')
    .executeTakeFirst();

export async function startsIn(db, { businessId, month }) {
  const row = await db
    .selectFrom('usage')
    .select('tripsStarted')
    .where('businessId', '=', businessId)
    .where('month', '=', month)
    .executeTakeFirst();
  return row?.tripsStarted ?? 0;
}
