import { scrubDeleted } from '../../db/scrub.js';
import { transact } from '../../db/transact.js';
import * as store from './store.js';

export function createAccountService({ db, adapters, services }) {
  /** Also run by the sweeper, in case the server stopped between the rows and the files. */
  async function removeFolders() {
    for (const { key } of await store.listFoldersToRemove(db)) {
      await adapters.files.remove(key);
      await store.forgetFolder(db, key);
    }
  }

  /** Removes a user and all of their business. It answers only once every row and file is gone. */
  async function remove(userId, business) {
    const email = await services.auth.emailOf(userId);
    if (business) {
      await services.trips.endForBusiness(business.id);
      // In chunks, so that years of jobs do not hold up other businesses' writes.
      while (await store.deleteChunk(db, 'jobs', business.id));
      while (await store.deleteChunk(db, 'customers', business.id));
    }
    await transact(db, async (trx) => {
      await store.deleteUser(trx, userId);
      if (business) await store.addFolderToRemove(trx, business.id);
    });
    await services.auth.signOut(userId);
    await removeFolders();
    if (email) await adapters.mail.forget(email);
    await scrubDeleted(db);
  }

  return { remove, sweep: removeFolders };
}
