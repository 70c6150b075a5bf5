import { expect, test, vi } from 'vitest';
import { DAY } from '#core/calendar-days.js';
import { ok } from '../../../test/client.js';
import { useServer } from '../../../test/use-server.js';
import { run as setPlan } from '../../commands/plan.js';

const server = useServer({ now: '2027-03-10T09:00:00Z', onDisk: true });
const localBilling = useServer({ env: { BILLING: 'local' } });

test('by default no request grants Pro', async () => {
  const owner = await server.newOwner();
  for (const path of ['/plan/purchase', '/plan/restore'])
    expect((await owner.post(path, { plan: 'pro' })).status).toBe(403);
  expect(ok(await owner.get('/plan'))).toEqual({
    plan: 'free',
    expiresAt: null,
    tripsStarted: 0,
    limit: 20,
    canPurchase: false,
  });
});

test("the operator's command grants Pro, which lapses after its last day", async () => {
  const owner = await server.newOwner();
  vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  await setPlan({
    args: [` ${owner.email.toUpperCase()}`, 'pro', '2027-03-10'],
    config: server.config,
  });
  expect(ok(await owner.get('/plan'))).toMatchObject({ plan: 'pro', limit: null });
  server.clock.advance(DAY);
  expect(ok(await owner.get('/business')).plan).toBe('free');
  await expect(
    setPlan({ args: ['nobody@example.com', 'pro'], config: server.config }),
  ).rejects.toThrow('No business here');
});

test('local billing sells and restores Pro', async () => {
  const owner = await localBilling.newOwner();
  expect(ok(await owner.post('/plan/restore')).plan).toBe('free');
  const bought = ok(await owner.post('/plan/purchase', { plan: 'pro' }));
  expect(bought).toMatchObject({ plan: 'pro', expiresAt: expect.any(String) });
  expect(ok(await owner.post('/plan/restore'))).toEqual(bought);
});
