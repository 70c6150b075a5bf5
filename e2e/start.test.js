import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { FREE_TRIPS_A_MONTH } from '#core/plans.js';
import { accessibilityFaults, launchBrowser } from '../test/browser.js';
import { ok } from '../test/client.js';
import { startTrip } from '../test/drive.js';
import { findRoute, pointsAlong } from '../test/route-points.js';
import { startTestServer } from '../test/server.js';
import { openOwnerApp, tap } from './support/owner-app.js';
import {
  LOCATION_ALLOWED,
  catchHandovers,
  clipboardOf,
  geolocationOf,
  moveVan,
  openAsCustomer,
  tripBar,
} from './support/trip.js';

let server, browser, owner, job, points, page;

const activeTrip = async () => ok(await owner.get('/trips/active')).trip;
const statusOfJob = async () => ok(await owner.get(`/jobs/${job.id}`)).status;

async function openToday(options = { permissions: LOCATION_ALLOWED }) {
  const geolocation = geolocationOf(points[0]);
  page = await openOwnerApp(browser, server, { owner, geolocation, ...options });
  return catchHandovers(page);
}

async function setOff() {
  await tap(page, 'Start');
  await expect.poll(async () => (await activeTrip())?.position).toBeTruthy();
  return activeTrip();
}

async function uploadLogo() {
  const create = { width: 64, height: 64, channels: 3, background: '#0F4C81' };
  const form = new FormData();
  form.set('logo', new Blob([await sharp({ create }).png().toBuffer()]), 'logo.png');
  ok(await owner.put('/business/logo', form));
}

beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
});

beforeEach(async () => {
  owner = await server.newOwner();
  job = await owner.addJob();
  points = pointsAlong(await findRoute(server.adapters.geo, job, 6 * 60, 5), 200);
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(page.faults).toEqual([]);
});

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

test('acceptance check 5: with location denied, Start is blocked and links to Settings', async () => {
  // Chromium denies whatever is not on this list.
  await openToday({ permissions: ['clipboard-write'] });
  await tap(page, 'Start');

  await page.getByText('Start needs your location').waitFor();
  await tap(page, 'Open Settings');
  await page.getByText(/allow Location, then reload/).waitFor();
  expect(await activeTrip()).toBeNull();
  expect(await statusOfJob()).toBe('scheduled');
});

test('acceptance check 6: Start copies a link that shows the name, the logo and a moving marker', async () => {
  await uploadLogo();
  const handovers = await openToday();
  const trip = await setOff();

  expect(await statusOfJob()).toBe('en_route');
  await expect.poll(() => clipboardOf(page)).toBe(trip.url);
  // This server's links are loopback ones.
  await page.getByText(/only opens on the server’s own computer/).waitFor();
  expect(await handovers()).toEqual([]);

  const customer = await openAsCustomer(browser, trip.url);
  expect(await customer.page.locator('h1').textContent()).toContain('Marlow Plumbing');
  const logo = customer.page.locator('img[src*="logo"]');
  await expect.poll(() => logo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await customer.van.waitFor();
  const before = await customer.vanOffset();
  for (const point of points.slice(1, 3)) await moveVan(page, server, trip.token, point);
  await expect.poll(customer.vanOffset).not.toEqual(before);
  await page.getByText('Link opened').waitFor();
});

test('acceptance check 10: at the free limit, Start offers the upgrade and creates nothing', async () => {
  for (let count = 0; count < FREE_TRIPS_A_MONTH; count += 1) {
    const { id } = await startTrip(owner, job);
    ok(await owner.post(`/trips/${id}/end`, { reason: 'cancelled' }));
  }
  await openToday();
  await tap(page, 'Start');

  await page.getByText("You have used all of this month's free trips.").waitFor();
  await tap(page, 'Upgrade');
  await page.waitForURL('**/plan');
  expect(await activeTrip()).toBeNull();
  expect(ok(await owner.get('/plan')).tripsStarted).toBe(FREE_TRIPS_A_MONTH);
});

test('acceptance check 12: Route opens driving directions to the coordinates', async () => {
  const handovers = await openToday();
  await tap(page, 'Route');

  await expect
    .poll(handovers)
    .toEqual([
      `https://www.google.com/maps/dir/?api=1&destination=${job.lat},${job.lng}&travelmode=driving&dir_action=navigate`,
    ]);
});

test('a double tap makes one trip, and does not land on Arrived', async () => {
  await openToday();
  const start = page.getByRole('button', { name: 'Start', exact: true });
  await start.waitFor();
  await page.evaluate(() => {
    new MutationObserver(() => {
      const buttons = [...document.querySelectorAll('[role=button]')];
      const arrived = buttons.find(({ textContent }) => textContent === 'Arrived');
      if (arrived) window.isBusyAtFirst ??= arrived.ariaDisabled === 'true';
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await start.dblclick();

  await expect.poll(() => page.evaluate(() => window.isBusyAtFirst)).toBe(true);
  await tripBar(page).waitFor();
  expect(await statusOfJob()).toBe('en_route');
  expect(ok(await owner.get('/plan')).tripsStarted).toBe(1);
});

test('a trip outlasts a reload and an outage, and Stop sharing ends the link', async () => {
  await openToday();
  const trip = await setOff();
  await page.reload();
  await tripBar(page).click();
  await moveVan(page, server, trip.token, points[1]);
  await page.getByRole('heading', { name: /^\d+ min$/ }).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.context().setOffline(true);
  await tap(page, 'Stop sharing');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();
  await page.getByTestId('job-row').getByText('Sharing stopped').waitFor();
  expect(await activeTrip()).not.toBeNull();

  await page.context().setOffline(false);
  await expect.poll(activeTrip, { timeout: 30_000 }).toBeNull();
  expect(await statusOfJob()).toBe('en_route');
});
