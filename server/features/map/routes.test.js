import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server.js';
import { project } from '../../geo/map/geometry.js';

let server;
let tiles;
beforeAll(async () => {
  server = await startTestServer();
  tiles = `/map/tiles/${server.adapters.geo.region.id}`;
});
afterAll(() => server.close());

test.each(['gzip', 'identity'])(
  'the tile at an address has its street and houses (%s)',
  async (encoding) => {
    const [{ text, lat, lng }] = await server.adapters.geo.places.sample(1, 1);
    const [x, y] = project(lat, lng).map((share) => Math.floor(share * 2 ** 15));
    const { body, headers } = await server.public.get(`${tiles}/15/${x}/${y}`, undefined, {
      'accept-encoding': encoding,
    });

    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(headers.get('cache-control')).toContain('immutable');
    expect(body.map(([kind]) => kind)).toEqual(expect.arrayContaining(['building', 'number']));
    expect(body.some(([kind, name]) => kind !== 'number' && name && text.includes(name))).toBe(
      true,
    );
  },
);

test("a tile off the region is empty, and another region's or a malformed one is refused", async () => {
  expect(await server.public.get(`${tiles}/15/0/0`)).toMatchObject({ status: 200, body: [] });
  expect((await server.public.get('/map/tiles/other/15/0/0')).status).toBe(404);
  for (const address of ['16/0/0', '15/-1/0', '15/1.5/0', '15/0/x']) {
    expect((await server.public.get(`${tiles}/${address}`)).status).toBe(404);
  }
});
