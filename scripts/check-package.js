// Installs the product outside the checkout, from `npm pack`'s file and from this repository's last
// commit, and completes a trip on each. It compiles SQLite's driver, so it takes some minutes.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { httpClient, MARLOW, ok, signIn } from '../test/client.js';
import { pingAt, startTrip } from '../test/drive.js';
import { logoForm } from '../test/full-business.js';
import { environmentWith, spawnServer } from '../test/installation.js';
import { openViewer } from '../test/sockets.js';
import { ROOT } from './setup.js';

const NAME = 'service-technician-tracker';
const run = promisify(execFile);
const npm = (cwd, ...args) => run('npm', args, { cwd, maxBuffer: Infinity });

async function checkContents(modules) {
  const files = await readdir(join(modules, NAME), { recursive: true });
  const own = files.filter((file) => !file.startsWith('node_modules'));
  assert.deepEqual(
    own.filter((file) => /\.test\.|(^|\/)(test-|fixtures)/.test(file)),
    [],
  );
  for (const unwanted of ['expo', 'react-native', 'vitest'])
    assert(!existsSync(join(modules, unwanted)), `${unwanted} was installed`);
}

/** A page, and the script that it loads. */
async function checkPage(anyone, path) {
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(ok(await anyone.get(path)));
  assert.match((await anyone.get(script)).headers.get('content-type'), /javascript/);
}

async function completeTrip(server) {
  const anyone = httpClient(server.url);
  const owner = await signIn(server);
  const { formUrl } = ok(await owner.put('/business', MARLOW));
  ok(await owner.put('/business/logo', await logoForm()));
  const [door] = ok(await anyone.get('/places/suggest?q=12+tansy+row'));
  const job = ok(
    await owner.put(`/jobs/${randomUUID()}`, {
      ...door,
      addressText: door.text,
      customer: { name: 'Dana Whitlock', phone: '+12025550143' },
      scheduledDate: new Date().toISOString().slice(0, 10),
      windowStart: '09:00',
      windowEnd: '11:00',
    }),
  );
  const trip = await startTrip(owner, job);
  for (const path of ['/app/', formUrl, trip.url]) await checkPage(anyone, path);
  ok(await anyone.get('/openapi.json'));

  const viewer = await openViewer(server, trip);
  const ping = async (point) =>
    ok(await owner.post(`/trips/${trip.id}/pings`, pingAt(point, Date.now())));
  await ping(ok(await anyone.get('/region')).center);
  for (let tries = 0; !viewer.all('eta').some(({ etaSeconds }) => etaSeconds); tries += 1) {
    assert(tries < 100, 'The trip got no ETA');
    await pause(200);
  }
  for (let tries = 0; !(await ping(door)).ended; tries += 1) {
    assert(tries < 30, 'The van never arrived');
    await pause(3000);
  }
  assert.equal((await viewer.next('end')).reason, 'arrived');
}

async function check(label, folder, source) {
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  console.log(`${label}: installing ${source}`);
  await npm(folder, 'install', '--no-audit', '--no-fund', source);
  await checkContents(join(folder, 'node_modules'));

  const command = join(folder, 'node_modules/.bin', NAME);
  const dataDir = join(folder, 'data');
  const options = { cwd: folder, env: environmentWith({ DATA_DIR: dataDir }) };
  const server = await spawnServer(command, ['serve'], options);
  try {
    await completeTrip({ url: server.url, dataDir });
    await run(command, ['backup', 'backup.tar.gz'], options);
  } finally {
    await server.stop();
  }
  console.log(`${label}: served /app, completed a trip and wrote a backup`);
}

async function checkTarball(scratch) {
  const { stdout } = await npm(ROOT, 'pack', '--json', '--pack-destination', scratch);
  const [{ filename, size }] = JSON.parse(stdout);
  console.log(`Packed ${filename}, ${(size / 1e6).toFixed(1)} MB`);
  await check('Tarball', join(scratch, 'from-tarball'), join(scratch, filename));
}

const scratch = await mkdtemp(join(tmpdir(), 'tracker-package-'));
const results = await Promise.allSettled([
  checkTarball(scratch),
  check('Git', join(scratch, 'from-git'), `git+${pathToFileURL(ROOT)}`),
]);
await rm(scratch, { recursive: true, force: true });
for (const { reason } of results.filter(({ status }) => status === 'rejected')) {
  console.error(reason);
  process.exitCode = 1;
}
