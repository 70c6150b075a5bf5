import { randomUUID } from 'node:crypto';

export const saveCode = (db, code) =>
  db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute();

/** Counts a try before anything is compared, so that racing guesses get no extra ones. */
export const countTry = (db, { emailHash, maxTries, now }) =>
  db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('tries', '<', maxTries)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();

/** Truthy for the one caller that used the code. */
export const useCode = (db, { emailHash, codeHash }) =>
  db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .returning('emailHash')
    .executeTakeFirst();

export const findOrAddUser = (db, email, now) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();

export const findUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const addSession = (db, session) => db.insertInto('sessions').values(session).execute();

/** The session and its business's row in one query, since every owner request needs both. */
export const findSessionWithBusiness = (db, id, now) =>
  db
    .selectFrom('sessions')
    .leftJoin('businesses', 'businesses.ownerUserId', 'sessions.userId')
    .select(['sessions.userId', 'sessions.expiresAt'])
    .selectAll('businesses')
    .where('sessions.id', '=', id)
    .where('sessions.expiresAt', '>', now)
    .executeTakeFirst();

export const extendSession = (db, id, expiresAt) =>
  db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();

export const deleteSessions = (db, userId, onlyId) =>
  db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(onlyId), (query) => query.where('id', '=', onlyId))
    .execute();

export async function deleteExpired(db, now) {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}
