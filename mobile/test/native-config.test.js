// Reads the project that Expo generates for a phone. It is made in a copy, and never built.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Platform } from 'react-native';

const APP = path.resolve(__dirname, '..');
const MODULES = path.resolve(APP, '../node_modules');
const testOn = (platform) => (Platform.OS === platform ? test : () => {});

let root;
let copy;

beforeAll(async () => {
  root = await mkdtemp(path.join(tmpdir(), 'prebuild-'));
  copy = path.join(root, 'mobile');
  for (const name of ['package.json', 'app.config.js', 'index.js', 'src/assets']) {
    await cp(path.join(APP, name), path.join(copy, name), { recursive: true });
  }
  await symlink(MODULES, path.join(root, 'node_modules'));
  await promisify(execFile)(
    process.execPath,
    [path.join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install', '--platform', Platform.OS],
    { cwd: copy, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' } },
  );
});

afterAll(() => rm(root, { recursive: true, force: true }));

testOn('android')('the manifest allows tracking with the phone locked', async () => {
  const manifest = await readFile(`${copy}/android/app/src/main/AndroidManifest.xml`, 'utf8');
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);

  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]),
  );
  expect(permissions).not.toContain('RECORD_AUDIO');
});

testOn('ios')('the plist allows tracking with the phone locked, and says why', async () => {
  const project = (await readdir(`${copy}/ios`)).find((name) => name.endsWith('.xcodeproj'));
  const plist = await readFile(`${copy}/ios/${path.parse(project).name}/Info.plist`, 'utf8');
  const valueOf = (key) =>
    new RegExp(`<key>${key}</key>\\s*<(string|array)>([^]*?)</\\1>`).exec(plist)?.[2];

  expect(valueOf('UIBackgroundModes')).toContain('<string>location</string>');
  expect(valueOf('NSLocationWhenInUseUsageDescription')).toMatch(/customer/);
  expect(valueOf('NSLocationAlwaysAndWhenInUseUsageDescription')).toMatch(/customer/);
});
