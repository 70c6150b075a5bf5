import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ownerMessage } from '#core/schemas/trip.js';
import { ok } from './client.js';
import { pingAt } from './drive.js';
import { addFullBusiness, allRows, NO_PUSH } from './full-business.js';
import { startGraphApi } from './graph-api.js';
import { requestFor, sendRaw } from './raw-request.js';
import { ownerCases, publicCases } from './route-cases.js';
import { openOwnerSocket, openSocket, openViewer } from './sockets.js';
import { useServer } from './use-server.js';

const graph = await startGraphApi();
afterAll(() => graph.close());
const server = useServer({
  now: '2027-03-10T09:00:00Z',
  env: { WHATSAPP_API_URL: graph.url, BILLING: 'local' },
  adapters: { push: NO_PUSH },
});

let victim;
let cases;
let openCases;
let victimRows;

const send = async (route, sample, headers) =>
  sendRaw(server.url, await requestFor(route, sample, headers));
const bearer = (token) => ({ authorization: `Bearer ${token}` });

/** What only the victim's owner may see. */
function secretsIn(text) {
  const { owner, request, van, feedToken, meta } = victim;
  return [
    owner.email,
    'Ñandú',
    'Whitlock',
    '2025550143',
    request.id,
    van.job.id,
    van.trip.id,
    van.trip.token,
    feedToken,
    meta.link.verifyToken,
  ].filter((secret) => text.includes(secret));
}

async function expectVictimUntouched() {
  expect(Object.values(await allRows(server.db)).flat()).toEqual(
    expect.arrayContaining(victimRows),
  );
}

beforeAll(async () => {
  victim = await addFullBusiness(server, graph);
  const now = server.clock.now();
  cases = ownerCases(victim, now);
  openCases = publicCases(victim, { now, regionId: server.adapters.geo.region.id });
  // A restart lets the work that follows a request finish.
  await server.restart();
  victimRows = Object.values(await allRows(server.db)).flat();
});

test('every route in the router is listed in route-cases.js, as an owner route or a public one', () => {
  const routes = server.app.routeList.map(({ method, url }) => `${method} ${url}`);
  expect(routes.sort()).toEqual([...Object.keys(cases), ...Object.keys(openCases)].sort());
});

test('every owner route refuses nobody, a revoked session and a tracking token', async () => {
  const former = await server.newOwner();
  ok(await former.post('/auth/sign-out'));
  for (const [route, sample] of Object.entries(cases)) {
    for (const headers of [{}, bearer(former.token), bearer(victim.van.trip.token)])
      expect.soft((await send(route, sample, headers)).status, route).toBe(401);
  }
  await expectVictimUntouched();
});

test("no owner route shows or changes another business's data", async () => {
  let stranger = await server.newOwner();
  for (const [route, sample] of Object.entries(cases)) {
    const filters = Object.entries(sample.query ?? {}).map(([name, value]) => ({ [name]: value }));
    const { status, text } = await send(route, sample, bearer(stranger.token));
    expect.soft(sample.stranger, `${route} answered ${status}`).toContain(status);
    expect.soft(secretsIn(text), route).toEqual([]);
    // One filter can hide what another would let through.
    for (const query of filters) {
      const filtered = await send(route, { ...sample, query }, bearer(stranger.token));
      expect.soft(secretsIn(filtered.text), route).toEqual([]);
    }
    if (sample.signsOut) stranger = await server.newOwner();
  }
  await expectVictimUntouched();
});

describe('each kind of socket message', () => {
  const messagesAt = ({ van }) => ({
    auth: { type: 'auth', token: van.trip.token },
    watch: { type: 'watch' },
    ping: {
      type: 'ping',
      tripId: van.trip.id,
      ack: 1,
      ...pingAt(van.points[3], server.clock.now() + 10_000),
    },
    beat: { type: 'beat' },
  });

  test('is listed here', () => {
    const types = ownerMessage.options.map(({ shape }) => shape.type.value);
    expect(Object.keys(messagesAt(victim)).sort()).toEqual(types.sort());
  });

  test('closes a socket that has not signed in', async () => {
    for (const message of Object.values(messagesAt(victim))) {
      const nobody = await openSocket(server.url, '/ws');
      nobody.send(message);
      expect(await nobody.closed).toBe(4401);
      expect(nobody.messages).toEqual([]);
    }
  });

  test('from another business or a viewer, changes nothing and hears nothing private', async () => {
    const before = await victim.van.state();
    const stranger = await openOwnerSocket(server, await server.newOwner());
    const viewer = await openViewer(server, victim.van.trip);
    for (const socket of [stranger, viewer]) Object.values(messagesAt(victim)).forEach(socket.send);
    expect(await stranger.next('ack')).toMatchObject({ ended: true });
    await viewer.next('beat');
    expect(await victim.van.state()).toEqual(before);
    await expectVictimUntouched();

    await victim.van.step();
    ok(await victim.owner.patch(`/jobs/${victim.request.id}`, { notes: 'Later' }));
    await stranger.next('beat');
    await Promise.all([stranger.catchUp(), viewer.catchUp()]);
    expect(new Set(stranger.messages.map(({ type }) => type))).toEqual(
      new Set(['ready', 'ack', 'beat']),
    );
    expect(secretsIn(JSON.stringify(viewer.messages))).toEqual([]);
  });
});

test('every answer has the security headers, and no public one names a customer', async () => {
  for (const [route, sample] of Object.entries(openCases)) {
    const { headers, text } = await send(route, sample);
    expect.soft(headers, route).toMatchObject({
      'content-security-policy': expect.stringMatching(/default-src '(none|self)'/),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'strict-origin',
    });
    expect.soft(headers['content-security-policy'], route).not.toMatch(/script-src[^;]*unsafe/);
    expect.soft(headers['set-cookie'], route).toBeUndefined();
    // The feed's link is the owner's own secret.
    if (route.endsWith('.ics')) continue;
    expect
      .soft(
        secretsIn(text.replaceAll(victim.van.trip.token, '')).filter(
          (secret) => !JSON.stringify(sample).includes(secret),
        ),
        route,
      )
      .toEqual([]);
  }
});

test('the requests that a stranger was refused are sound: their owner may make them', async () => {
  const aimed = Object.keys(cases).filter((route) => cases[route].stranger.includes(404));
  const isReading = (route) => route.startsWith('GET');
  for (const route of aimed) {
    const full = isReading(route) ? victim : await addFullBusiness(server, graph);
    const sample = ownerCases(full, server.clock.now())[route];
    expect
      .soft((await send(route, sample, bearer(full.owner.token))).status, route)
      .toBeLessThan(300);
  }
});
