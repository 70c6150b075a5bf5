export const addPhotos = (db, photos) => db.insertInto('jobPhotos').values(photos).execute();

export const findPhoto = (db, businessId, id) =>
  db
    .selectFrom('jobPhotos')
    .innerJoin('jobs', 'jobs.id', 'jobPhotos.jobId')
    .select('storagePath')
    .where('jobPhotos.id', '=', id)
    .where('jobs.businessId', '=', businessId)
    .executeTakeFirst();
