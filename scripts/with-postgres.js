// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL cluster.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from './find-postgres.js';

/** PostgreSQL refuses to run as root. */
function clusterUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  probe.close();
  return port;
}

async function startCluster(programs) {
  const user = clusterUser();
  const folder = mkdtempSync(join(tmpdir(), 'tracker-postgres-'));
  chownSync(folder, user.uid, user.gid);
  const run = (name, ...args) =>
    execFileSync(join(programs, name), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  process.on('exit', () => {
    if (existsSync(join(folder, 'postmaster.pid'))) run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true, force: true });
  });

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off -c max_connections=200`;
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', '-l', join(folder, 'log'), '-o', settings, '-w', 'start');
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}

function refuse(message) {
  console.error(message);
  process.exit(1);
}

const [command, ...args] = process.argv.slice(2);
if (!command) refuse('Usage: node scripts/with-postgres.js COMMAND...');
const programs = findPostgres();
if (!programs) refuse('PostgreSQL is not installed: initdb was not found.');

const stop = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());

const env = { ...process.env, TEST_DATABASE_URL: await startCluster(programs) };
const child = spawn(command, args, { stdio: 'inherit', env, signal: stop.signal });
const [status] = await once(child, 'exit').catch(({ message }) => refuse(message));
process.exit(status ?? 1);
