import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fromAnotherClient, ok } from './client.js';
import { pingAt, startDrive } from './drive.js';
import { addFullBusiness, NO_PUSH } from './full-business.js';
import { startGraphApi } from './graph-api.js';
import { requestFor, sendRaw } from './raw-request.js';
import { ownerCases, publicCases } from './route-cases.js';
import { openOwnerSocket, openSocket, openViewer } from './sockets.js';
import { useServer } from './use-server.js';

const SEED = Number(process.env.FUZZ_SEED ?? 7);
const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
const options = (numRuns) => ({ seed: SEED, numRuns, endOnFailure: true });

const graph = await startGraphApi();
afterAll(() => graph.close());
const server = useServer({
  env: { WHATSAPP_API_URL: graph.url, BILLING: 'local' },
  adapters: { push: NO_PUSH },
});

const oddValue = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nX: 1',
    '<b>"\'',
    '%',
    '..',
    '__proto__',
    'constructor',
    '{{count}}$t(a)',
    '9'.repeat(400),
    '🔧'.repeat(1500),
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '24:00',
  ),
  fc.constantFrom(null, true, 0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 63, 1e308, 5e-324, [], [[]], {}),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Not escaped, so that the server has to decode it. */
const oddAddressPart = fc.constantFrom(
  '%',
  '%zz',
  '%00',
  '%c0%af',
  '%ed%a0%80',
  '%2e%2e%2f',
  '/../..',
  '//',
  '%5c',
  ';',
  '?',
  '&q[]=1&q=2&form=%00',
  '.js',
  'a'.repeat(300),
);

const oddHeaders = fc.dictionary(
  fc.constantFrom(
    'accept',
    'accept-language',
    'accept-encoding',
    'content-type',
    'content-encoding',
    'idempotency-key',
    'x-forwarded-for',
    'x-hub-signature-256',
    'range',
    'if-match',
    'origin',
  ),
  fc.oneof(
    fc.constantFrom(
      'text/html',
      'application/json',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      'application/x-www-form-urlencoded',
      'text/plain',
      'gzip',
      '*;q=0',
      'identity;q=0',
      'bytes=99999999-',
      'constructor',
      '::ffff:1',
      'fe80::1%eth0',
      'ÿ',
    ),
    fc.string(),
  ),
  { minKeys: 1, maxKeys: 3, noNullPrototype: true },
);

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((rest) => [key, ...rest]),
      ])
    : [];

function withValueAt(original, path, value) {
  const copy = structuredClone(original);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

/** A sound value with one part replaced, which gets further into the server than noise does. */
const withOneOddPart = (sound, paths = pathsIn(sound)) =>
  fc
    .tuple(fc.constantFrom(...paths), oddValue)
    .map(([path, value]) => withValueAt(sound, path, value));

/** `{sample, tail, headers, bytes, keep}`: a case, and what to spoil in its request. */
function spoiled({ params, query, body, form, fields, file }) {
  const sample = { params, query, body, form, fields, file };
  const paths = pathsIn({ params, query, body, form, fields }).filter(
    (path) => path.length > 1 || (body && path[0] === 'body'),
  );
  const sound = fc.constant(sample);
  return fc.oneof(
    {
      weight: paths.length,
      arbitrary: fc.record({ sample: paths.length ? withOneOddPart(sample, paths) : sound }),
    },
    fc.record({ sample: sound, tail: oddAddressPart }),
    fc.record({ sample: sound, headers: oddHeaders }),
    fc.record({ sample: sound, bytes: fc.uint8Array({ minLength: 1 }) }),
    fc.record({ sample: sound, keep: fc.nat(99).map((percent) => percent / 100) }),
  );
}

async function expectOrderlyAnswer(
  route,
  commonHeaders,
  { sample, tail = '', headers, bytes, keep = 1 },
) {
  // JSON may hold a `toString` that is no function, so text fields get their value as JSON.
  const asText = (values) =>
    values &&
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    );
  const { params, query, form, fields } = sample;
  const request = await requestFor(
    route,
    {
      ...sample,
      params: asText(params),
      query: asText(query),
      form: asText(form),
      fields: asText(fields),
    },
    { ...fromAnotherClient(), ...commonHeaders, ...headers },
  );
  const answer = await sendRaw(server.url, {
    ...request,
    path: request.path + tail,
    bytes: bytes ? Buffer.from(bytes) : request.bytes?.subarray(0, request.bytes.length * keep),
  });
  expect(answer.status, `${route}: ${server.logLines.at(-1)}`).toBeLessThan(500);
  if (answer.status < 400 || answer.headers['content-encoding']) return;
  if (answer.headers['content-type']?.startsWith('text/html')) return;
  expect(JSON.parse(answer.text).error, route).toMatchObject({
    code: expect.stringMatching(/^[a-z_]+$/),
    message: expect.stringContaining(' '),
  });
}

