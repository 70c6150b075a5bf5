// The parts of Job Detail and the Calendar that need a real browser: gestures, layout and a reload.
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addDays, dayIn } from '#core/calendar-days.js';
import { book, makePhoto } from '../test/booking.js';
import { launchBrowser } from '../test/browser.js';
import { startTestServer } from '../test/server.js';
import { openOwnerApp, tap } from './support/owner-app.js';

let browser;
let server;

beforeAll(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startTestServer()]);
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => Promise.all([browser.close(), server.close()]));

async function openRequest(answers) {
  const owner = await server.newOwner();
  await book(server, owner.business, answers);
  const [job] = (await owner.get('/jobs?status=new')).body.jobs;
  const app = await openOwnerApp(browser, server, { owner, path: `jobs/${job.id}` });
  const stored = async () => (await owner.get(`/jobs/${job.id}`)).body;
  return { owner, job, app, stored };
}

async function pinchOpen(page) {
  const touch = await page.context().newCDPSession(page);
  const fingers = (gap) => [-1, 1].map((side, id) => ({ id, x: 195 + side * gap, y: 420 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let gap = 40; gap <= 150; gap += 10) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a photo opens at full size and zooms with a pinch', async () => {
  const photos = await Promise.all([makePhoto('boiler.jpg'), makePhoto('valve.jpg')]);
  const { app } = await openRequest({ photos });
  await tap(app, 'Photo 1 of 2');
  const boxOf = (name) => app.getByRole('img', { name }).boundingBox();
  await expect.poll(() => boxOf('Photo 1 of 2')).toMatchObject({ x: 0, width: 390 });

  await tap(app, 'Next photo');
  await expect.poll(() => boxOf('Photo 2 of 2')).toMatchObject({ x: 0, width: 390 });
  await pinchOpen(app);
  await expect.poll(async () => (await boxOf('Photo 2 of 2')).width).toBeGreaterThan(600);
  expect(app.faults).toEqual([]);
});

test('a tap on the map makes an approximate pin exact', async () => {
  const [place] = await server.adapters.geo.places.suggest('41 Tansy Row', {});
  const { app, job, stored } = await openRequest({ placeId: place.placeId });
  await app.getByText('Approximate position').waitFor();
  await tap(app, 'Move the pin');
  const map = app.frameLocator('iframe');
  const pin = map.getByRole('img', { name: 'Destination' });
  const before = await pin.boundingBox();
  await app.touchscreen.tap(before.x + 90, before.y + 120);
  await expect.poll(() => pin.boundingBox()).not.toEqual(before);
  await tap(app, 'Confirm the pin');

  await expect.poll(stored).toMatchObject({ approximate: false, addressText: job.addressText });
  expect((await stored()).lng).toBeGreaterThan(job.lng);
});

test('custom times refuse an end before the start, and book over another job with a warning', async () => {
  const { owner, app, stored } = await openRequest();
  const day = addDays(dayIn(server.clock.now(), owner.business.timeZone), 40);
  await owner.addJob({ scheduledDate: day, windowStart: '19:00', windowEnd: '20:00' });
  await tap(app, 'Schedule');
  await app.getByRole('textbox', { name: 'Day' }).fill(day);
  await app.getByLabel('From', { exact: true }).fill('18:30');
  await app.getByLabel('To', { exact: true }).fill('18:00');
  await tap(app, 'Confirm');
  await app.getByText('The end must be after the start.').waitFor();

  await app.getByLabel('To', { exact: true }).fill('19:15');
  await app.getByText('19:00–20:00 · Dana Whitlock').waitFor();
  await tap(app, 'Confirm');
  await expect
    .poll(stored)
    .toMatchObject({ scheduledDate: day, windowStart: '18:30', windowEnd: '19:15' });
});

test('in Arabic the month runs right to left, from Saturday', async () => {
  const owner = await server.newOwner({ country: 'EG' });
  const path = 'calendar?date=2027-03-10';
  const app = await openOwnerApp(browser, server, { owner, path, locale: 'ar-EG' });
  await app.getByRole('heading', { name: 'مارس 2027' }).waitFor();
  const boxOf = (name) => app.getByRole('button', { name }).boundingBox();
  const [saturday, friday] = await Promise.all([
    boxOf(/السبت.* 6 مارس/),
    boxOf(/الجمعة.* 12 مارس/),
  ]);
  expect(saturday.y).toBe(friday.y);
  expect(saturday.x).toBeGreaterThan(friday.x);
});

test('half-typed notes survive the app being closed', async () => {
  const { app, stored } = await openRequest();
  const notes = app.getByRole('textbox', { name: 'Notes' });
  await notes.fill('Needs a 22 mm val');
  await app.reload();
  await expect.poll(() => notes.inputValue()).toBe('Needs a 22 mm val');
  await tap(app, 'Back');
  await expect.poll(stored).toMatchObject({ notes: 'Needs a 22 mm val' });
});
