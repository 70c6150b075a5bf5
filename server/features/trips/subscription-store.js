// A subscription doubles as the outbox of its one reminder: `dueAt` is set when the reminder fires,
// and the row goes once the push service has taken it.

export const listEndpoints = async (db, tripId) =>
  (
    await db
      .selectFrom('pushSubscriptions')
      .select('endpoint')
      .where('tripId', '=', tripId)
      .execute()
  ).map(({ endpoint }) => endpoint);

export const saveSubscription = (db, { tripId, endpoint, ...details }) =>
  db
    .insertInto('pushSubscriptions')
    .values({ tripId, endpoint, ...details, tries: 0 })
    .onConflict((conflict) => conflict.columns(['tripId', 'endpoint']).doUpdateSet(details))
    .execute();

/** True if the trip has any subscription. */
export async function makeDue(db, tripId, now) {
  const { numUpdatedRows } = await db
    .updateTable('pushSubscriptions')
    .set({ dueAt: now })
    .where('tripId', '=', tripId)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Takes what is due, and keeps other processes from it until `retryAt`. */
export const claimDue = (db, { now, retryAt }) =>
  db
    .updateTable('pushSubscriptions')
    .set((eb) => ({ dueAt: retryAt, tries: eb('tries', '+', 1) }))
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();

export const deleteSubscription = (db, { tripId, endpoint }) =>
  db
    .deleteFrom('pushSubscriptions')
    .where('tripId', '=', tripId)
    .where('endpoint', '=', endpoint)
    .execute();

export const deleteSubscriptions = (db, tripId) =>
  db.deleteFrom('pushSubscriptions').where('tripId', '=', tripId).execute();
