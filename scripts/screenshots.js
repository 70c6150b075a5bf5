// npm run screenshots: takes the README's picture from the demo business, on a weekday morning.
import sharp from 'sharp';
import { MINUTE, SECOND } from '#core/calendar-days.js';
import { openOwnerApp, openTab } from '../e2e/support/owner-app.js';
import { tripBar } from '../e2e/support/trip.js';
import { launchBrowser, openPhonePage } from '../test/browser.js';
import { ok } from '../test/client.js';
import { startTrip } from '../test/drive.js';
import { startTestServer } from '../test/server.js';
import { openDemoBusiness } from './demo-business.js';
import { createDemoVan, PING_SECONDS } from './demo-van.js';
import { ROOT } from './setup.js';

const SECONDS_LEFT = 6 * 60;
const SCALE = 1.5;
const GAP_PX = 30;

const server = await startTestServer({ now: new Date('2027-03-10T10:20').toISOString() });
const browser = await launchBrowser();
const { clock, adapters } = server;

/** The screen once it has stopped moving. */
async function picture(page) {
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(2 * SECOND);
  return page.screenshot();
}

async function saveRow(pictures) {
  const join = { across: pictures.length, shim: GAP_PX, background: '#D1D5DB' };
  const row = await sharp(pictures, { join }).png().toBuffer();
  await sharp(row).png({ palette: true }).toFile(`${ROOT}docs/screens.png`);
}

/** The demo's second trip, a few minutes from the door. */
async function driveIntoTown() {
  const { owner, business, depot } = await openDemoBusiness(server, adapters.geo, clock.now());
  const van = createDemoVan(owner, adapters.geo.router, depot);
  async function driveUntil(isFarEnough) {
    do {
      clock.advance(PING_SECONDS * SECOND);
      await van.ping(clock.now());
    } while (!isFarEnough(ok(await owner.get('/trips/active')).trip));
  }

  await driveUntil((trip) => !trip);
  const [, arrived, next] = ok(await owner.get('/today')).jobs;
  clock.advance(80 * MINUTE);
  ok(await owner.post(`/jobs/${arrived.id}/actions`, { action: 'complete' }));
  const trip = await startTrip(owner, next);
  await driveUntil(({ etaSeconds }) => etaSeconds && etaSeconds < SECONDS_LEFT);
  return { owner, business, trip };
}

try {
  const { owner, business, trip } = await driveIntoTown();
  const phone = { timezoneId: business.timeZone, deviceScaleFactor: SCALE };

  const customer = await openPhonePage(browser, phone);
  await customer.goto(business.formUrl);
  const form = await picture(customer);
  await customer.goto(trip.url);
  const tracking = await picture(customer);

  const app = await openOwnerApp(browser, server, { ...phone, owner });
  await app.clock.setSystemTime(clock.now());
  await app.reload();
  await tripBar(app).waitFor();
  const today = await picture(app);
  await openTab(app, 'Calendar');
  const calendar = await picture(app);
  await openTab(app, 'Inbox');
  const inbox = await picture(app);

  await saveRow([form, inbox, calendar, today, tracking]);
} finally {
  await browser.close();
  await server.close();
}
