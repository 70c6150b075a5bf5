import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { adoptRoute } from '#core/eta/follow.js';
import { RegionError } from '../region/region-error.js';
import { encodeOsm } from '../region/write-osm.js';
import { openRouter } from './router.js';
import { buildRoutingTiles } from './tiles.js';

const DEGREES_A_KM = 1 / 111.195;
/** Kilometres east and north of a spot on the equator. */
const at = (east, north) => ({ lat: (10 + north) * DEGREES_A_KM, lng: (10 + east) * DEGREES_A_KM });

/** Roads that run east, 5 km apart, so that each is tried alone. */
const ROADS = {
  motorway: { north: 0, km: 100, tags: { highway: 'motorway', maxspeed: '110' } },
  unsignedMotorway: { north: 5, km: 100, tags: { highway: 'motorway' } },
  autobahn: { north: 10, km: 100, tags: { highway: 'motorway', maxspeed: 'none' } },
  roadworks: { north: 15, km: 10, tags: { highway: 'motorway', maxspeed: '50 mph' } },
  country: { north: 20, km: 30, tags: { highway: 'secondary', maxspeed: '80' }, sideRoads: true },
  lane: { north: 25, km: 5, tags: { highway: 'unclassified', maxspeed: '60 mph' } },
  hairpins: { north: 30, km: 2, tags: { highway: 'secondary', maxspeed: '80' }, zigzagKm: 0.06 },
  street: { north: 35, km: 2, tags: { highway: 'primary', maxspeed: '50' } },
  signals: {
    north: 40,
    km: 2,
    tags: { highway: 'primary', maxspeed: '50' },
    sideRoads: true,
    nodeTags: { highway: 'traffic_signals' },
  },
  ferry: { north: 45, km: 10, tags: { route: 'ferry', motor_vehicle: 'yes', duration: '00:40' } },
  bypass: { north: 50, km: 10, tags: { highway: 'motorway' } },
};

function drawMap() {
  const nodes = [];
  const ways = [];
  const node = (east, north, tags) =>
    nodes.push({ id: nodes.length + 1, ...at(east, north), tags });
  const way = (refs, tags) => ways.push({ id: ways.length + 1, refs, tags });
  for (const { north, km, tags, sideRoads, nodeTags, zigzagKm = 0 } of Object.values(ROADS)) {
    const steps = zigzagKm ? km * 50 : Math.max(10, km);
    const refs = Array.from({ length: steps + 1 }, (_, n) =>
      node((n * km) / steps, north + (n % 2) * zigzagKm, n % steps ? nodeTags : undefined),
    );
    way(refs, tags);
    for (let n = 1; sideRoads && n < steps; n++) {
      way([refs[n], node((n * km) / steps, north + 0.3)], { highway: 'residential' });
    }
  }
  // A yard beside the country road that joins nothing.
  way([node(10.5, 20.05), node(10.55, 20.05)], { highway: 'service' });
  // A street that leaves the end of a motorway and runs back beside it.
  const exit = ways.findLast(({ tags }) => tags === ROADS.bypass.tags).refs.at(-1);
  way([exit, node(10.3, 50.1), node(8, 50.1)], { highway: 'residential' });
  return encodeOsm({ nodes, ways });
}

let dir;
let router;
const mapPath = () => path.join(dir, 'roads.osm.pbf');
const endToEnd = ({ north, km }) => router.route(at(0, north), at(km, north));
const averageKph = ({ metres, seconds }) => (metres / seconds) * 3.6;

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'router-'));
  await writeFile(mapPath(), drawMap());
  await buildRoutingTiles(mapPath(), dir);
  router = openRouter(dir);
}, 60_000);

afterAll(() => rm(dir, { recursive: true }));

