import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openGeo } from '../index.js';
import { importRegion } from './import.js';
import { RegionError } from './region-error.js';
import { scratchFolder, testMap } from './test-map.js';

const scratch = await scratchFolder();
const node = (args, env) =>
  promisify(execFile)(process.execPath, args, { env: { ...process.env, ...env } });
const folders = async (dataDir) => (await readdir(join(dataDir, 'regions'))).sort();

function village(streetName, lat) {
  const map = testMap();
  map.street(streetName, [lat, 9], ['1', '3'], { city: 'Testheim' });
  return map;
}

const ash = await village('Ash Road', 47).write(join(scratch, 'ash-vale-latest.osm.pbf'));
const elm = await village('Elm Road', 48).write(join(scratch, 'elm.osm.pbf'));
const ashBytes = await readFile(ash);

async function withGeo(dataDir, use) {
  const geo = await openGeo(dataDir);
  try {
    return await use(geo);
  } finally {
    await geo.close();
  }
}

async function serve(respond) {
  const server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

describe('a faulty source is named, and leaves the working region as it was', () => {
  const dataDir = join(scratch, 'kept');
  const faulty = join(scratch, 'faulty.osm.pbf');
  const holding = (bytes) => () => writeFile(faulty, bytes).then(() => faulty);
  let before;
  beforeAll(async () => {
    await importRegion(ash, dataDir);
    before = await folders(dataDir);
  });

  function unsorted() {
    const map = village('Ash Road', 47);
    map.nodes.reverse();
    return map.write(faulty);
  }

  function roadless() {
    const map = testMap();
    map.house([47, 9], { street: 'Ash Road', housenumber: '1' });
    return map.write(faulty);
  }

  const cutOff = (_request, response) => {
    response.writeHead(200, { 'content-length': ashBytes.length });
    response.write(ashBytes.subarray(0, 100), () => response.destroy());
  };

  test.each([
    ['missing', () => join(scratch, 'nowhere.osm.pbf'), /no file at .*nowhere/],
    ['a folder', () => scratch, /is not a file/],
    ['empty', holding(''), /empty/],
    ['truncated', holding(ashBytes.subarray(0, -20)), /truncated/],
    ['damaged', holding(Buffer.from(ashBytes).fill(7, ashBytes.length - 30)), /damaged near byte/],
    ['unsorted', unsorted, /not sorted.*osmium sort/],
    ['roadless', roadless, /no roads/],
    ['XML', holding('<?xml version="1.0"?><osm/>'), /not an \.osm\.pbf file: it is XML/],
    ['a web page', holding('<!DOCTYPE html><html>'), /it is a web page/],
    ['a photo', holding(Buffer.from('ffd8ffe000104a464946', 'hex')), /not an \.osm\.pbf file\./],
    ['not HTTP', () => 'ftp://127.0.0.1/map.osm.pbf', /starts with https/],
    ['a dead link', () => serve((_, response) => response.writeHead(404).end()), /answered 404/],
    ['a broken download', () => serve(cutOff), /download from 127.* failed/],
  ])('%s', async (_name, source, message) => {
    const error = await importRegion(await source(), dataDir).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(RegionError);
    expect(error.message).toMatch(message);
    expect(await folders(dataDir)).toEqual(before);
    expect(before).toContain(await readFile(join(dataDir, 'regions/current'), 'utf8'));
  });
});

test('a URL is followed, downloaded and loaded, and its key is not printed', async () => {
  const origin = await serve(({ url }, response) =>
    url === '/file' ? response.end(ashBytes) : response.writeHead(302, { location: '/file' }).end(),
  );
  const lines = [];
  const dataDir = join(scratch, 'downloaded');
  await importRegion(`${origin}/ash-vale-latest.osm.pbf?key=secret`, dataDir, {
    onProgress: (line) => lines.push(line),
  });
  expect(lines.join()).toMatch(/Downloading.*addresses.*routes.*map/);
  expect(lines.join()).not.toContain('secret');
  const region = await withGeo(dataDir, (geo) => geo.region);
  expect(region).toMatchObject({ name: 'Ash Vale', isDemo: false });
  expect(await readdir(region.dir)).not.toContain('download.osm.pbf');
});

test('a running server keeps its region, whose placeIds the next region refuses', async () => {
  const dataDir = join(scratch, 'swapped');
  await importRegion(ash, dataDir);
  const house = await withGeo(dataDir, async ({ places, router }) => {
    await importRegion(elm, dataDir);
    const [first] = await places.suggest('Flat 2, 5 Ash Road');
    expect(await router.route(first, { lat: 47, lng: 9.009 })).not.toBeNull();
    return first;
  });
  await withGeo(dataDir, async ({ places }) => {
    expect(await places.suggest('1 Elm Road')).toHaveLength(1);
    expect(await places.resolve(house.placeId)).toBeNull();
  });

  await importRegion(ash, dataDir);
  expect(await folders(dataDir)).toEqual(['current', expect.stringMatching(/^region-/)]);
  expect(await withGeo(dataDir, ({ places }) => places.resolve(house.placeId))).toEqual(house);
});

test('two processes that start together on an empty DATA_DIR get the same demo town', async () => {
  const dataDir = join(scratch, 'raced');
  const script = join(scratch, 'start.mjs');
  await writeFile(
    script,
    `import { openGeo } from '${new URL('../index.js', import.meta.url)}';
     const geo = await openGeo(process.argv[2]);
     console.log(JSON.stringify(await geo.places.suggest('12 Tansy Row')));
     await geo.close();`,
  );
  const [first, second] = await Promise.all([1, 2].map(() => node([script, dataDir])));
  expect(first.stdout).toContain('12 Tansy Row, Alderwick');
  expect(second.stdout).toBe(first.stdout);
  expect(await folders(dataDir)).toHaveLength(1);
});

test('the region command reports what it loaded, or fails with the cause and no stack', async () => {
  const cli = fileURLToPath(new URL('../../cli.js', import.meta.url));
  const region = (source) => node([cli, 'region', source], { DATA_DIR: join(scratch, 'command') });
  expect((await region(ash)).stdout).toMatch(/Loaded Ash Vale, with 2 addresses.*OpenStreetMap/s);
  await expect(region(cli)).rejects.toMatchObject({
    code: 1,
    stderr: 'This is not an .osm.pbf file.\nThe region in use is unchanged.\n',
  });
});
