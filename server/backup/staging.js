import { rmSync } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '#core/calendar-days.js';

const PREFIX = '.staging-';
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const WHOLE = { recursive: true, force: true, maxRetries: 3 };

/** Runs `work`, and removes `path` afterwards, even if the command is interrupted. */
export async function removingAfter(path, work) {
  const remove = () => rmSync(path, WHOLE);
  const exit = () => process.exit(1);
  process.on('exit', remove);
  for (const signal of SIGNALS) process.on(signal, exit);
  try {
    return await work();
  } finally {
    remove();
    process.off('exit', remove);
    for (const signal of SIGNALS) process.off(signal, exit);
  }
}

/** What a killed command left behind would keep photos that were deleted since. */
async function removeAbandoned(dataDir) {
  for (const name of await readdir(dataDir)) {
    const path = join(dataDir, name);
    if (name.startsWith(PREFIX) && (await stat(path)).mtimeMs < Date.now() - DAY)
      await rm(path, WHOLE);
  }
}

/** Runs `work(folder)` in a scratch folder inside DATA_DIR, where files can be linked and renamed. */
export async function withStaging(dataDir, work) {
  await removeAbandoned(dataDir);
  const folder = await mkdtemp(join(dataDir, PREFIX));
  return removingAfter(folder, () => work(folder));
}
