const CHUNK = 500;

/** Deletes some of a business's rows in a table. False once none were left. */
export async function deleteChunk(db, table, businessId) {
  const chunk = db.selectFrom(table).select('id').where('businessId', '=', businessId).limit(CHUNK);
  const { numDeletedRows } = await db.deleteFrom(table).where('id', 'in', chunk).executeTakeFirst();
  return numDeletedRows > 0n;
}

export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();

export const addFolderToRemove = (db, key) =>
  db
    .insertInto('foldersToRemove')
    .values({ key })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const listFoldersToRemove = (db) => db.selectFrom('foldersToRemove').select('key').execute();

export const forgetFolder = (db, key) =>
  db.deleteFrom('foldersToRemove').where('key', '=', key).execute();
