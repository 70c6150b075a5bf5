import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { accessibilityFaults, launchBrowser } from '../test/browser.js';
import { ok } from '../test/client.js';
import { startTestServer } from '../test/server.js';
import { openTab, tap } from './support/owner-app.js';
import {
  MORNING,
  bookDay,
  doubleText,
  dragAbove,
  lift,
  namesShown,
  openToday,
  rowOf,
  tapInRow,
} from './support/today.js';

let browser;
let server;
let owner;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  server = await startTestServer({ env: { PUBLIC_URL: 'https://tracker.example' } });
});

beforeEach(async () => {
  server.clock.set(MORNING);
  owner = await server.newOwner();
});

afterEach(async () => {
  await page.context().close();
  expect(page.faults).toEqual([]);
});

afterAll(async () => {
  await browser.close();
  await server.close();
});

const onServer = async ({ id }) => ok(await owner.get(`/jobs/${id}`));
const dayOnServer = async () => ok(await owner.get('/today')).jobs;
const namesOnServer = async () =>
  (await dayOnServer()).map((job) => job.customer.name.split(' ')[0]);
const copied = () => page.evaluate(() => navigator.clipboard.readText());
const see = (text, within = page) =>
  within.getByText(text).filter({ visible: true }).first().waitFor();
const choose = (name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** The page itself still loads, as an installed app would. `signal.state` rules all other requests. */
async function controlSignal() {
  const signal = { state: 'good', keys: [] };
  await page.context().route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    async (route) => {
      const key = route.request().headers()['idempotency-key'];
      if (signal.state === 'silent') return;
      if (signal.state === 'none') return route.abort();
      if (key) signal.keys.push(key);
      if (!key || signal.state === 'good') return route.continue();
      signal.state = 'good';
      await route.fetch();
      return route.abort();
    },
  );
  return signal;
}

test('a whole day: a drag, a trip, a late message, and offline edits that each arrive once', async () => {
  const [dana, omar, priya] = await bookDay(owner, 6);
  page = await openToday(browser, server, {
    owner,
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: 51.47, longitude: -0.1 },
  });
  await see('0 of 6 done');
  await see(/\d+ min drive/, rowOf(page, 'Omar'));

  await dragAbove(page, 'Priya Nair', 'Omar');
  const dragged = ['Dana', 'Priya', 'Omar', 'Tom', 'Grace', 'Luis'];
  await expect.poll(namesOnServer).toEqual(dragged);
  await expect.poll(() => namesShown(page)).toEqual(dragged);

  await tapInRow(page, 'Dana', 'Start');
  await see('On the way', rowOf(page, 'Dana'));
  await see(/^\d+ min$/, rowOf(page, 'Dana'));
  expect(await copied()).toContain('https://tracker.example/t/');
  await tapInRow(page, 'Dana', 'Arrived');
  await tapInRow(page, 'Dana', 'Complete');
  await see('1 of 6 done');

  await tapInRow(page, 'Priya', 'Running late');
  await choose('+30 min');
  await see(/Hello Priya Nair.*about 30 min late/);
  await choose('Not now');
  await expect.poll(async () => (await onServer(dana)).status).toBe('completed');
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'detached' });

  const signal = await controlSignal();
  signal.state = 'none';
  await tapInRow(page, 'Grace', 'More');
  await choose('Move up');
  await see('Offline');
  await tapInRow(page, 'Priya', 'I’m already here');
  await choose('Arrived');
  await rowOf(page, 'Omar').getByText('Omar Haddad').click();
  await tap(page, 'Edit');
  await page.getByLabel('Access notes').fill('Key under the pot');
  await tap(page, 'Save');
  await see('Key under the pot');
  await page.getByRole('textbox', { name: 'Access notes' }).waitFor({ state: 'detached' });

  await page.goto(`${server.url}/app/today`);
  await see('Changes waiting to be sent: 3');
  await see('Offline');
  const reordered = ['Dana', 'Priya', 'Omar', 'Grace', 'Tom', 'Luis'];
  await expect.poll(() => namesShown(page)).toEqual(reordered);
  await see('Complete', rowOf(page, 'Priya'));
  expect(await namesOnServer()).toEqual(dragged);
  await owner.patch(`/jobs/${omar.id}`, { request: 'Changed on the tablet' });

  signal.state = 'losesOneAnswer';
  await page.getByText('Changes waiting').waitFor({ state: 'detached', timeout: 60_000 });
  await expect
    .poll(() => onServer(omar))
    .toMatchObject({ accessNotes: 'Key under the pot', request: 'Changed on the tablet' });
  expect(await namesOnServer()).toEqual(reordered);
  expect((await onServer(priya)).history.map(({ status }) => status)).toEqual([
    'scheduled',
    'arrived',
  ]);
  const [first, repeat, ...others] = signal.keys;
  expect(repeat).toBe(first);
  expect(new Set([first, ...others]).size).toBe(3);
  const applied = await server.db
    .selectFrom('appliedWrites')
    .select('id')
    .where('id', 'in', signal.keys)
    .execute();
  expect(applied).toHaveLength(3);
});

