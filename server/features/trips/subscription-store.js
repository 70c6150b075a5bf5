// A subscription doubles as the outbox of its one reminder: it is owed a push once its trip's reminder
// has fired, and not again before `dueAt`. The row goes once the push service has taken it.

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
    .values({ tripId, endpoint, ...details, dueAt: 0, tries: 0 })
    .onConflict((conflict) => conflict.columns(['tripId', 'endpoint']).doUpdateSet(details))
    .execute();

/** Takes the pushes that are owed, for one trip or for all, and keeps other processes from them until `retryAt`. */
export const claimDue = (db, { tripId, now, retryAt }) =>
  db
    .updateTable('pushSubscriptions')
    .set((eb) => ({ dueAt: retryAt, tries: eb('tries', '+', 1) }))
    .$if(Boolean(tripId), (query) => query.where('tripId', '=', tripId))
    .where('dueAt', '<=', now)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('trips')
          .select('id')
          .whereRef('trips.id', '=', 'pushSubscriptions.tripId')
          .where('reminderSentAt', 'is not', null),
      ),
    )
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
