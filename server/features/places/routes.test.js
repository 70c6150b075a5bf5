import { afterAll, expect, test } from 'vitest';
import { ok } from '../../../test/client.js';
import { demoGeo } from '../../../test/geo.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
afterAll(() => server.close());

const ask = (query, on = server) => on.public.get(`/places/suggest?${new URLSearchParams(query)}`);
const suggest = async (q, more) => ok(await ask({ q, ...more }));

test('the region says that it is the demo town, and not where it is stored', async () => {
  expect(ok(await server.public.get('/region'))).toEqual({
    name: 'Alderwick',
    isDemo: true,
    center: { lat: 51.5, lng: -0.1 },
    bounds: server.adapters.geo.region.bounds,
  });
});

test('field case 15: a house or street that the map lacks keeps its text and is approximate', async () => {
  const [house] = await suggest('Flat 3, 41 Tansy Row');
  expect(house.text).toMatch(/^Flat 3, 41 Tansy Row, Alderwick/);
  expect(await suggest('7 Kiln Meadow')).toEqual([]);
  const [inTown] = await suggest('7 Kiln Meadow, Alderwick');
  expect(inTown).toMatchObject({ text: '7 Kiln Meadow, Alderwick', lat: 51.5, lng: -0.1 });
  const [atPostcode] = await suggest('7 Kiln Meadow AW1 8AJ');
  expect(atPostcode.text).toMatch(/^7 Kiln Meadow, AW1 8AJ/);

  for (const suggestion of [house, inTown, atPostcode]) {
    expect(suggestion.approximate).toBe(true);
    expect(await server.adapters.geo.places.resolve(suggestion.placeId)).toEqual(suggestion);
  }
});

test.each([
  ['12a tansy', '12A'],
  ['12 A Tansy Row', '12A'],
  ['20-22 tansy', '20-22'],
])('field case 16: "%s" finds %s first', async (typed, number) => {
  const [first] = await suggest(typed);
  expect(first.text).toBe(`${number} Tansy Row, Alderwick AW1 8AJ`);
  expect(Object.keys(first)).toEqual(['placeId', 'text', 'lat', 'lng']);
});

test("a form's suggestions are ranked by its business's home area", async () => {
  const firstFor = async (district) => {
    const [homeArea] = await suggest(district);
    const { business } = await server.newOwner({ homeArea });
    return (await suggest('2 ma', { form: business.formSlug }))[0];
  };
  expect((await firstFor('Old Town')).lat).toBeGreaterThan((await firstFor('Long Barrow')).lat);
  expect(await suggest('2 ma', { form: 'no-such-form' })).toEqual(await suggest('2 ma'));
});

test('odd input gives no suggestions, and input past the limit is refused by name', async () => {
  expect(ok(await server.public.get('/places/suggest'))).toEqual([]);
  for (const q of ['\0', '"', '*', 'name:x OR (', '%', 'zq '.repeat(66)]) {
    expect(await suggest(q)).toEqual([]);
  }
  expect(await ask({ q: 'x'.repeat(201) })).toMatchObject({
    status: 422,
    body: { error: { fields: { q: expect.stringContaining('200') } } },
  });
});

test('600 searches a minute from one address are all answered', async () => {
  const statuses = new Set();
  for (let count = 0; count < 600; count++) {
    statuses.add((await server.app.inject('/places/suggest?q=12+tansy')).statusCode);
  }
  expect([...statuses]).toEqual([200]);
});

test('when search fails, the answer asks to try again', async () => {
  const places = { suggest: () => Promise.reject(new Error('disk fault')) };
  const broken = await startTestServer({ geo: { ...(await demoGeo()), places } });
  const { status, body } = await ask({ q: '12 tansy' }, broken).finally(broken.close);
  expect(status).toBe(503);
  expect(body.error.message).toMatch(/try again/);
});
