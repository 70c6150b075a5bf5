import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readConfig, SETTING_NAMES } from '../server/config.js';
import { httpClient } from './client.js';
import { createTestDatabase } from './database.js';
import { demoGeo, GEO_CACHE } from './geo.js';
import { newOwner, NOWHERE } from './server.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));

/** The shell's environment, with these settings in place of any that it has. */
export const environmentWith = (settings) => ({
  ...process.env,
  ...Object.fromEntries(SETTING_NAMES.map((name) => [name, ''])),
  PORT: '0',
  WHATSAPP_API_URL: NOWHERE,
  ...settings,
});

/** Starts a `serve` command. Gives its `url`, its `output()` so far, and `stop(signal)` → exit code. */
export async function spawnServer(command, args, options) {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const ready = /is ready at (\S+)\n/.exec(text);
        if (ready) resolve(ready[1]);
      });
    }
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, pid: child.pid, output: () => output, stop };
}

/** An empty DATA_DIR and database, for the real command line. It uses SQLite if `onSqlite`, or with no TEST_DATABASE_URL. */
export async function createInstallation({ onSqlite = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'tracker-test-'));
  const dataDir = join(folder, 'data');
  const postgres = onSqlite ? null : await createTestDatabase();
  const env = environmentWith({ DATA_DIR: dataDir, DATABASE_URL: postgres?.url ?? '' });
  const servers = [];

  /** Resolves to `{status, output}`. */
  const run = (args, settings) =>
    new Promise((resolve) => {
      const options = { env: { ...env, ...settings } };
      execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
        resolve({ status: error ? error.code : 0, output: stdout + stderr }),
      );
    });

  /** A server process on the real clock, which the helpers for a test server can drive. */
  async function serve(settings) {
    const geo = await demoGeo();
    await mkdir(dataDir, { recursive: true });
    await symlink(join(GEO_CACHE, 'demo/regions'), join(dataDir, 'regions')).catch((error) => {
      if (error.code !== 'EEXIST') throw error;
    });
    const server = await spawnServer(process.execPath, [CLI, 'serve'], {
      env: { ...env, ...settings },
    });
    servers.push(server);
    return Object.assign(server, {
      dataDir,
      adapters: { geo },
      clock: { now: Date.now },
      public: httpClient(server.url),
      newOwner: (details) => newOwner(server, details),
    });
  }

  async function remove() {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await postgres?.drop();
    await rm(folder, { recursive: true, force: true });
  }

  return { folder, dataDir, config: readConfig(env), run, serve, remove };
}
