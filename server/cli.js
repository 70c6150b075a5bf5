#!/usr/bin/env node
import { readConfig } from './config.js';
import { OperatorError } from './errors.js';

const COMMANDS = {
  serve: { args: '', does: 'Serve the API, the customer pages and the owner app' },
  region: { args: 'FILE_OR_URL', does: 'Load an OpenStreetMap .osm.pbf, for the next start' },
  backup: { args: 'FILE', does: 'Write the database, photos and keys to one file' },
  restore: { args: 'FILE', does: 'Bring a backup into an empty installation' },
  plan: { args: 'EMAIL free|pro [LAST_DAY]', does: "Set an owner's plan" },
};

const USAGE = [
  'Usage: service-technician-tracker COMMAND',
  '',
  ...Object.entries(COMMANDS).map(
    ([name, { args, does }]) => `  ${`${name} ${args}`.padEnd(32)}${does}`,
  ),
  '',
  'Settings come from the environment: see docs/settings.md.',
].join('\n');

async function main([name = 'serve', ...args]) {
  if (['help', '--help', '-h'].some((word) => word === name || word === args[0]))
    return console.log(USAGE);
  const words = Object.hasOwn(COMMANDS, name) && COMMANDS[name].args.split(' ').filter(Boolean);
  if (
    !words ||
    args.length > words.length ||
    args.length < words.filter((word) => !word.startsWith('[')).length
  ) {
    throw new OperatorError(USAGE);
  }
  const { run } = await import(`./commands/${name}.js`);
  await run({ args, config: readConfig(process.env) });
}

/** A stack helps only with a bug. The system's and the databases' messages already name the cause. */
function explain(error) {
  if (error instanceof OperatorError || error.syscall) return error.message;
  const isFromDatabase = error.severity || String(error.code).startsWith('SQLITE_');
  return isFromDatabase ? `The database refused: ${error.message}.` : error;
}

main(process.argv.slice(2)).catch((error) => {
  console.error(explain(error));
  process.exit(1);
});
