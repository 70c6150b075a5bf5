import { randomUUID } from 'node:crypto';
import { book, makePhoto } from './booking.js';
import { ok } from './client.js';
import { startDrive } from './drive.js';
import { connectWhatsApp } from './whatsapp.js';

/** A browser's subscription in shape only. It is stored, and a test that would push to it needs a stand-in. */
export const SUBSCRIPTION = {
  endpoint: 'https://fcm.googleapis.com/fcm/send/made-up',
  keys: { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) },
};

export const NO_PUSH = { send: async () => {} };

export async function logoForm() {
  const form = new FormData();
  form.append('logo', new Blob([(await makePhoto('logo', { width: 40, height: 40 })).buffer]), 'a');
  return form;
}

/** A business that has used every feature, with a van under way. `graph` is the server's Graph stand-in. */
export async function addFullBusiness(server, graph, details) {
  const owner = await server.newOwner(details);
  const business = ok(await owner.put('/business/logo', await logoForm()));
  const feed = ok(await owner.post('/calendar-feed'));
  const meta = await connectWhatsApp(server, graph, owner);
  await meta.write({ from: '12025550188' });

  const photos = [await makePhoto('leak.jpg', { width: 64, height: 48 })];
  const { id } = ok(await book(server, business, { name: 'Zoë Ñandú 水', photos }));
  const key = { 'idempotency-key': randomUUID() };
  const request = ok(await owner.patch(`/jobs/${id}`, { notes: 'Say "hi"\n🔧' }, key));

  const van = await startDrive(server, { owner });
  ok(await server.public.post(`/t/${van.trip.token}/subscriptions`, SUBSCRIPTION));
  await van.step(2);
  return { owner, business, request, van, meta, feedToken: feed.url.split('/').at(-2) };
}

/** Every row of every table, in an order that does not depend on the database. */
export async function allRows(db) {
  const tables = await db.introspection.getTables();
  const sorted = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  const entries = tables.map(async ({ name }) => [
    name,
    sorted(await db.selectFrom(name).selectAll().execute()),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
