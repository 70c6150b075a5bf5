import { toTime } from '#core/calendar-days.js';
import { openOwnerApp } from './owner-app.js';

export const MORNING = '2027-03-09T08:30:00Z';

const DRAG_STEPS = 12;

const VISITS = [
  ['Dana Whitlock', 'Kitchen tap drips, and the cupboard under it is damp'],
  ['Omar Haddad', 'No hot water since Sunday'],
  ['Priya Nair', 'Fit a new shower valve'],
  ['Tom Becker', 'Radiator in the hall stays cold'],
  ['Grace Okafor', 'Toilet keeps running'],
  ['Luis Ferreira', 'Quote for moving the washing machine'],
];

/** Books `count` jobs today from 09:00, each `everyMinutes` after the last, with two-hour windows. */
export async function bookDay(owner, count, everyMinutes = 75) {
  const jobs = [];
  for (let index = 0; index < count; index += 1) {
    const [name, request] = VISITS[index % VISITS.length];
    const start = 9 * 60 + index * everyMinutes;
    jobs.push(
      await owner.addJob({
        customer: {
          name: index < VISITS.length ? name : `${name} ${index + 1}`,
          phone: `+120255501${String(index).padStart(2, '0')}`,
        },
        request,
        windowStart: toTime(start),
        windowEnd: toTime(start + 120),
      }),
    );
  }
  return jobs;
}

/** Moves the page's date to the server's, from its next load. Its timers go on running. */
const matchClock = (page, server) =>
  page.addInitScript((offset) => {
    const RealDate = Date;
    window.clockOffset = offset;
    const now = () => RealDate.now() + window.clockOffset;
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: now });
    window.Date = new Proxy(RealDate, {
      construct: (_, parts, kind) =>
        Reflect.construct(RealDate, parts.length ? parts : [now()], kind),
      get: (_, name) => (name === 'now' ? now : RealDate[name]),
    });
  }, server.clock.now() - Date.now());

/** Today, on the server's clock. */
export async function openToday(browser, server, options) {
  const page = await openOwnerApp(browser, server, options);
  await matchClock(page, server);
  await page.reload();
  return page;
}

export const rowOf = (page, name) => page.getByTestId('job-row').filter({ hasText: name });

export const tapInRow = (page, name, button) =>
  rowOf(page, name).getByRole('button', { name: button, exact: true }).click();

/** The first names on Today, from top to bottom as drawn. */
export const namesShown = (page) =>
  page.getByTestId('job-row').evaluateAll(
    (rows, names) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => names.find((name) => row.textContent.includes(name))),
    VISITS.map(([name]) => name.split(' ')[0]),
  );

/** Presses a job's name until its row lifts, and returns the finger that holds it. */
export async function lift(page, name) {
  const label = page.getByTestId('job-row').getByText(name, { exact: true });
  await label.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const from = await label.boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, y) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: from.x + 20, y }] : [] });

  await touch('touchStart', from.y);
  await page.getByTestId('lifted-row').waitFor();
  return {
    async moveTo(y) {
      for (let step = 1; step <= DRAG_STEPS; step += 1) {
        await touch('touchMove', from.y + ((y - from.y) * step) / DRAG_STEPS);
      }
    },
    release: () => touch('touchEnd'),
  };
}

/** Drags a job by touch to just above another. */
export async function dragAbove(page, name, otherName) {
  const finger = await lift(page, name);
  const to = await rowOf(page, otherName).getByText(otherName).boundingBox();
  await finger.moveTo(to.y - 20);
  await finger.release();
}

/** Doubles the size of text alone, as a phone's largest text setting does. */
export const doubleText = (page) =>
  page.addStyleTag({
    content: Object.entries({ xs: 12, sm: 14, base: 16, lg: 18, xl: 20, '2xl': 24 })
      .map(
        ([size, px]) => `.text-${size}{font-size:${2 * px}px!important;line-height:1.35!important}`,
      )
      .join('')
      .concat('[role=tab] .text-xs{font-size:14px!important}'),
  });
