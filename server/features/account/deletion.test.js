import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { book, makePhoto } from '../../../test/booking.js';
import { fromAnotherClient, ok } from '../../../test/client.js';
import { startDrive } from '../../../test/drive.js';
import { startGraphApi } from '../../../test/graph-api.js';
import { signInCodeFor } from '../../../test/outbox.js';
import { useServer } from '../../../test/use-server.js';
import { connectWhatsApp } from '../../../test/whatsapp.js';

const graph = await startGraphApi();
afterAll(() => graph.close());
const server = useServer({ onDisk: true, env: { WHATSAPP_API_URL: graph.url } });

/** Which of the traces are still in any table, or in any name or file under DATA_DIR. */
async function remaining(traces) {
  const tables = await server.db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute()),
  );
  const entries = await readdir(server.dataDir, { recursive: true, withFileTypes: true });
  const paths = entries.map((entry) => join(entry.parentPath, entry.name));
  const contents = await Promise.all(
    paths.filter((path, index) => entries[index].isFile()).map((path) => readFile(path, 'latin1')),
  );
  const everything = [JSON.stringify(rows), ...paths, ...contents].join();
  return traces.filter((trace) => everything.includes(trace));
}

async function busyBusiness(name, customer) {
  const owner = await server.newOwner({ name });
  const meta = await connectWhatsApp(server, graph, owner);
  await meta.write({ from: customer.phone.slice(1) });
  const booking = ok(
    await book(server, owner.business, { ...customer, photos: [await makePhoto('leak.jpg')] }),
  );
  await expect.poll(() => server.emailsTo(owner.email)).toHaveLength(2);
  const van = await startDrive(server, { owner, job: await owner.addJob({ customer }) });
  await van.step(2);
  return {
    owner,
    van,
    customerTraces: [
      customer.name,
      customer.phone.slice(1),
      booking.id,
      van.trip.id,
      van.trip.token,
    ],
  };
}

const postForm = (path, fields) =>
  fetch(server.url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    headers: fromAnotherClient(),
  });

test('deleting an account ends its links at once and leaves no trace, of that business alone', async () => {
  const neighbour = await busyBusiness('Neighbour Gardens', {
    name: 'Kept Customer',
    phone: '+442079460001',
  });
  const { owner, van, customerTraces } = await busyBusiness('Vanishing Plumbing', {
    name: 'Gone Customer',
    phone: '+442079460002',
  });
  const traces = [...customerTraces, 'Vanishing', owner.email, owner.userId];
  expect(await remaining(traces)).toEqual(traces);

  expect((await owner.delete('/account', { confirm: 'yes' })).status).toBe(422);
  expect((await owner.delete('/account', { confirm: 'DELETE' })).status).toBe(204);

  const answers = await Promise.all([
    owner.get('/me'),
    server.public.get(van.trip.url),
    server.public.get(owner.business.formUrl),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([401, 404, 404]);
  expect(await remaining([...traces, owner.business.id])).toEqual([]);
  expect(await remaining(neighbour.customerTraces)).toEqual(neighbour.customerTraces);
});

test('a customer asks to be erased, and the owner erases them', async () => {
  const { owner, van, customerTraces } = await busyBusiness('Staying Plumbing', {
    name: 'Private Person',
    phone: '+442079460003',
  });
  const kept = await owner.addJob();
  const ask = async (phone) =>
    (
      await (await postForm(`/privacy/erase?form=${owner.business.formSlug}`, { phone })).text()
    ).match(/class="done".*/)[0];
  expect(await ask('020 7946 0003')).toBe(await ask('020 7946 0999'));
  await expect.poll(() => server.emailsTo(owner.email)).toHaveLength(3);

  const { customers } = ok(await owner.get('/erasure-requests'));
  expect(customers).toMatchObject([{ name: 'Private Person' }]);
  expect((await owner.delete(`/customers/${customers[0].id}`)).status).toBe(204);
  expect((await server.public.get(van.trip.url)).status).toBe(404);
  expect(
    await remaining([...customerTraces.filter((trace) => trace.length !== 36), kept.id]),
  ).toEqual([kept.id]);
});

test('an owner deletes their account on the public page, with a code', async () => {
  const owner = await server.newOwner();
  const { email } = owner;
  await postForm('/privacy/code', { email });
  const code = await signInCodeFor(server.dataDir, email);
  expect((await postForm('/privacy/delete', { email, code, confirm: 'no' })).status).toBe(422);
  expect(
    await (await postForm('/privacy/delete', { email, code, confirm: 'DELETE' })).text(),
  ).toContain('are deleted');
  expect((await owner.get('/me')).status).toBe(401);
});

test('someone who wrote by WhatsApp and never booked is forgotten on asking', async () => {
  const owner = await server.newOwner();
  await (await connectWhatsApp(server, graph, owner)).write({ from: '442079460077' });
  const contacts = () =>
    server.db
      .selectFrom('whatsappContacts')
      .select('id')
      .where('waId', '=', '442079460077')
      .execute();
  expect(await contacts()).toHaveLength(1);
  await postForm(`/privacy/erase?form=${owner.business.formSlug}`, { phone: '020 7946 0077' });
  expect(await contacts()).toEqual([]);
});
