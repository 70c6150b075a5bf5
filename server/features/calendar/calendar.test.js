import { expect, test } from 'vitest';
import { ok } from '../../../test/client.js';
import { useServer } from '../../../test/use-server.js';

const server = useServer({ now: '2027-03-26T12:00:00Z' });

const feedLines = async (url) =>
  ok(await server.public.get(url))
    .replaceAll('\r\n ', '')
    .split('\r\n');

test('field case 10: a booking across a clock change keeps its wall-clock time', async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob({ scheduledDate: '2027-03-29' });
  const { url } = ok(await owner.post('/calendar-feed'));
  expect(await feedLines(url)).toEqual(
    expect.arrayContaining(['DTSTART:20270329T080000Z', 'DTEND:20270329T100000Z']),
  );

  server.clock.advance(1);
  ok(await owner.patch(`/jobs/${job.id}`, { request: 'Changed' }));
  expect(await feedLines(url)).toContainEqual(expect.stringMatching(/^DESCRIPTION:.*Changed$/));

  server.clock.set('2027-03-28T23:30:00Z');
  expect(ok(await owner.get('/today')).jobs).toMatchObject([
    { id: job.id, windowStart: '09:00', windowEnd: '11:00' },
  ]);
});

test("users' text stays text in the feed, and door codes stay out", async () => {
  const owner = await server.newOwner({ name: 'A; B, C\\' });
  await owner.addJob({
    request: 'Leak\r\nEND:VEVENT\r\nBEGIN:VEVENT; a,b',
    accessNotes: 'Gate 4417',
  });
  const lines = await feedLines(ok(await owner.post('/calendar-feed')).url);
  expect(lines.filter((line) => line === 'BEGIN:VEVENT')).toHaveLength(1);
  expect(lines).toContain(
    'DESCRIPTION:+1 202 555 0143\\nLeak\\nEND:VEVENT\\nBEGIN:VEVENT\\; a\\,b',
  );
  expect(lines.join()).not.toContain('Gate');
});

test('a new link revokes the old, and so does turning it off', async () => {
  const owner = await server.newOwner();
  expect(ok(await owner.get('/calendar-feed')).url).toBeNull();
  const old = ok(await owner.post('/calendar-feed')).url;
  const fresh = ok(await owner.post('/calendar-feed')).url;
  expect([(await server.public.get(old)).status, (await server.public.get(fresh)).status]).toEqual([
    404, 200,
  ]);
  ok(await owner.delete('/calendar-feed'));
  expect((await server.public.get(fresh)).status).toBe(404);
});
