import { NO_PROGRESS } from '#core/trip/progress.js';

const toTrip = ({ lat, lng, approximate, progress, ...row }) => ({
  destination: lat === null ? null : { lat, lng },
  approximate: Boolean(approximate),
  progress: progress ? JSON.parse(progress) : NO_PROGRESS,
  ...row,
});

// The destination is always the job's pin, so the two cannot disagree.
const trips = (db) =>
  db
    .selectFrom('trips')
    .innerJoin('jobs', 'jobs.id', 'trips.jobId')
    .leftJoin('tripProgress', 'tripProgress.tripId', 'trips.id')
    .selectAll('trips')
    .select(['jobs.lat', 'jobs.lng', 'jobs.approximate', 'tripProgress.progress']);

async function first(query) {
  const row = await query.executeTakeFirst();
  return row ? toTrip(row) : null;
}

export const findTrip = (db, id) => first(trips(db).where('trips.id', '=', id));

export const findTripByToken = (db, token) => first(trips(db).where('trips.token', '=', token));

export const findActiveTrip = (db, businessId) =>
  first(trips(db).where('trips.businessId', '=', businessId).where('trips.endedAt', 'is', null));

export const findLatestTrip = (db, jobId) =>
  first(
    trips(db)
      .where('trips.jobId', '=', jobId)
      .orderBy('trips.startedAt', 'desc')
      .orderBy('trips.endedAt', (order) => order.desc().nullsFirst())
      .limit(1),
  );

export const listOverdue = (db, startedBy, limit) =>
  db
    .selectFrom('trips')
    .select(['id', 'businessId'])
    .where('endedAt', 'is', null)
    .where('startedAt', '<=', startedBy)
    .limit(limit)
    .execute();

export const listActiveIds = async (db) =>
  (await db.selectFrom('trips').select('id').where('endedAt', 'is', null).execute()).map(
    ({ id }) => id,
  );

export const addTrip = (db, trip) => db.insertInto('trips').values(trip).execute();

const updateActive = (db, id, changes) =>
  db.updateTable('trips').set(changes).where('id', '=', id).where('endedAt', 'is', null);

/** True for the one caller whose write met its conditions. */
const won = async (query) => (await query.executeTakeFirst()).numUpdatedRows > 0n;

export const updateActiveTrip = (db, id, changes) => won(updateActive(db, id, changes));

export const setOpened = (db, id, openedAt) =>
  won(updateActive(db, id, { openedAt }).where('openedAt', 'is', null));

/** A failure can be reported before the send that it belongs to is recorded, and must stand. */
export const setDelivery = (db, id, delivery) =>
  won(updateActive(db, id, { delivery }).where('delivery', '!=', 'failed'));

/** The choice is checked again here, since another process may just have changed it. */
export const claimReminder = (db, id, { etaMinutes, now }) =>
  won(
    updateActive(db, id, { reminderSentAt: now })
      .where('reminderSentAt', 'is', null)
      .where('reminderMinutes', '>=', etaMinutes),
  );
