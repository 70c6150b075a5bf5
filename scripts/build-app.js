// Builds the owner app for the web into mobile/dist, unless its sources are unchanged.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = join(root, 'mobile');
const dist = join(mobile, 'dist');
const FINGERPRINT_FILE = '.fingerprint';
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const filesIn = (folder, recursive = true) =>
  readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function fingerprintSources() {
  const sources = [
    join(root, 'package-lock.json'),
    ...filesIn(mobile, false),
    ...filesIn(join(mobile, 'src')),
    ...filesIn(join(root, 'core')),
  ].filter((file) => existsSync(file) && !/\.test\.jsx?$|jest\.config\.js$/.test(file));

  const hash = createHash('sha256');
  for (const file of sources.sort()) hash.update(relative(root, file)).update(readFileSync(file));
  return hash.digest('hex');
}

function isBuiltFrom(fingerprint) {
  const file = join(dist, FINGERPRINT_FILE);
  return existsSync(file) && readFileSync(file, 'utf8') === fingerprint;
}

function exportForWeb(folder) {
  const expo = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: mobile,
      stdio: 'inherit',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  if (status !== 0) throw new Error('The owner app could not be built: see the messages above.');
}

function precompress(folder) {
  for (const file of filesIn(folder).filter((name) => /\.(js|css|html)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, QUICK_BROTLI));
  }
}

/** Builds aside and swaps, so that a running server never serves half a build. */
function build(fingerprint) {
  const fresh = `${dist}-new-${process.pid}`;
  const old = `${dist}-old-${process.pid}`;
  try {
    exportForWeb(fresh);
    precompress(fresh);
    writeFileSync(join(fresh, FINGERPRINT_FILE), fingerprint);
    if (existsSync(dist)) renameSync(dist, old);
    renameSync(fresh, dist);
  } finally {
    for (const folder of [fresh, old]) rmSync(folder, { recursive: true, force: true });
  }
}

const fingerprint = fingerprintSources();
if (isBuiltFrom(fingerprint)) {
  console.log('The owner app is up to date.');
} else {
  console.log('Building the owner app. The first build takes a minute or two.');
  build(fingerprint);
}
