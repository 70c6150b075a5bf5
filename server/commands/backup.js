import { resolve } from 'node:path';
import { backUp } from '../backup/backup.js';

export async function run({ args: [file], config }) {
  const path = resolve(file);
  const { contents, missing } = await backUp(config, path);
  for (const key of missing) console.error(`Missing from the disk, so left out: files/${key}`);
  console.log(`Wrote ${path}. ${contents}`);
  console.log("It holds customers' details and the installation's keys: keep it private.");
}
