import { expect, onTestFinished, test } from 'vitest';
import { SECOND } from '#core/calendar-days.js';
import { ok } from '../test/client.js';
import { startTrip } from '../test/drive.js';
import { startTestServer } from '../test/server.js';
import { openDemoBusiness } from './demo-business.js';
import { createDemoVan, PING_SECONDS } from './demo-van.js';

test('the demo, even late at night, has a day of jobs, two requests and a van that arrives', async () => {
  const server = await startTestServer({ now: new Date('2027-03-10T23:10').toISOString() });
  onTestFinished(() => server.close());
  const { geo } = server.adapters;
  const { owner, trip, depot } = await openDemoBusiness(server, geo, server.clock.now());
  const van = createDemoVan(owner, geo.router, depot);

  async function driveToTheEnd({ token }) {
    for (let count = 0; count < 400 && ok(await owner.get('/trips/active')).trip; count += 1) {
      server.clock.advance(PING_SECONDS * SECOND);
      await van.ping(server.clock.now());
    }
    return ok(await server.public.get(`/t/${token}/state`)).status;
  }

  const { jobs } = ok(await owner.get('/today'));
  expect(jobs.map(({ status }) => status)).toEqual([
    'completed',
    'en_route',
    'scheduled',
    'scheduled',
  ]);
  expect(ok(await owner.get('/jobs?status=new')).jobs).toHaveLength(2);
  expect(await driveToTheEnd(trip)).toBe('arrived');
  expect(await driveToTheEnd(await startTrip(owner, jobs[2]))).toBe('arrived');
});
