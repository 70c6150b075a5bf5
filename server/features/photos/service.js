import { randomUUID } from 'node:crypto';
import { orNotFound } from '../../errors.js';
import { preparePhoto } from '../../images/prepare.js';
import { photoFolder, thumbPath } from './paths.js';
import { addPhotos, findPhoto } from './store.js';

export function createPhotosService({ db, adapters: { files } }) {
  /**
   * Converts the uploads and writes their files, then calls `commit(attach)`. The files stay only if
   * it ran `attach(trx)` and succeeded, so no row lacks its file and no refused file is kept.
   */
  async function storeFor(job, uploads, commit) {
    const prepared = [];
    for (const upload of uploads) prepared.push(await preparePhoto(upload));
    const rows = prepared.map(({ width, height }, position) => {
      const id = randomUUID();
      return {
        id,
        jobId: job.id,
        position,
        storagePath: `${photoFolder(job)}/${id}.jpg`,
        width,
        height,
      };
    });

    let isAttached = false;
    async function attach(trx) {
      if (rows.length) await addPhotos(trx, rows);
      // From here a failure may be only a lost answer to a commit that succeeded.
      isAttached = true;
    }

    try {
      for (const { storagePath, position } of rows) {
        await files.write(storagePath, prepared[position].full);
        await files.write(thumbPath(storagePath), prepared[position].thumb);
      }
      await commit(attach);
    } finally {
      const unused = isAttached
        ? []
        : rows.flatMap(({ storagePath }) => [storagePath, thumbPath(storagePath)]);
      await Promise.all(unused.map(files.remove));
    }
  }

  async function read(business, id, size) {
    const { storagePath } = orNotFound(await findPhoto(db, business.id, id));
    return files.read(size === 'thumb' ? thumbPath(storagePath) : storagePath);
  }

  return { storeFor, read };
}
