import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { incomingMessage, postWebhook } from '../scripts/whatsapp-webhook.js';
import { book, makePhoto } from './booking.js';
import { fromAnotherClient, httpClient, ok } from './client.js';
import { pingAt, startDrive } from './drive.js';
import { startGraphApi } from './graph-api.js';
import { createInstallation } from './installation.js';
import { openOwnerSocket, openViewer } from './sockets.js';
import { startProxy } from './tcp-proxy.js';
import { connectWhatsApp } from './whatsapp.js';

const via = (server, { token }) => httpClient(server.url, { authorization: `Bearer ${token}` });
const statusesOf = async (answers) => (await Promise.all(answers)).map(({ status }) => status);

/** Reports the route's point `index` through a server. */
const pingVia = (server, { owner, trip, points }, index) =>
  via(server, owner).post(`/trips/${trip.id}/pings`, pingAt(points[index], Date.now()));

const shownTo = (viewer) => () => viewer.all('position').at(-1)?.lat;

describe.runIf(process.env.TEST_DATABASE_URL)('two server processes on PostgreSQL', () => {
  let installation, graph, proxy, first, second;

  beforeAll(async () => {
    installation = await createInstallation();
    graph = await startGraphApi();
    proxy = await startProxy(installation.config.databaseUrl);
    // Together, so that they race to make the keys and to migrate.
    [first, second] = await Promise.all([
      installation.serve({ WHATSAPP_API_URL: graph.url, DATABASE_URL: proxy.url }),
      installation.serve({ WHATSAPP_API_URL: graph.url }),
    ]);
  });

  afterAll(async () => {
    proxy.close();
    await Promise.all([installation.remove(), graph.close()]);
  });

  test('a request sent to both makes one job, whose photo and news reach either', async () => {
    const owner = await first.newOwner();
    const phone = await openOwnerSocket(first, owner);
    const answers = { id: randomUUID(), photos: [await makePhoto('leak.jpg')] };
    const both = [first, second].map((server) => book(server, owner.business, answers));
    expect(await statusesOf(both)).toEqual([201, 201]);
    ok(await book(second, owner.business, { name: 'Last' }));

    await expect
      .poll(() =>
        phone
          .all('request')
          .map(({ name }) => name)
          .sort(),
      )
      .toEqual(['Last', 'Teo Brandt']);
    const { photos } = ok(await owner.get(`/jobs/${answers.id}`));
    expect(
      await statusesOf([first, second].map((server) => via(server, owner).get(photos[0].url))),
    ).toEqual([200, 200]);

    ok(await via(second, owner).post('/auth/sign-out'));
    expect(await phone.closed).toBe(4401);
  });

  test("the form's five requests an hour are five in all", async () => {
    const { business } = await first.newOwner();
    const client = fromAnotherClient();
    const tries = Array.from({ length: 8 }, (_, n) =>
      book(n % 2 ? first : second, business, {}, client),
    );
    expect((await statusesOf(tries)).sort()).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
  });

  test('a WhatsApp message delivered to both gets one reply', async () => {
    const { account, webhook } = await connectWhatsApp(first, graph, await first.newOwner());
    const deliver = (server, from) =>
      postWebhook(
        { ...webhook, webhookUrl: server.url + new URL(webhook.webhookUrl).pathname },
        { messages: [incomingMessage({ from }, Date.now())] },
      );
    await Promise.all(
      [first, second, first, second].map((server) => deliver(server, '12025550111')),
    );
    await deliver(second, '12025550122');
    await expect
      .poll(() => account.sent.map(({ to }) => to).sort())
      .toEqual(['+12025550111', '+12025550122']);
  });

  test('a database outage is refused, not acknowledged, and viewers catch up after it', async () => {
    const van = await startDrive(first);
    ok(await pingVia(first, van, 0));
    const viewer = await openViewer(first, van.trip);
    await viewer.next('position');
    proxy.cut();
    const refused = await van.owner.patch(`/jobs/${van.job.id}`, { notes: 'Lost' });
    expect(refused).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    expect(await statusesOf([first.public.get('/health'), pingVia(first, van, 2)])).toEqual([
      503, 503,
    ]);
    ok(await pingVia(second, van, 1));

    proxy.mend();
    await expect.poll(shownTo(viewer)).toBe(van.points[1].lat);
    expect(ok(await van.owner.get(`/jobs/${van.job.id}`)).notes).toBeNull();
  });

  test('a database that goes silent is given up on, and new connections take over', async () => {
    ok(await first.public.get('/health'));
    proxy.freeze();
    expect((await first.public.get('/health')).status).toBe(503);
    await expect
      .poll(async () => (await first.public.get('/health')).status, { timeout: 40_000 })
      .toBe(200);
    proxy.cut();
    proxy.mend();
    await expect.poll(() => first.output().match(/connected again/g).length).toBeGreaterThan(1);
  });

  test('the viewer follows an owner on the other process, and keeps the trip when that one is killed', async () => {
    const van = await startDrive(first, { minutes: 2 });
    const viewer = await openViewer(second, van.trip);
    const phone = await openOwnerSocket(first, van.owner);
    phone.send({ type: 'ping', tripId: van.trip.id, ack: 1, ...pingAt(van.points[0], Date.now()) });
    await phone.next('ack');
    await expect.poll(shownTo(viewer)).toBe(van.points[0].lat);
    ok(await pingVia(first, van, 1));
    await expect.poll(() => viewer.all('reminder')).toHaveLength(1);

    await first.stop('SIGKILL');
    ok(await pingVia(second, van, 2));
    await expect.poll(shownTo(viewer)).toBe(van.points[2].lat);
    ok(await via(second, van.owner).post(`/trips/${van.trip.id}/end`, { reason: 'arrived' }));
    expect(await viewer.next('end')).toMatchObject({ reason: 'arrived' });
    expect(viewer.all('reminder')).toHaveLength(1);
  });
});
