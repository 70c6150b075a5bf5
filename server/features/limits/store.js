/** Counts one use, unless `limit` are already counted. True if it was counted. */
export async function countUse(db, { key, limit, now, expiresAt }) {
  const restartOr = (eb, fresh, current) =>
    eb.case().when('rateCounts.expiresAt', '<=', now).then(fresh).else(current).end();
  const row = await db
    .insertInto('rateCounts')
    .values({ key, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({
          count: restartOr(eb, eb.ref('excluded.count'), eb('rateCounts.count', '+', 1)),
          expiresAt: restartOr(eb, eb.ref('excluded.expiresAt'), eb.ref('rateCounts.expiresAt')),
        }))
        .where((eb) =>
          eb.or([eb('rateCounts.expiresAt', '<=', now), eb('rateCounts.count', '<', limit)]),
        ),
    )
    .returning('count')
    .executeTakeFirst();
  return Boolean(row);
}

export const findCount = (db, key, now) =>
  db
    .selectFrom('rateCounts')
    .selectAll()
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const deleteExpiredCounts = (db, now) =>
  db.deleteFrom('rateCounts').where('expiresAt', '<=', now).execute();
