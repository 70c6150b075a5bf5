import { link, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createFiles, FILES_FOLDER } from '../adapters/files.js';
import { logoKey } from '../features/business/paths.js';
import { deleteCustomerIfUnused } from '../features/customers/store.js';
import { photoFolder, thumbPath } from '../features/photos/paths.js';
import { batchesOf } from './tables.js';

const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/**
 * Gives `staging` a hard link, which takes no room and outlasts a deletion, to each file that the
 * snapshot `copy` names. Files never change, and are removed only after their rows. So where one is
 * gone, the snapshot catches up with `live`. Resolves to the keys that the disk has simply lost.
 */
export async function holdFiles({ live, copy, dataDir, staging }) {
  const lost = [];
  const dropped = new Set();

  async function hold(key) {
    const path = join(staging, FILES_FOLDER, key);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    try {
      await link(join(dataDir, FILES_FOLDER, key), path);
      return true;
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      return false;
    }
  }

  async function holdLogo(business) {
    if (!business.logoId || (await hold(logoKey(business)))) return;
    const logoId = (await findRow(live, 'businesses', business.id))?.logoId ?? null;
    if (logoId === business.logoId) return lost.push(logoKey(business));
    await copy.updateTable('businesses').set({ logoId }).where('id', '=', business.id).execute();
    await holdLogo({ ...business, logoId });
  }

  /** A photo is only ever deleted with its job. */
  async function dropJob(id) {
    const job = await findRow(copy, 'jobs', id);
    await copy.deleteFrom('jobs').where('id', '=', id).execute();
    await deleteCustomerIfUnused(copy, job.customerId);
    await createFiles(staging).remove(photoFolder(job));
  }

  async function holdPhoto({ id, jobId, storagePath }) {
    for (const key of [storagePath, thumbPath(storagePath)]) {
      if (await hold(key)) continue;
      if (!(await findRow(live, 'jobPhotos', id))) return dropped.add(jobId);
      lost.push(key);
    }
  }

  await mkdir(join(staging, FILES_FOLDER), { mode: 0o700 });
  for await (const businesses of batchesOf(copy, 'businesses'))
    for (const business of businesses) await holdLogo(business);
  for await (const photos of batchesOf(copy, 'jobPhotos'))
    for (const photo of photos) await holdPhoto(photo);
  for (const jobId of dropped) await dropJob(jobId);
  return lost;
}
