import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createAdapters } from './adapters/index.js';
import { buildApp } from './app.js';
import { openDatabase } from './db/open.js';
import { OperatorError } from './errors.js';
import { openGeo } from './geo/index.js';
import { tuneHeap } from './heap.js';
import { KEYS_FILE, loadKeys } from './keys.js';
import { createLog } from './log.js';

async function warnIfKeysAreLost({ dataDir }, db, log) {
  if (existsSync(join(dataDir, KEYS_FILE))) return;
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
    log.warn(
      `The database has accounts, but ${dataDir} has no ${KEYS_FILE}, so photos and WhatsApp will fail. Check DATA_DIR.`,
    );
}

/** Opens the installation in `config.dataDir` and listens. `close` finishes requests, then lets go. */
export async function startServer(config, { log = createLog(), onProgress } = {}) {
  tuneHeap();
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(config);
  await warnIfKeysAreLost(config, db, log);
  const keys = await loadKeys(config.dataDir);
  const geo = await openGeo(config.dataDir, { onProgress });
  const adapters = await createAdapters({ config, keys, log, geo });
  const app = await buildApp({ config, db, clock: { now: Date.now }, keys, adapters, log });

  async function close() {
    await app.close();
    await adapters.bus.close();
    await geo.close();
    await db.destroy();
  }

  try {
    await app.listen({
      port: config.port,
      host: config.host,
      listenTextResolver: (address) => `Listening at ${address}`,
    });
  } catch (error) {
    await close();
    if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
    throw new OperatorError(
      `Cannot listen on ${config.host}:${config.port} (${error.code}). Set PORT or HOST to another.`,
    );
  }
  return { app, url: app.context.links.origin(), close };
}
