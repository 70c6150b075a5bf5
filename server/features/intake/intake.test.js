import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '#core/calendar-days.js';
import { book, makePhoto } from '../../../test/booking.js';
import { fromAnotherClient, ok } from '../../../test/client.js';
import { useServer } from '../../../test/use-server.js';

const server = useServer({ now: '2027-03-10T03:30:00Z' });

const inbox = async (owner) => ok(await owner.get('/jobs?status=new')).jobs;
const requestEmails = async (owner) =>
  (await server.emailsTo(owner.email)).filter(({ subject }) => subject.startsWith('New request'));

test("field case 9: the days count from the business's today, and stay as picked", async () => {
  const owner = await server.newOwner({ timeZone: 'America/Chicago', formDaysAhead: 7 });
  const page = ok(await server.public.get(owner.business.formUrl));
  const days = [...page.matchAll(/name="preferredDays" value="(.+?)"/g)].map(([, day]) => day);
  expect([days[0], days.length]).toEqual(['2027-03-09', 7]);

  ok(await book(server, owner.business, { preferredDays: ['2027-03-10', '2027-03-10'] }));
  expect(await inbox(owner)).toMatchObject([
    { status: 'new', source: 'form', preferredDays: ['2027-03-10'] },
  ]);
});

test('the server resolves the address itself', async () => {
  const owner = await server.newOwner();
  const [place] = ok(await server.public.get('/places/suggest?q=12a tansy'));
  ok(
    await book(server, owner.business, {
      placeId: place.placeId,
      lat: '1',
      lng: '1',
      addressText: 'Elsewhere',
    }),
  );
  expect(await inbox(owner)).toMatchObject([
    { addressText: place.text, lat: place.lat, lng: place.lng, approximate: false },
  ]);
});

test('field case 15: a number that the map lacks keeps its text, and is marked approximate', async () => {
  const owner = await server.newOwner();
  const [place] = ok(await server.public.get('/places/suggest?q=Flat 3, 941 Tansy Row'));
  ok(await book(server, owner.business, { placeId: place.placeId }));
  expect(await inbox(owner)).toMatchObject([
    { addressText: expect.stringContaining('Flat 3, 941 Tansy Row'), approximate: true },
  ]);
});

test('every wrong answer is named at once', async () => {
  const owner = await server.newOwner();
  const { status, body } = await book(server, owner.business, {
    name: '',
    phone: '07700 9',
    placeId: 'made-up',
    request: 'x'.repeat(1001),
    preferredDays: ['2027-03-01'],
  });
  expect([status, Object.keys(body.error.fields).sort()]).toEqual([
    422,
    ['name', 'phone', 'placeId', 'preferredDays', 'request'],
  ]);
  expect(await inbox(owner)).toEqual([]);
});

test('line breaks and emoji count as one character each', async () => {
  const owner = await server.newOwner();
  expect(
    (await book(server, owner.business, { request: `${'🚿\r\n'.repeat(499)}ok` })).status,
  ).toBe(201);
});

test('a double tap and a retry make one job and one email', async () => {
  const owner = await server.newOwner();
  const answers = { id: randomUUID(), photos: [await makePhoto('tap.jpg')] };
  const send = () => book(server, owner.business, answers);
  const statuses = [...(await Promise.all([send(), send()])), await send()].map(
    ({ status }) => status,
  );
  expect(statuses).toEqual([201, 201, 201]);
  expect((await inbox(owner)).map(({ photos }) => photos.length)).toEqual([1]);
  await expect
    .poll(async () => (await requestEmails(owner)).map(({ subject }) => subject))
    .toEqual(['New request from Teo Brandt']);
});

test("a request cannot take over another business's job", async () => {
  const job = await (await server.newOwner()).addJob();
  expect((await book(server, (await server.newOwner()).business, { id: job.id })).status).toBe(409);
});

test('five accepted requests an hour; refused ones use none', async () => {
  const { business } = await server.newOwner();
  const client = fromAnotherClient();
  for (let typo = 0; typo < 6; typo += 1)
    expect((await book(server, business, { phone: 'none' }, client)).status).toBe(422);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => book(server, business, {}, client)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    201, 201, 201, 201, 201, 429, 429, 429,
  ]);

  const accepted = answers.find(({ status }) => status === 201);
  expect((await book(server, business, { id: accepted.id }, client)).status).toBe(201);
  server.clock.advance(HOUR);
  expect((await book(server, business, {}, client)).status).toBe(201);
});

test('a request never changes a stored customer, even once it is scheduled', async () => {
  const owner = await server.newOwner();
  const { customerId } = await owner.addJob();
  const { id, body } = await book(server, owner.business, {
    name: 'Someone Else',
    whatsappOptIn: 'on',
  });
  expect(body).toEqual({ id });

  const [job] = await inbox(owner);
  expect(job).toMatchObject({
    customerId,
    customer: { name: 'Someone Else' },
    whatsappOptIn: true,
  });
  const scheduled = ok(
    await owner.put(`/jobs/${id}`, {
      ...job,
      scheduledDate: '2027-03-11',
      windowStart: '09:00',
      windowEnd: '11:00',
    }),
  );
  expect(scheduled.status).toBe('scheduled');
  expect(
    await server.db.selectFrom('customers').selectAll().where('id', '=', customerId).execute(),
  ).toMatchObject([{ name: 'Dana Whitlock', whatsappOptIn: 0 }]);
});

test("a name cannot add a header to the owner's email", async () => {
  const owner = await server.newOwner();
  ok(await book(server, owner.business, { name: 'Teo\r\nBcc: x@example.com' }));
  await expect.poll(() => requestEmails(owner)).toHaveLength(1);
  const [email] = await requestEmails(owner);
  expect([email.subject, email.bcc]).toEqual([
    'New request from Teo Bcc: x@example.com',
    undefined,
  ]);
});

test('the request is kept through a mail outage, and the email follows', async () => {
  const owner = await server.newOwner();
  const send = vi.spyOn(server.adapters.mail, 'send').mockRejectedValueOnce(new Error('Down'));
  ok(await book(server, owner.business));
  await expect.poll(() => send.mock.calls).toHaveLength(1);
  server.clock.advance(10 * MINUTE);
  await server.sweep();
  await expect.poll(() => requestEmails(owner)).toHaveLength(1);
  send.mockRestore();
});

test("a request under a customer's number does not change the address offered for them", async () => {
  const owner = await server.newOwner();
  const { customer, addressText } = await owner.addJob();
  for (const name of ['Someone Else', customer.name])
    ok(await book(server, owner.business, { name, phone: customer.phone }));
  const [found] = ok(await owner.get(`/customers?q=${customer.name}`)).customers;
  expect(found.lastJob.addressText).toBe(addressText);
});
