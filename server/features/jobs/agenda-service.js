import { dayIn, toMinutes } from '#core/calendar-days.js';
import { orNotFound } from '../../errors.js';
import * as store from './store.js';

/** Reads jobs, as the app's screens list them. */
export function createAgendaService({ db, clock }) {
  function list({ id }, { date, status, customerId, q = '' }) {
    if (date) return store.listDay(db, id, date);
    if (status) return store.listByStatus(db, id, status);
    if (customerId) return store.listCustomerJobs(db, id, customerId);
    return store.searchJobs(db, id, q);
  }

  async function today({ id, timeZone }) {
    const date = dayIn(clock.now(), timeZone);
    const [jobs, unfinished] = await Promise.all([
      store.listDay(db, id, date),
      store.listUnfinished(db, id, date),
    ]);
    return { date, jobs, unfinished };
  }

  /** Each day that has jobs, with their number and the minutes that their windows add up to. */
  async function calendar({ id }, range) {
    const days = new Map();
    const windows = await store.listWindows(db, id, range);
    for (const { scheduledDate: date, windowStart, windowEnd } of windows) {
      const { count = 0, minutes = 0 } = days.get(date) ?? {};
      days.set(date, {
        date,
        count: count + 1,
        minutes: minutes + toMinutes(windowEnd) - toMinutes(windowStart),
      });
    }
    return [...days.values()];
  }

  return {
    list,
    today,
    calendar,
    job: async (business, id) => orNotFound(await store.findJob(db, business.id, id)),
  };
}
