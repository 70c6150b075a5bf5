import { resolve } from 'node:path';
import { restore } from '../backup/restore.js';

export async function run({ args: [file], config }) {
  const { madeAt, contents } = await restore(config, resolve(file));
  console.log(`Restored the backup of ${madeAt}. ${contents}`);
  console.log('A backup holds no map: load your region again, then start or restart the server.');
}
