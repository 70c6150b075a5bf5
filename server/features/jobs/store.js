import { BOOKED_STATUSES, DAY_STATUSES } from '#core/job-status.js';
import { compareJobs } from '#core/job-writes.js';
import { pageAfter } from '../../db/pages.js';
import { matchesSearch } from '../../db/search.js';
import { toJob, toRow } from './rows.js';

const LIST_LIMIT = 500;
const SEARCH_LIMIT = 50;

const jobsOf = (db, businessId) => db.selectFrom('jobs').where('businessId', '=', businessId);

const onDays = (db, businessId, from, to) =>
  jobsOf(db, businessId)
    .where('status', 'in', DAY_STATUSES)
    .where('scheduledDate', '>=', from)
    .where('scheduledDate', '<=', to);

async function load(db, query) {
  const rows = await query.selectAll().execute();
  // Only a customer's request can have photos.
  const ids = rows.filter(({ source }) => source !== 'manual').map(({ id }) => id);
  const photos = ids.length
    ? await db
        .selectFrom('jobPhotos')
        .selectAll()
        .where('jobId', 'in', ids)
        .orderBy('position')
        .execute()
    : [];
  return rows.map((row) =>
    toJob(
      row,
      photos.filter(({ jobId }) => jobId === row.id),
    ),
  );
}

const newestFirst = (query, limit) => query.orderBy('createdAt', 'desc').limit(limit);

export const findJob = async (db, businessId, id) =>
  (await load(db, jobsOf(db, businessId).where('id', '=', id)))[0] ?? null;

/** Ids are made by clients, so one may already be another business's. */
export const isJobIdTaken = async (db, id) =>
  Boolean(await db.selectFrom('jobs').select('id').where('id', '=', id).executeTakeFirst());

export const listDay = async (db, businessId, day) =>
  (await load(db, onDays(db, businessId, day, day))).sort(compareJobs);

/** Rows with the day and window of each job in a range, and any other `columns`. */
export const listWindows = (db, businessId, { from, to }, columns = []) =>
  onDays(db, businessId, from, to)
    .select(['scheduledDate', 'windowStart', 'windowEnd', ...columns])
    .orderBy('scheduledDate')
    .execute();

export const listByStatus = (db, businessId, status) =>
  // The leading constant keeps SQLite on the status index; by age alone it would walk all history.
  load(
    db,
    newestFirst(
      jobsOf(db, businessId)
        .where('status', '=', status)
        .orderBy((eb) => eb.fn('length', ['status'])),
      LIST_LIMIT,
    ),
  );

export const listUnfinished = (db, businessId, today) =>
  load(
    db,
    jobsOf(db, businessId)
      .where('status', 'in', BOOKED_STATUSES)
      .where('scheduledDate', '<', today)
      .orderBy('scheduledDate', 'desc')
      .orderBy('position')
      .limit(LIST_LIMIT),
  );

export const listCustomerJobs = (db, businessId, customerId) =>
  load(db, newestFirst(jobsOf(db, businessId).where('customerId', '=', customerId), SEARCH_LIMIT));

/** Anyone can send a request under a customer's number, so a job that the owner took on comes first. */
export const usualFirst = (customerJobs, name) =>
  newestFirst(
    customerJobs
      .orderBy((eb) => eb('customerName', '!=', name))
      .orderBy((eb) => eb('scheduledDate', 'is', null)),
    1,
  );

export const findUsualJob = async (db, { businessId, id, name }) =>
  (await load(db, usualFirst(jobsOf(db, businessId).where('customerId', '=', id), name)))[0] ??
  null;

export const searchJobs = (db, businessId, typed) =>
  load(db, newestFirst(jobsOf(db, businessId).where(matchesSearch(typed)), SEARCH_LIMIT));

export const addJob = (db, job) => db.insertInto('jobs').values(toRow(job)).execute();

export function updateJob(db, job) {
  const { id, businessId, ...columns } = toRow(job);
  return db
    .updateTable('jobs')
    .set(columns)
    .where('id', '=', id)
    .where('businessId', '=', businessId)
    .execute();
}

export const setPosition = (db, { id, position }) =>
  db.updateTable('jobs').set({ position }).where('id', '=', id).execute();

export const deleteJob = (db, id) => db.deleteFrom('jobs').where('id', '=', id).execute();

/** True the first time that a write's id is seen. */
export const claimWrite = async (db, write) =>
  Boolean(
    await db
      .insertInto('appliedWrites')
      .values(write)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst(),
  );

export const deleteWritesBefore = (db, at) =>
  db.deleteFrom('appliedWrites').where('appliedAt', '<', at).execute();

export const isWriteApplied = async (db, businessId, id) =>
  Boolean(
    await db
      .selectFrom('appliedWrites')
      .select('id')
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .executeTakeFirst(),
  );

/** The next jobs in order of age, after `last` if given, without photos. */
export const listPageAfter = async (db, businessId, last) =>
  (
    await pageAfter(
      jobsOf(db, businessId),
      last && { id: last.id, createdAt: Date.parse(last.createdAt) },
    )
  ).map((row) => toJob(row, []));
