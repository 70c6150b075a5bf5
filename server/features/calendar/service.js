import { addDays, dayIn } from '#core/calendar-days.js';
import { orNotFound } from '../../errors.js';
import { randomToken } from '../../secrets.js';
import { findBusinessBy } from '../business/store.js';
import { listWindows } from '../jobs/store.js';
import { calendarOf, EVENT_COLUMNS } from './feed.js';

const DAYS_BACK = 14;
const DAYS_AHEAD = 366;

/** The private iCalendar feed. Its link is its only key, so a new one revokes the old. */
export function createCalendarService({ db, clock, links, services }) {
  const linkOf = ({ calendarToken }) =>
    calendarToken && links.to(`/calendar/${calendarToken}/jobs.ics`);
  const setToken = async (business, calendarToken) =>
    linkOf(await services.business.update(business.id, { calendarToken }));

  async function feed(token) {
    const business = orNotFound(await findBusinessBy(db, 'calendarToken', token));
    const today = dayIn(clock.now(), business.timeZone);
    const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
    return calendarOf(business, await listWindows(db, business.id, range, EVENT_COLUMNS));
  }

  return {
    linkOf,
    feed,
    renew: (business) => setToken(business, randomToken()),
    revoke: (business) => setToken(business, null),
  };
}
