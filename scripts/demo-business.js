// A made-up business and its week, entered through the real API. The phone numbers are ones that
// the UK keeps for fiction.
import { randomUUID } from 'node:crypto';
import { addDays, dayIn, minuteOfDay, toTime } from '#core/calendar-days.js';
import { httpClient, MARLOW, ok, signIn } from '../test/client.js';
import { edgeOfTown, startTrip } from '../test/drive.js';
import { findRoute } from '../test/route-points.js';

export const DEMO_EMAIL = 'demo@example.com';

const FIRST_DRIVE_SECONDS = 9 * 60;

/** `day` counts from today, and `hour` from the window that is open now. */
const JOBS = [
  {
    name: 'Priya Raman',
    request: 'Replace the cartridge in the kitchen mixer tap',
    day: 0,
    hour: -2,
  },
  {
    name: 'Dana Whitlock',
    request: 'No hot water since last night. The boiler shows F28.',
    day: 0,
    hour: 0,
    accessNotes: 'Side gate. The dog is friendly.',
  },
  {
    name: 'Teo Brandt',
    request: 'Toilet keeps running after a flush',
    day: 0,
    hour: 2,
    unit: 'Flat 3',
  },
  { name: 'Margaret Osei', request: 'Fit an outside tap by the back door', day: 0, hour: 4 },
  { name: 'Callum Reid', request: 'Yearly boiler service', day: 1, hour: 0 },
  { name: 'Hana Kowalska', request: 'Two radiators stay cold upstairs', day: 1, hour: 2 },
  { name: 'Idris Bello', request: 'Plumb in a new dishwasher', day: 3, hour: 0 },
];

const REQUESTS = [
  {
    name: 'Lucy Fairbairn',
    request: 'The shower drains very slowly and has started to smell.',
    days: [1, 2],
  },
  {
    name: 'Sam Okafor',
    request: 'There is a damp patch on the ceiling under the bathroom.',
    days: [1, 3, 4],
  },
];

const phoneNumber = (index) => `+4420794601${String(index).padStart(2, '0')}`;

const placeFields = ({ text, placeId, lat, lng }) => ({ addressText: text, placeId, lat, lng });

async function bookJobs(owner, places, today, hourNow) {
  const jobs = [];
  for (const [index, { name, day, hour, ...details }] of JOBS.entries()) {
    const startHour = (day === 0 ? hourNow : 9) + hour;
    const job = {
      ...details,
      ...places[index],
      customer: { name, phone: phoneNumber(index + 1) },
      scheduledDate: addDays(today, day),
      windowStart: toTime(startHour * 60),
      windowEnd: toTime((startHour + 2) * 60),
    };
    jobs.push(ok(await owner.put(`/jobs/${randomUUID()}`, job)));
  }
  return jobs;
}

async function sendRequests(url, business, places, today) {
  for (const [index, { name, request, days }] of REQUESTS.entries()) {
    const form = new FormData();
    const fields = {
      id: randomUUID(),
      name,
      phone: phoneNumber(50 + index),
      placeId: places[index].placeId,
      request,
    };
    for (const [field, value] of Object.entries(fields)) form.append(field, value);
    for (const day of days) form.append('preferredDays', addDays(today, day));
    ok(await httpClient(url).post(`/f/${business.formSlug}`, form, { accept: 'application/json' }));
  }
}

/** One job is done, and the trip to the next has been started. `depot` is where the van stands. */
export async function openDemoBusiness(server, geo, now) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = dayIn(now, timeZone);
  // The day's windows must all fit before midnight.
  const hourNow = Math.min(Math.max(Math.floor(minuteOfDay(now, timeZone) / 60), 2), 17);

  const owner = await signIn(server, DEMO_EMAIL);
  const homeArea = { text: geo.region.name, ...geo.region.center };
  const business = ok(
    await owner.put('/business', {
      ...MARLOW,
      timeZone,
      trade: 'Plumber',
      phone: phoneNumber(0),
      homeArea,
    }),
  );

  const places = (await geo.places.sample(JOBS.length + REQUESTS.length, 7)).map(placeFields);
  places[1] = await edgeOfTown(geo);
  const [done, next] = await bookJobs(owner, places, today, hourNow);
  await sendRequests(server.url, business, places.slice(JOBS.length), today);
  for (const action of ['arrive', 'complete'])
    ok(await owner.post(`/jobs/${done.id}/actions`, { action }));

  const [[lat, lng]] = (await findRoute(geo, next, FIRST_DRIVE_SECONDS)).points;
  return { owner, business, trip: await startTrip(owner, next), depot: { lat, lng } };
}