async function spoilRoute(route, sample, headers) {
  const runs = RUNS + (pathsIn(sample).length * RUNS) / 5;
  const property = fc.asyncProperty(spoiled(sample), (spoilt) =>
    expectOrderlyAnswer(route, headers, spoilt),
  );
  const result = await fc.check(property, {
    ...options(Math.round(runs)),
    seed: SEED + route.length,
  });
  expect
    .soft(result.failed && `${result.errorInstance} ${fc.stringify(result.counterexample)}`, route)
    .toBe(false);
}

const loggedErrors = () => server.logLines.filter((line) => JSON.parse(line).level >= 50);

let full;
beforeAll(async () => {
  full = await addFullBusiness(server, graph);
});

test('no public route answers malformed input with a fault', async () => {
  const cases = publicCases(full, {
    now: server.clock.now(),
    regionId: server.adapters.geo.region.id,
  });
  for (const [route, sample] of Object.entries(cases)) await spoilRoute(route, sample);
  expect(loggedErrors()).toEqual([]);
});

test('no owner route answers malformed input with a fault', { timeout: 600_000 }, async () => {
  let target = await addFullBusiness(server, graph);
  for (const route of Object.keys(ownerCases(target, 0))) {
    const { owner, request, van } = target;
    await spoilRoute(route, ownerCases(target, server.clock.now())[route], {
      authorization: `Bearer ${owner.token}`,
    });
    // A request that stayed sound may have deleted what the next route needs, or used up the minute's allowance.
    const [kept, active] = await Promise.all([
      owner.get(`/jobs/${request.id}`),
      owner.get('/trips/active'),
    ]);
    const isWhole = kept.status === 200 && active.body.trip?.id === van.trip.id;
    if (!isWhole || kept.headers.get('x-ratelimit-remaining') < 400)
      target = await addFullBusiness(server, graph);
  }
  expect(loggedErrors()).toEqual([]);
});

test('a signed webhook of any shape is accepted', async () => {
  const sound = {
    contacts: [{ wa_id: '12025550177', user_id: 'US.1' }],
    messages: [
      {
        from: '12025550177',
        type: 'text',
        timestamp: String(Math.floor(server.clock.now() / 1000)),
      },
    ],
    statuses: [{ id: 'wamid.1', status: 'failed', errors: [{ code: 131026 }] }],
  };
  await fc.assert(
    fc.asyncProperty(withOneOddPart(sound), async (value) => {
      expect((await full.meta.post(value)).status, server.logLines.at(-1)).toBe(200);
    }),
    options(RUNS * 5),
  );
  expect(loggedErrors()).toEqual([]);
});

test('both sockets outlast malformed messages, and the trip goes on', async () => {
  const van = await startDrive(server);
  const sound = {
    type: 'ping',
    tripId: van.trip.id,
    ack: 1,
    ...pingAt(van.points[0], server.clock.now()),
  };
  const message = fc
    .oneof(
      { weight: 4, arbitrary: withOneOddPart(sound).map((value) => JSON.stringify(value)) },
      withOneOddPart({ type: 'auth', token: randomUUID() }).map((value) => JSON.stringify(value)),
      oddValue.map((value) => JSON.stringify(value)),
      fc.uint8Array(),
    )
    .filter((data) => Buffer.byteLength(data) <= 2048);

  await fc.assert(
    fc.asyncProperty(fc.array(message, { minLength: 10 }), async (messages) => {
      const stranger = await openSocket(server.url, '/ws');
      const sockets = [
        await openOwnerSocket(server, van.owner),
        await openViewer(server, van.trip),
      ];
      for (const { socket } of [stranger, ...sockets])
        messages.forEach((data) => socket.send(data));
      expect(await stranger.closed).toBe(4401);
      for (const socket of sockets) {
        await socket.catchUp();
        socket.close();
        await socket.closed;
      }
    }),
    options(RUNS),
  );

  for (let count = 0; count < 4; count += 1) await van.pingLater(van.points[1]);
  expect(ok(await server.public.get(`/t/${van.trip.token}/state`)).position).toMatchObject(
    van.points[1],
  );
  expect(loggedErrors()).toEqual([]);
});
