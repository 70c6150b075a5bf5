export const addAlert = (db, job, now) =>
  db
    .insertInto('unsentAlerts')
    .values({ jobId: job.id, businessId: job.businessId, tries: 0, dueAt: now })
    .execute();

/** Puts off each due alert and gives it to this caller alone, whichever process asks. */
export const claimDueAlerts = (db, now, retryAt) =>
  db
    .updateTable('unsentAlerts')
    .set((eb) => ({ dueAt: retryAt, tries: eb('tries', '+', 1) }))
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();

export const deleteAlert = (db, jobId) =>
  db.deleteFrom('unsentAlerts').where('jobId', '=', jobId).execute();
