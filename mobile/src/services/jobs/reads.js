// What to ask the server, and which jobs each answer speaks for. See `learn` in known-jobs.js.
import { BOOKED_STATUSES } from '@core/job-status';
import { isOnDay } from '../outbox/writes';

// The server cuts a list off at this length, and one that is cut off proves no job absent.
const LIST_LIMIT = 500;

const isWhole = (jobs) => jobs.length < LIST_LIMIT;

export const isUnfinished = (job, today) =>
  BOOKED_STATUSES.includes(job.status) && job.scheduledDate < today;

export function createReads(request) {
  const get = async (url, params) => (await request({ url, params })).data;
  const list = async (params) => [...(await get('/jobs', params)).jobs];

  return {
    /** Today and every open job, as one answer, so that a job never falls between two lists. */
    async agenda() {
      const [today, scheduled, requests] = await Promise.all([
        get('/today'),
        list({ status: 'scheduled' }),
        list({ status: 'new' }),
      ]);
      const isAhead = (job) => job.status === 'scheduled' && job.scheduledDate > today.date;
      return {
        isAgenda: true,
        jobs: [...requests, ...scheduled.filter(isAhead), ...today.unfinished, ...today.jobs],
        covers: (job) =>
          isOnDay(job, today.date) ||
          (isUnfinished(job, today.date) && isWhole(today.unfinished)) ||
          (isAhead(job) && isWhole(scheduled)) ||
          (job.status === 'new' && isWhole(requests)),
      };
    },

    day: async (date) => ({ jobs: await list({ date }), covers: (job) => isOnDay(job, date) }),

    matching: async (params) => ({ jobs: await list(params) }),

    async job(id) {
      try {
        const job = await get(`/jobs/${id}`);
        return { jobs: job.id === id ? [job] : [] };
      } catch (error) {
        if (error.response?.data?.error?.code === 'not_found') return { jobs: [], goneId: id };
        throw error;
      }
    },
  };
}
