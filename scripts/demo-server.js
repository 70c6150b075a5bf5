// The real server on throwaway data, with a made-up business and a simulated van.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import closeWithGrace from 'close-with-grace';
import { SECOND } from '#core/calendar-days.js';
import { readConfig } from '../server/config.js';
import { OperatorError } from '../server/errors.js';
import { createLog } from '../server/log.js';
import { startServer } from '../server/main.js';
import { DEMO_EMAIL, openDemoBusiness } from './demo-business.js';
import { createDemoVan, PING_SECONDS } from './demo-van.js';

const dataDir = await mkdtemp(join(tmpdir(), 'tracker-demo-'));
const discardData = () => rm(dataDir, { recursive: true, force: true });

async function start() {
  // Whatever the shell has set, the demo touches no real database and sends no real email.
  const config = readConfig({
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    SMTP_URL: '',
    BILLING: 'local',
  });
  const log = createLog();
  log.level = 'warn';
  return startServer(config, { log, onProgress: console.log });
}

const server = await start().catch(async (error) => {
  await discardData();
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});

let isOpen = true;
closeWithGrace({ logger: false }, async ({ err }) => {
  if (err) console.error(err);
  isOpen = false;
  await server.close();
  await discardData();
});

const { geo } = server.app.context.adapters;
// PUBLIC_URL may lead through a tunnel that is not up yet, so the van talks to the port itself.
const { owner, business, trip, depot } = await openDemoBusiness(
  { url: server.app.listeningOrigin, dataDir },
  geo,
  Date.now(),
);
const van = createDemoVan(owner, geo.router, depot);

console.log(`
${business.name} is open in ${geo.region.name}, a made-up town. Its van has just set off.

  Tracking link  ${trip.url}
  Order form     ${business.formUrl}
  Owner app      ${server.url}/app

Sign in to the owner app as ${DEMO_EMAIL}. The code is ${process.stdout.isTTY ? 'printed here' : `in ${join(dataDir, 'outbox')}`}.
Tap Start on any job, and the van drives there. Ctrl+C stops the demo and deletes its data.
`);

while (isOpen) {
  await van
    .ping(Date.now())
    .catch((error) => console.error(`The van missed a ping: ${error.message}`));
  await pause(PING_SECONDS * SECOND);
}
