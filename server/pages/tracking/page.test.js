import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../../../test/client.js';
import { startDrive } from '../../../test/drive.js';
import { startTestServer } from '../../../test/server.js';

let server;
beforeAll(async () => (server = await startTestServer({ now: '2027-03-10T09:00:00Z' })));
afterAll(() => server.close());

const pageOf = ({ trip }, headers) => server.public.get(`/t/${trip.token}`, undefined, headers);
const bodyOf = (html) => html.slice(html.indexOf('<body>')).replace(/<script.*<\/script>/s, '');

test('the first HTML has the name, the status and the minutes', async () => {
  const drive = await startDrive(server);
  const { etaSeconds } = await drive.step();
  const body = bodyOf((await pageOf(drive)).body);
  expect(body).toContain('Marlow Plumbing');
  expect(body).toContain('On the way');
  expect(body).toContain(`>${Math.ceil(etaSeconds / 60)} min</h2>`);
  expect(body).toContain(`href="/privacy?form=${drive.owner.business.formSlug}"`);
});

test('it shows nothing of the customer, is neither cached nor indexed, and previews the brand alone', async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob({ accessNotes: 'Key under the mat', unit: 'Flat 9Z' });
  const drive = await startDrive(server, { owner, job });
  await drive.step();
  const { body, headers } = await pageOf(drive);

  for (const secret of [
    'Dana',
    '2025550143',
    'tap drips',
    'under the mat',
    'Flat 9Z',
    job.addressText,
    job.id,
  ]) {
    expect(body).not.toContain(secret);
  }
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-robots-tag')).toContain('noindex');
  const preview = [...body.matchAll(/property="og:\w+" content="(.*?)"/g)].map(([, text]) => text);
  expect(preview.sort()).toEqual(['Follow our arrival live.', 'Marlow Plumbing', drive.trip.url]);
  expect(ok(await owner.get('/trips/active')).trip.openedAt).toBeNull();
});

test('only the free plan has the footer, and only a business with a phone has Call', async () => {
  const free = await startDrive(server);
  const freePage = bodyOf((await pageOf(free)).body);
  expect(freePage).toContain('Sent with Service Technician Tracker');
  expect(freePage).not.toContain('tel:');

  const owner = await server.newOwner({ phone: '+442079460123' });
  await server.db
    .updateTable('businesses')
    .set({ plan: 'pro' })
    .where('id', '=', owner.business.id)
    .execute();
  const proPage = bodyOf((await pageOf(await startDrive(server, { owner }))).body);
  expect(proPage).not.toContain('Sent with');
  expect(proPage).toContain('href="tel:+442079460123"');
});

test('an ended trip has no coordinate, and after 12 hours the link is as dead as an unknown one', async () => {
  const drive = await startDrive(server);
  await drive.step();
  ok(await drive.owner.post(`/trips/${drive.trip.id}/end`, { reason: 'stopped' }));
  const { body } = await pageOf(drive);
  expect(body).toContain('Trip ended');
  expect(body).not.toMatch(/"lat|;lat|class="map/);

  server.clock.advance(12 * 3600_000);
  for (const token of [drive.trip.token, 'unknown', '%00', 'x'.repeat(99)]) {
    const dead = await pageOf({ trip: { token } });
    expect(dead.status).toBe(404);
    expect(dead.body).toContain('This link is no longer active');
    expect(dead.body).not.toContain('Marlow');
  }
});