describe('drive times', () => {
  it.each([
    ['motorway', 100, 110],
    ['unsignedMotorway', 95, 110],
    ['autobahn', 100, 125],
    ['roadworks', 70, 80.5],
    ['country', 60, 80],
    ['lane', 35, 55],
    ['hairpins', 15, 35],
    ['street', 40, 50],
    ['ferry', 10, 16],
  ])('on the %s average between %i and %i km/h', async (name, slowest, fastest) => {
    const kph = averageKph(await endToEnd(ROADS[name]));
    expect(kph).toBeGreaterThan(slowest);
    expect(kph).toBeLessThan(fastest);
  });

  it('allow for each signal', async () => {
    const [plain, signalled] = await Promise.all([ROADS.street, ROADS.signals].map(endToEnd));
    expect((signalled.seconds - plain.seconds) / 9).toBeGreaterThan(3.5);
    expect((signalled.seconds - plain.seconds) / 9).toBeLessThan(6);
  });

  it('include the track from a farm to the mapped road, and start on it', async () => {
    const farm = at(0, 25.5);
    const route = await router.route(farm, at(5, 25));
    expect(route.seconds - (await endToEnd(ROADS.lane)).seconds).toBeCloseTo(90, -1);
    expect(adoptRoute(null, route, { ...farm, at: 0 })).toMatchObject({
      offRoute: false,
      etaSeconds: route.seconds,
    });
  });

  it('reach a yard that the map leaves unconnected, by the road beside it', async () => {
    expect((await router.route(at(0, 20), at(10.52, 20.05))).metres).toBeCloseTo(10_550, -2);
  });

  it('reach a house beside a motorway by its street', async () => {
    expect((await router.route(at(0, 50), at(9, 50.04))).metres).toBeGreaterThan(11_000);
  });

  it('are nothing from a place to itself', async () => {
    expect((await router.route(at(1, 25), at(1, 25))).seconds).toBe(0);
  });

  it('are null off the map and between roads that do not meet', async () => {
    expect(await router.route(at(0, 25), at(0, 80))).toBeNull();
    expect(await router.route({ lat: 51.5, lng: -0.1 }, at(0, 25))).toBeNull();
    expect(await router.route(at(0, 25), at(0, 35))).toBeNull();
  });

  it.each([
    ['along one road, and off the map', [at(1, 20), at(15, 20), at(8, 20.2), at(0, 80)]],
    ['from a farm', [at(0, 25.5), at(5, 25)]],
    ['to a house beside a motorway', [at(0, 50), at(9, 50.04)]],
    ['between roads that do not meet', [at(0, 25), at(5, 25), at(0, 35), at(2, 35)]],
    ['with nothing on the map', [at(0, 80), at(1, 80)]],
  ])('are the same in the matrix as in a route: %s', async (_, points) => {
    const matrix = await router.matrix(points);
    for (const [row, from] of points.entries()) {
      for (const [column, to] of points.entries()) {
        const route = await router.route(from, to);
        const seconds = from === to ? 0 : route && expect.closeTo(route.seconds, -1);
        expect(matrix[row][column]).toEqual(route && seconds);
      }
    }
  });

  it('do not wait for the day plans that were asked for first', async () => {
    const finished = [];
    const points = [at(1, 20), at(15, 20), at(29, 20)];
    const days = Array.from({ length: 30 }, () =>
      router.matrix(points).then(() => finished.push('day')),
    );
    await Promise.all([...days, endToEnd(ROADS.street).then(() => finished.push('route'))]);
    expect(finished.at(-1)).toBe('day');
  });
});

describe('a flood of calls', () => {
  it('is refused past the queue, and the router carries on', async () => {
    const calls = Array.from({ length: 2100 }, () => router.route(at(0, 80), at(0, 81)));
    const refused = (await Promise.allSettled(calls)).filter((call) => call.status === 'rejected');
    expect(refused[0].reason.message).toMatch(/too busy/);
    expect(refused.length).toBeLessThan(110);
    expect(await endToEnd(ROADS.street)).not.toBeNull();
  }, 60_000);
});

describe('buildRoutingTiles', () => {
  it.each([
    ['is cut short', async () => (await readFile(mapPath())).subarray(0, 600)],
    ['has no roads', () => encodeOsm({ nodes: [{ id: 1, ...at(0, 0) }], ways: [] })],
  ])(
    'refuses a map that %s, and keeps the old tiles',
    async (_, bytes) => {
      const badPath = path.join(dir, 'bad.osm.pbf');
      await writeFile(badPath, await bytes());
      const before = await readdir(dir, { recursive: true });
      await expect(buildRoutingTiles(badPath, dir)).rejects.toThrow(RegionError);
      expect(await readdir(dir, { recursive: true })).toEqual(before);
    },
    60_000,
  );
});
