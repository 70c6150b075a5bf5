import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { fromAnotherClient, httpClient, ok } from '../../test/client.js';
import { startDrive } from '../../test/drive.js';
import { sendRaw } from '../../test/raw-request.js';
import { startTestServer } from '../../test/server.js';
import { openOwnerSocket, openSocket, openViewer } from '../../test/sockets.js';
import { useServer } from '../../test/use-server.js';

const server = useServer();

async function anotherServer(env) {
  const started = await startTestServer({ env });
  onTestFinished(() => started.close());
  return started;
}

async function openConnection({ url }, ...lines) {
  const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => socket.destroy());
  await once(socket, 'connect');
  if (lines.length) socket.write([...lines, '', ''].join('\r\n'));
  return socket;
}

const closing = (socket) => new Promise((resolve) => socket.resume().once('close', resolve));

const uploadHead = (business, length) => [
  `POST /f/${business.formSlug} HTTP/1.1`,
  'Host: localhost',
  'Content-Type: multipart/form-data; boundary=x',
  length,
];
const PHOTO_PART = '--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n';

test.each([
  '/nowhere',
  '/t/%zz',
  '/t/%00/state',
  `/logos/${'a'.repeat(101)}`,
  '/app/%00.js',
  '/ws',
])('%s is not found, as JSON or as a page', async (path) => {
  const json = await sendRaw(server.url, { path });
  expect([json.status, JSON.parse(json.text).error.code]).toEqual([404, 'not_found']);
  const page = await sendRaw(server.url, { path, headers: { accept: 'text/html' } });
  expect(page).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } });
  expect(page.text).toMatch(/<h1>.*no longer active/);
});

test('a body or headers past their limit are refused before the rest is read', async () => {
  const head = ['POST /auth/request-code HTTP/1.1', 'Host: localhost'];
  const json = await openConnection(
    server,
    ...head,
    'Content-Type: application/json',
    'Content-Length: 70000',
  );
  expect(await text(json)).toMatch(/^HTTP\/1.1 413[^]*"code":"too_large"/);
  const headers = await openConnection(server, ...head, `X-Long: ${'x'.repeat(17_000)}`);
  expect(await text(headers)).toMatch(/^HTTP\/1.1 431[^]*"code":"too_large"/);
  expect(await text(await openConnection(server, 'hello'))).toMatch(
    /^HTTP\/1.1 400[^]*"code":"invalid"/,
  );
});

test('an upload without end is refused, and then cut off', async () => {
  const { business } = await server.newOwner();
  const socket = await openConnection(
    server,
    ...uploadHead(business, 'Transfer-Encoding: chunked'),
  );
  let answer = '';
  socket.on('data', (data) => (answer += data));
  const send = (part) =>
    new Promise((sent) => socket.write(`${part.length.toString(16)}\r\n${part}\r\n`, sent));
  await send(PHOTO_PART);
  while (!socket.destroyed) await send('x'.repeat(1024 * 1024));
  expect(answer).toMatch(/^HTTP\/1.1 413[^]*a\.jpg/);
});

test('an upload that stalls is dropped, and is no fault of the server', async () => {
  const impatient = await anotherServer();
  const { business } = await impatient.newOwner();
  expect(impatient.app.server.timeout).toBe(120_000);
  impatient.app.server.timeout = 300;
  const socket = await openConnection(impatient, ...uploadHead(business, 'Content-Length: 9000'));
  socket.write(`${PHOTO_PART}half a photo`);
  await closing(socket);
  await impatient.restart();
  expect(impatient.logLines.filter((line) => JSON.parse(line).level > 30)).toEqual([]);
});

test('past MAX_CONNECTIONS a connection is closed, and a freed place is used again', async () => {
  const small = await anotherServer({ MAX_CONNECTIONS: '2' });
  const held = [await openConnection(small), await openConnection(small)];
  await expect(small.public.get('/health')).rejects.toThrow();
  expect(small.logLines.at(-1)).toContain('MAX_CONNECTIONS');
  held[0].destroy();
  await expect.poll(async () => (await small.public.get('/health')).status).toBe(200);
});

test('the 1,201st request of a minute is refused, for that client alone', async () => {
  const headers = fromAnotherClient();
  for (let count = 0; count < 1200; count += 1)
    await server.app.inject({ url: '/region', headers });
  const refused = await server.public.get('/nowhere', undefined, headers);
  expect(refused).toMatchObject({ status: 429, body: { error: { code: 'too_often' } } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  ok(await server.public.get('/region'));
});

test.each([
  ['', true],
  ['none', false],
  ['192.0.2.1', false],
])('with TRUST_PROXY=%s, believing a local proxy is %s', async (TRUST_PROXY, isBelieved) => {
  const { url } = await anotherServer({ TRUST_PROXY });
  const remaining = async (forwarded) =>
    (await httpClient(url, { 'x-forwarded-for': forwarded }).get('/region')).headers.get(
      'x-ratelimit-remaining',
    );
  await remaining('198.51.100.1');
  // A client can put any address first; the proxy adds the true one last.
  expect(await remaining('198.51.100.9, 198.51.100.1')).toBe('1198');
  expect(await remaining('198.51.100.2')).toBe(isBelieved ? '1199' : '1197');
});

test('no token reaches the log, however a request goes wrong', async () => {
  const { trip, owner } = await startDrive(server);
  const link = `/t/${trip.token}`;
  await server.public.get(`${link}/nowhere`);
  await server.public.put(`${link}/reminder`, { minutes: 'x' });
  await sendRaw(server.url, { path: `${link}%zz` });
  await expect(openSocket(server.url, link)).rejects.toThrow('404');
  await text(
    await openConnection(server, `GET ${link} HTTP/1.1`, `Authorization Bearer ${owner.token}`),
  );
  const viewer = await openViewer(server, trip);
  viewer.socket.send('x'.repeat(3000));
  await viewer.closed;
  server.app.log.warn({ err: new Error(`Reply was already sent in "${link}/state"`) });

  const log = server.logLines.join('');
  expect(log).toContain('/t/:token/state');
  for (const token of [trip.token, owner.token]) expect(log).not.toContain(token);
});

test('shutdown finishes a request under way, and outlasts clients that never let go', async () => {
  const stopping = await anotherServer();
  const van = await startDrive(stopping);
  const phone = await openOwnerSocket(stopping, van.owner);
  const deaf = await openViewer(stopping, van.trip);
  onTestFinished(() => deaf.socket.terminate());
  deaf.socket.pause();
  await openConnection(stopping);
  const body = JSON.stringify({ email: 'late@example.com' });
  const arrived = once(stopping.app.server, 'request');
  const late = await openConnection(
    stopping,
    'POST /auth/request-code HTTP/1.1',
    'Host: localhost',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  );
  await arrived;

  const stopped = stopping.app.close();
  expect(await phone.closed).toBe(1012);
  late.write(body);
  expect(await text(late)).toMatch(/^HTTP\/1.1 200/);
  await stopped;
});
