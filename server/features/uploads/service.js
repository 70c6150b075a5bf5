import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '#core/calendar-days.js';
import { readUploads } from '../../http/upload.js';

/** Uploaded files wait on disk while they are checked, so that memory does not grow with them. */
export function createUploadsService({ config, clock }) {
  const root = join(config.dataDir, 'uploads');
  const remove = (folder) => rm(folder, { recursive: true, force: true });

  /** Calls `use(uploads)` with the request's files, and removes them afterwards. */
  async function receive(request, options, use) {
    const folder = await mkdtemp(join(root, `${clock.now()}-`));
    try {
      return await use(await readUploads(request, folder, options));
    } finally {
      await remove(folder);
    }
  }

  /** A killed server leaves customers' photos behind. Newer ones may be another process's work. */
  async function sweep() {
    for (const name of await readdir(root)) {
      if (parseInt(name) < clock.now() - HOUR) await remove(join(root, name));
    }
  }

  return { receive, sweep, start: () => mkdir(root, { recursive: true, mode: 0o700 }) };
}
