import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { dayIn } from '#core/calendar-days.js';
import { createAdapters } from '../server/adapters/index.js';
import { buildApp } from '../server/app.js';
import { readConfig } from '../server/config.js';
import { migrate } from '../server/db/migrate.js';
import { connectToFile, openDatabase } from '../server/db/open.js';
import { IN_MEMORY } from '../server/db/sqlite/dialect.js';
import { loadKeys } from '../server/keys.js';
import { createLog } from '../server/log.js';
import { httpClient, MARLOW, ok, signIn } from './client.js';
import { createTestDatabase } from './database.js';
import { demoGeo } from './geo.js';
import { emailsTo } from './outbox.js';

/** Nothing in a test may reach a real service, and fetch refuses this port without connecting. */
export const NOWHERE = 'http://127.0.0.1:9';

/** Stands still at `start`, an ISO instant, or runs with real time if there is none. Either can be moved. */
function testClock(start) {
  const base = start ? () => Date.parse(start) : Date.now;
  let offset = 0;
  return {
    now: () => base() + offset,
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = Date.parse(instant) - base()),
  };
}

/** A signed-in owner with a business, and `addJob`, which books today at a real address. */
export async function newOwner(server, details) {
  const { adapters, clock } = server;
  const owner = await signIn(server);
  const business = ok(await owner.put('/business', { ...MARLOW, ...details }));
  let jobCount = 0;
  async function addJob(fields) {
    const [{ text, placeId, lat, lng }] = await adapters.geo.places.sample(1, (jobCount += 1));
    return ok(
      await owner.put(`/jobs/${randomUUID()}`, {
        customer: { name: 'Dana Whitlock', phone: '+12025550143' },
        addressText: text,
        placeId,
        lat,
        lng,
        request: 'Kitchen tap drips',
        scheduledDate: dayIn(clock.now(), business.timeZone),
        windowStart: '09:00',
        windowEnd: '11:00',
        ...fields,
      }),
    );
  }
  return { ...owner, business, addJob };
}

async function openInMemory() {
  const db = connectToFile(IN_MEMORY);
  await migrate(db);
  return db;
}

/**
 * The real app on a real port, with an in-memory database unless `onDisk`. `env` holds settings,
 * `geo` another region, and `adapters` stand-ins for outside services. `fill(config)` runs first.
 */
export async function startTestServer({
  now,
  env,
  geo,
  adapters: standIns,
  onDisk = false,
  fill,
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tracker-test-'));
  const postgres = await createTestDatabase();
  const config = readConfig({
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    WHATSAPP_API_URL: NOWHERE,
    ...env,
  });
  await fill?.(config);
  const clock = testClock(now);
  const keys = await loadKeys(dataDir);
  const logLines = [];
  const log = createLog({ write: (line) => logLines.push(line) });
  const db = await (postgres || onDisk ? openDatabase(config) : openInMemory());
  const adapters = {
    ...(await createAdapters({ config, keys, log, geo: geo ?? (await demoGeo()) })),
    ...standIns,
  };

  async function listen(port) {
    const app = await buildApp({ config, db, clock, keys, adapters, log });
    await app.listen({ port, host: config.host });
    return app;
  }

  function stopListening() {
    const closed = server.app.close();
    server.app.server.closeAllConnections();
    return closed;
  }

  const app = await listen(0);
  const { port } = app.server.address();
  const url = `http://127.0.0.1:${port}`;

  const server = {
    app,
    url,
    dataDir,
    config,
    clock,
    db,
    keys,
    adapters,
    logLines,
    newOwner: (details) => newOwner(server, details),
    public: httpClient(url),
    signIn: (email) => signIn(server, email),
    emailsTo: (address) => emailsTo(dataDir, address),
    sweep: () => server.app.sweep(),
    /** A new app on the same port and database, with nothing kept in memory. */
    async restart() {
      await stopListening();
      server.app = await listen(port);
      // A turn of the event loop, in which fetch learns that its kept connections are closed.
      await setTimeout(20);
    },
    async close() {
      await stopListening();
      await adapters.bus.close();
      await db.destroy();
      await postgres?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  return server;
}
