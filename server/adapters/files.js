import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

export const FILES_FOLDER = 'files';

/** Waits until a file's bytes, or a folder's names, are on disk. */
export async function syncToDisk(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Photos and logos. Keys are paths that the server makes, starting with the business's id. */
export function createFiles(dataDir) {
  const pathOf = (key) => join(dataDir, FILES_FOLDER, key);
  return {
    /** Resolves once the bytes are on disk, so that a row may then point at them. */
    async write(key, bytes) {
      const path = pathOf(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { flush: true }).catch(async (error) => {
        await rm(path, { force: true });
        throw error;
      });
      for (let folder = dirname(path); relative(dataDir, folder); folder = dirname(folder)) {
        await syncToDisk(folder);
      }
    },
    read: (key) => readFile(pathOf(key)),
    /** Removes a file, or a folder with all that is in it. */
    remove: (key) => rm(pathOf(key), { recursive: true, force: true }),
  };
}
