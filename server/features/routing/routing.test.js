import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ok } from '../../../test/client.js';
import { startTestServer } from '../../../test/server.js';

const OFF_THE_MAP = { lat: -45, lng: -130 };

let server;
let owner;
let points;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.newOwner();
  const places = await server.adapters.geo.places.sample(4, 1);
  points = places.map(({ lat, lng }) => ({ lat, lng }));
});

afterAll(() => server.close());

const eta = (from, to) => owner.post('/eta', { from, to });

describe('POST /eta', () => {
  it('gives a town drive a few minutes', async () => {
    const { etaSeconds } = ok(await eta(points[0], points[1]));
    expect(etaSeconds).toBeGreaterThan(20);
    expect(etaSeconds).toBeLessThan(30 * 60);
  });

  it('invents no minutes off the map', async () => {
    for (const answer of [await eta(OFF_THE_MAP, points[0]), await eta(points[0], OFF_THE_MAP)]) {
      expect(answer).toMatchObject({ status: 422, body: { error: { code: 'off_map' } } });
    }
  });

  it('names the field of an impossible point', async () => {
    const { status, body } = await eta({ lat: 91, lng: 0 }, { lat: 'north' });
    expect(status).toBe(422);
    expect(Object.keys(body.error.fields)).toEqual(['from.lat', 'to.lat', 'to.lng']);
  });

  it.each([
    [90, 180],
    [-90, -180],
    [0, 0],
  ])('refuses the corner of the world at %i, %i without a fault', async (lat, lng) => {
    expect((await eta({ lat, lng }, { lat, lng })).status).toBe(422);
    expect((await eta(points[0], { lat, lng })).status).toBe(422);
  });
});

describe('POST /drive-times', () => {
  it('agrees with POST /eta, and has null where there is no route', async () => {
    const { seconds } = ok(await owner.post('/drive-times', { points: [...points, OFF_THE_MAP] }));
    for (const [row, from] of points.entries()) {
      const answers = await Promise.all(points.map((to) => eta(from, to)));
      answers.forEach(({ body }, column) =>
        expect(Math.abs(seconds[row][column] - body.etaSeconds)).toBeLessThanOrEqual(5),
      );
      expect(seconds[row].at(-1)).toBeNull();
    }
    expect(seconds.at(-1)).toEqual(Array(5).fill(null));
  });

  it('takes no points, and refuses more than 61', async () => {
    expect(ok(await owner.post('/drive-times', { points: [] }))).toEqual({ seconds: [] });
    const tooMany = await owner.post('/drive-times', { points: Array(62).fill(points[0]) });
    expect(tooMany.status).toBe(422);
  });

  it('works on four days at once for one business, and asks the fifth to wait', async () => {
    const { routing } = server.app.context.services;
    const days = Array.from({ length: 5 }, () => routing.driveTimes(owner.business, points));
    const outcomes = await Promise.allSettled(days);
    expect(outcomes.map(({ reason }) => reason?.statusCode)).toEqual([...Array(4), 429]);
    expect(await routing.driveTimes(owner.business, points)).toEqual(outcomes[0].value);
  });
});

it('answers only a signed-in owner', async () => {
  expect((await server.public.post('/eta', { from: points[0], to: points[1] })).status).toBe(401);
  expect((await server.public.post('/drive-times', { points })).status).toBe(401);
});
