import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SECOND } from '#core/calendar-days.js';
import { openGeo } from '../server/geo/index.js';
import { importRegion } from '../server/geo/region/import.js';
import { launchBrowser } from '../test/browser.js';
import { GEO_CACHE, demoGeo } from '../test/geo.js';
import { findRoute, pointsEvery } from '../test/route-points.js';
import { startTestServer } from '../test/server.js';
import { sharedFile } from '../test/shared-data.js';
import { openOwnerApp, setUpBusiness, signInThroughScreens, tap } from './support/owner-app.js';
import {
  LOCATION_ALLOWED,
  clipboardOf,
  geolocationOf,
  moveVan,
  openAsCustomer,
  tripBar,
} from './support/trip.js';

const STEP_SECONDS = 20;

let server, browser;

async function openMap() {
  const extract = sharedFile('maps/liechtenstein.osm.pbf');
  if (!extract) return demoGeo();
  const dataDir = join(GEO_CACHE, 'main-job');
  await importRegion(extract, dataDir);
  return openGeo(dataDir);
}

beforeAll(async () => {
  [server, browser] = await Promise.all([
    openMap().then((geo) => startTestServer({ geo })),
    launchBrowser(),
  ]);
});

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

async function addJobThroughScreens(page, place) {
  await tap(page, 'Add job');
  await page.getByLabel('Customer name').fill('Dana Whitlock');
  await page.getByLabel('Phone', { exact: true }).fill('+1 202 555 0143');
  await page.getByLabel('Address', { exact: true }).fill(place.text.split(',')[0]);
  await tap(page, place.text);
  await page.getByLabel('Request').fill('Kitchen tap drips');
  await page.getByLabel('From', { exact: true }).fill('09:00');
  await page.getByLabel('To', { exact: true }).fill('11:00');
  await tap(page, 'Save');
}

test('the main job: sign in, add a job, tap Start, and the customer watches the van arrive', async () => {
  const { geo } = server.adapters;
  const [place] = await geo.places.sample(1, 7);
  const [setOff, ...onTheWay] = pointsEvery(await findRoute(geo, place, 7 * 60), STEP_SECONDS);

  const owner = await openOwnerApp(browser, server, {
    permissions: LOCATION_ALLOWED,
    geolocation: geolocationOf(setOff),
  });
  await signInThroughScreens(owner, server, 'sam@example.com');
  await setUpBusiness(owner, 'Marlow Plumbing');
  await addJobThroughScreens(owner, place);
  await tap(owner, 'Start');

  await expect.poll(() => clipboardOf(owner)).toContain(`${server.url}/t/`);
  const link = await clipboardOf(owner);
  const token = link.split('/').at(-1);
  const customer = await openAsCustomer(browser, link);
  const minutes = async () => parseInt(await customer.headline());
  expect(await customer.page.locator('h1').textContent()).toContain('Marlow Plumbing');
  await expect.poll(minutes).toBeGreaterThanOrEqual(4);
  await customer.van.waitFor();

  // At each third of the way, the marker is somewhere new and the minutes are fewer.
  const third = Math.ceil(onTheWay.length / 3);
  for (let from = 0; from < onTheWay.length; from += third) {
    const before = { minutes: await minutes(), offset: await customer.vanOffset() };
    for (const point of onTheWay.slice(from, from + third)) {
      server.clock.advance(STEP_SECONDS * SECOND);
      await moveVan(owner, server, token, point);
    }
    await expect.poll(minutes).toBeLessThan(before.minutes);
    await expect.poll(customer.vanOffset).not.toEqual(before.offset);
  }

  // The browser reports nothing more for a van that stands at the door, yet the app pings on.
  server.clock.advance(30 * SECOND);
  await expect.poll(customer.headline, { timeout: 60_000 }).toContain('Arrived');
  await owner.getByRole('button', { name: 'Complete', exact: true }).waitFor();
  expect(await tripBar(owner).count()).toBe(0);
  expect(owner.faults).toEqual([]);
});
