import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { hashToken } from '../server/secrets.js';

/** The emails written for an address, oldest first. */
export async function emailsTo(dataDir, address) {
  const folder = join(dataDir, 'outbox');
  const mark = hashToken(address).slice(0, 16);
  const names = (await readdir(folder).catch(() => [])).filter(
    (name) => name.endsWith('.eml') && name.includes(mark),
  );
  return Promise.all(
    names.sort().map(async (name) => simpleParser(await readFile(join(folder, name)))),
  );
}

export async function signInCodeFor(dataDir, address) {
  const codes = (await emailsTo(dataDir, address)).map(
    ({ subject }) => /^\d{6}/.exec(subject)?.[0],
  );
  return codes.findLast(Boolean);
}
