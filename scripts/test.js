// npm test: set-up, lint, and every test. The first failure ends the run.
import { findPostgres } from './find-postgres.js';
import { installIfMissing, runOrExit } from './setup.js';

const hasPostgres = Boolean(findPostgres());

const STEPS = [
  ['Lint', 'npm run lint'],
  ['Build the owner app for the web', 'npm run build:app'],
  ['Core, and the server on SQLite', 'npx vitest run --project core --project server'],
  hasPostgres && [
    'The server on PostgreSQL',
    'node scripts/with-postgres.js npx vitest run --project server',
  ],
  ['Screens, under the iOS and Android presets', 'npm test -w mobile'],
  ['Export for iOS and Android', 'npm run export:native -w mobile'],
  ['Whole flows in Chromium', 'npx vitest run --project e2e'],
];

installIfMissing();
for (const [title, commandLine] of STEPS.filter(Boolean)) {
  console.log(`\n== ${title}`);
  const startedAt = Date.now();
  const [command, ...args] = commandLine.split(' ');
  runOrExit(command, args);
  console.log(`== ${title}: ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
if (!hasPostgres) console.log('\nNOT RUN: the server on PostgreSQL. .ci/run installs it.');
