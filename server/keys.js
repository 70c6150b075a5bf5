import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateVAPIDKeys } from 'web-push';

export const KEYS_FILE = 'keys.json';

async function createKeys(path) {
  const keys = { secret: randomBytes(32).toString('hex'), vapid: generateVAPIDKeys() };
  const draft = `${path}.${randomUUID()}`;
  await writeFile(draft, JSON.stringify(keys), { mode: 0o600, flush: true });
  try {
    // A link never replaces a file, so processes that start together agree on one set.
    await link(draft, path);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
}

/** The installation's `{secret, vapid}`, made at first start. `secret` is 32 bytes in hex. */
export async function loadKeys(dataDir) {
  const path = join(dataDir, KEYS_FILE);
  if (!existsSync(path)) await createKeys(path);
  return JSON.parse(await readFile(path, 'utf8'));
}
