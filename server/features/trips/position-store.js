import { sql } from 'kysely';

const PURGE_TRIPS = 50;
const PURGE_PINGS = 2000;

// Each batch travels as one JSON object, which `json_each` opens on both databases. So the statement
// is prepared once whatever the batch's size, and skips trips that were deleted in the meantime.
const upsertProgress = (progressByTrip) => sql`
  insert into "tripProgress" ("tripId", "version", "progress")
  select item.key, cast(item.value ->> 'version' as bigint), cast(item.value as text)
  from json_each(${JSON.stringify(progressByTrip)}) as item
  where exists (select 1 from "trips" where "trips"."id" = item.key)
  order by item.key
  on conflict ("tripId") do update set "version" = excluded."version", "progress" = excluded."progress"
  where excluded."version" >= "tripProgress"."version"`;

const insertPings = (pings) => sql`
  insert into "locationPings" ("tripId", "at", "lat", "lng", "accuracyM", "speedMps")
  select item.value ->> 0, cast(item.value ->> 1 as bigint),
    cast(item.value ->> 2 as double precision), cast(item.value ->> 3 as double precision),
    cast(item.value ->> 4 as double precision), cast(item.value ->> 5 as double precision)
  from json_each(${JSON.stringify({ ...pings })}) as item
  where exists (select 1 from "trips" where "trips"."id" = item.value ->> 0)`;

/** Stores a Map of trip id → `{progress, fixes}` in one commit. */
export function saveBatch(db, batch) {
  const progressByTrip = {};
  const pings = [];
  for (const [tripId, { progress, fixes }] of batch) {
    progressByTrip[tripId] = progress;
    for (const { at, lat, lng, accuracyM, speedMps } of fixes)
      pings.push([tripId, at, lat, lng, accuracyM, speedMps]);
  }
  return db.transaction().execute(async (trx) => {
    await upsertProgress(progressByTrip).execute(trx);
    if (pings.length) await insertPings(pings).execute(trx);
  });
}

/** Deletes a small part of the positions that are due, so that live writes get their turn. False when none is left. */
export async function purgeChunk(db, now) {
  const due = await db
    .selectFrom('trips')
    .select('id')
    .where('purgeAt', '<=', now)
    .orderBy('purgeAt')
    .limit(PURGE_TRIPS)
    .execute();
  const ids = due.map(({ id }) => id);
  if (!ids.length) return false;

  const somePings = db
    .selectFrom('locationPings')
    .select(['tripId', 'at'])
    .where('tripId', 'in', ids)
    .limit(PURGE_PINGS);
  const { numDeletedRows } = await db
    .deleteFrom('locationPings')
    .where((eb) => eb(eb.refTuple('tripId', 'at'), 'in', somePings))
    .executeTakeFirst();
  if (numDeletedRows >= PURGE_PINGS) return true;

  await db.deleteFrom('tripProgress').where('tripId', 'in', ids).execute();
  await db.updateTable('trips').set({ purgeAt: null }).where('id', 'in', ids).execute();
  return true;
}
