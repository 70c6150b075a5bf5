// From the customer's order form to the owner's Inbox, Calendar and Today.
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { book, fillForm, makePhoto, sendForm } from '../test/booking.js';
import { accessibilityFaults, launchBrowser, openPhonePage } from '../test/browser.js';
import { startTestServer } from '../test/server.js';
import { openOwnerApp, openTab, tap } from './support/owner-app.js';

let browser;
let server;

beforeAll(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startTestServer()]);
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => Promise.all([browser.close(), server.close()]));

/** Puts the server and the owner's phone at an instant, from which both clocks run on. */
async function travel(app, instant) {
  server.clock.set(instant);
  await app.clock.setSystemTime(new Date(instant));
  await app.reload();
}

async function openInbox(instant, details, phone) {
  server.clock.set(instant);
  const owner = await server.newOwner(details);
  const app = await openOwnerApp(browser, server, { owner, path: 'inbox', ...phone });
  await travel(app, instant);
  await app.getByText('No new requests').waitFor();
  return { owner, app };
}

async function openForm({ business }, phone) {
  const form = await openPhonePage(browser, phone);
  await form.goto(`${server.url}/f/${business.formSlug}`);
  return form;
}

const button = (app, name) => app.getByRole('button', { name });
const shown = (app, text) => app.getByText(text).locator('visible=true').first().waitFor();

async function confirmAndReturn(app) {
  await tap(app, 'Confirm');
  await tap(app, 'Not now');
  await tap(app, 'Back');
  await shown(app, 'No new requests');
}

const jobsOn = async (owner, date) => (await owner.get(`/jobs?date=${date}`)).body.jobs;

test('acceptance check 3: a form with 2 photos and 2 days appears in Inbox as new, with the photos', async () => {
  const { owner, app } = await openInbox('2027-03-09T10:00Z');
  const form = await openForm(owner);
  const photos = await Promise.all([makePhoto('boiler.jpg'), makePhoto('valve.jpg')]);
  await fillForm(form, { days: ['2027-03-10', '2027-03-12'], photos });
  await sendForm(form);

  await app.getByRole('tab', { name: 'Inbox, new: 1' }).waitFor();
  const row = button(app, /Teo Brandt/);
  expect(await row.innerText()).toMatch(
    /12A Tansy Row, Alderwick\s+Photos: 2\s+Wed,? 10 Mar · Fri,? 12 Mar/,
  );
  expect(await accessibilityFaults(app)).toEqual([]);

  await row.click();
  await shown(app, /^New$/);
  const loadedPhotos = () =>
    button(app, /^Photo \d of 2$/)
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(loadedPhotos).toBe(2);
  expect(await accessibilityFaults(app)).toEqual([]);
  expect(app.faults).toEqual([]);
});

test('acceptance check 4: a request set for tomorrow 09:00–11:00 is in the Calendar, then in Today', async () => {
  const { owner, app } = await openInbox('2027-03-09T10:00Z');
  const form = await openForm(owner);
  await fillForm(form, { days: ['2027-03-10'] });
  await sendForm(form);

  await button(app, /Teo Brandt/).click();
  await tap(app, 'Schedule');
  await app.getByRole('radio', { name: '09:00–11:00' }).click();
  expect(await accessibilityFaults(app)).toEqual([]);
  await confirmAndReturn(app);

  await openTab(app, 'Calendar');
  await button(app, /^Wednesday,? 10 March, 1 job$/).click();
  await button(app, /09:00–11:00.*Teo Brandt/).waitFor();
  expect(await accessibilityFaults(app)).toEqual([]);

  await openTab(app, 'Today');
  await shown(app, 'No jobs today');
  await expect.poll(() => jobsOn(owner, '2027-03-10')).toHaveLength(1);
  await travel(app, '2027-03-10T07:00Z');
  await shown(app, 'Teo Brandt');
  await shown(app, '09:00–11:00');
  expect(app.faults).toEqual([]);
});

test('field case 9: a day picked in Madrid for a Chicago business is the same day everywhere', async () => {
  const chicago = { timeZone: 'America/Chicago', country: 'US' };
  // West of the business, where a date read as UTC midnight slips back a day.
  const phone = { timezoneId: 'Pacific/Honolulu', locale: 'en-US' };
  const { owner, app } = await openInbox('2027-03-10T03:30Z', chicago, phone);
  const form = await openForm(owner, { timezoneId: 'Europe/Madrid' });
  await fillForm(form, { phone: '202 555 0143', days: ['2027-03-10'] });
  await sendForm(form);

  await button(app, /Teo Brandt.*Wed, Mar 10/).click();
  await button(app, /^Wed, Mar 10.*Free/).click();
  await confirmAndReturn(app);

  await openTab(app, 'Calendar');
  await button(app, 'Today, Tuesday, March 9, Free').waitFor();
  const columnOf = async (name) => (await button(app, name).boundingBox()).x;
  expect(await columnOf('Sunday, March 7,')).toBeLessThan(await columnOf('Monday, March 8,'));
  await button(app, 'Wednesday, March 10, 1 job').click();
  await button(app, /Teo Brandt/).waitFor();
  await expect.poll(() => jobsOn(owner, '2027-03-10')).toHaveLength(1);
});

test('field case 10: a window booked before the clocks change stays 09:00–11:00 after it', async () => {
  const { owner, app } = await openInbox('2027-03-26T12:00Z', {}, { timezoneId: 'UTC' });
  await book(server, owner.business);
  await button(app, /Teo Brandt/).click();
  await tap(app, 'Schedule');
  await app.getByRole('textbox', { name: 'Day' }).fill('2027-03-29');
  await app.getByLabel('From', { exact: true }).fill('09:00');
  await shown(app, /Mon,? 29 Mar · 09:00–11:00/);
  await confirmAndReturn(app);

  await openTab(app, 'Calendar');
  await button(app, /^Monday,? 29 March, 1 job$/).click();
  await button(app, /09:00–11:00.*Teo Brandt/).waitFor();

  // It is still Sunday on the phone, and already Monday for the business.
  await openTab(app, 'Today');
  await expect.poll(() => jobsOn(owner, '2027-03-29')).toHaveLength(1);
  await travel(app, '2027-03-28T23:30Z');
  await shown(app, 'Teo Brandt');
  await shown(app, '09:00–11:00');
});