test('a row held at the edge scrolls a long day, and lands where it is dropped', async () => {
  const jobs = await bookDay(owner, 14, 30);
  page = await openToday(browser, server, { owner });
  await rowOf(page, 'Omar Haddad 14').waitFor();
  const finger = await lift(page, 'Dana Whitlock');
  const { y: bottom } = await page.getByRole('tablist').boundingBox();
  await finger.moveTo(bottom - 5);
  const last = rowOf(page, 'Omar Haddad 14');
  await expect
    .poll(async () => (await last.boundingBox()).y, { timeout: 20_000 })
    .toBeLessThan(400);
  await finger.release();

  const ids = jobs.map(({ id }) => id);
  await expect
    .poll(async () => (await dayOnServer()).map(({ id }) => id))
    .toEqual([...ids.slice(1), ids[0]]);
  await page.getByTestId('lifted-row').waitFor({ state: 'detached' });
  expect(page.url()).not.toContain('/jobs/');
});

test('Today opens on the job under way, which can share again once sharing has stopped', async () => {
  const { id: jobId } = (await bookDay(owner, 9, 30))[5];
  const trip = `/trips/${crypto.randomUUID()}`;
  ok(await owner.put(trip, { jobId }));
  ok(await owner.post(`${trip}/end`, { reason: 'stopped' }));
  page = await openToday(browser, server, {
    owner,
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: 51.47, longitude: -0.1 },
  });
  await expect.poll(async () => (await rowOf(page, 'Luis').boundingBox()).y).toBeLessThan(400);
  await tapInRow(page, 'Luis', 'Share my position again');
  await see(/^\d+ min$/, rowOf(page, 'Luis'));
});

test('a server that never answers leaves stored jobs on screen, through midnight too', async () => {
  await bookDay(owner, 1);
  await owner.addJob({
    customer: { name: 'Omar Haddad', phone: '+12025550101' },
    scheduledDate: '2027-03-10',
  });
  // The phone is hours away from the business, whose midnight is the one that counts.
  page = await openToday(browser, server, { owner, timezoneId: 'America/Los_Angeles' });
  await expect.poll(() => namesShown(page)).toEqual(['Dana']);
  await expect.poll(() => page.evaluate(() => localStorage['server-data'])).toContain('Marlow');
  (await controlSignal()).state = 'silent';
  await page.reload();
  await expect.poll(() => namesShown(page)).toEqual(['Dana']);
  await see('Offline');

  await page.evaluate(() => {
    window.clockOffset += 15.5 * 3600_000;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await see('Wednesday 10 March');
  await expect.poll(() => namesShown(page)).toEqual(['Omar']);
  await see('Dana Whitlock', page.getByTestId('unfinished-row'));
  await openTab(page, 'Calendar');
  await see('Omar Haddad');
});

test('after the server restarts, Today catches up and follows other devices again', async () => {
  const [dana, omar] = await bookDay(owner, 2);
  page = await openToday(browser, server, { owner });
  await expect.poll(() => namesShown(page)).toEqual(['Dana', 'Omar']);
  await server.restart();
  await owner.delete(`/jobs/${dana.id}`);
  await expect.poll(() => namesShown(page)).toEqual(['Omar']);
  await owner.patch(`/jobs/${omar.id}`, { unit: 'Flat 9' });
  await see('Flat 9', rowOf(page, 'Omar'));
});

test('at 320 points with doubled text and a long name, nothing leaves the screen', async () => {
  const [first] = await bookDay(owner, 3, 0);
  const customer = { name: `Dana ${'Featherstonehaugh'.repeat(4)}`, phone: '+12025550143' };
  await owner.patch(`/jobs/${first.id}`, { customer, unit: 'Flat 3', accessNotes: 'Ring twice' });
  await owner.addJob({ scheduledDate: '2027-03-08' });
  page = await openToday(browser, server, { owner, viewport: { width: 320, height: 568 } });
  await see('Unfinished');
  const start = await rowOf(page, 'Dana').getByRole('button', { name: 'Start' }).boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  expect(start.height).toBeGreaterThanOrEqual(56);
  expect(start.y + start.height).toBeLessThanOrEqual(tabs.y);
  expect(await accessibilityFaults(page)).toEqual([]);

  await doubleText(page);
  const outside = await page
    .locator('[data-testid=day] *')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
        .map((element) => element.textContent),
    );
  expect(outside).toEqual([]);
});
