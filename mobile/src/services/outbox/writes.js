// A write is `{id, kind, at, jobId, job, date, body}`. `job` is the job as the owner left it, so
// that a refusal can give back all that was typed. A reorder has `date` in place of a job.
import { DAY_STATUSES } from '@core/job-status';
import {
  applyAction,
  applyEdit,
  blankJob,
  isRescheduled,
  orderDay,
  placeInDay,
} from '@core/job-writes';
import { jobInput } from '@core/schemas/job';

export const isOnDay = (job, date) =>
  job.scheduledDate === date && DAY_STATUSES.includes(job.status);

export const byId = (jobs) => Object.fromEntries(jobs.map((job) => [job.id, job]));

const dayOf = (jobs, date) =>
  Object.values(jobs).filter((job) => !job.isOutdated && isOnDay(job, date));

function edit(jobs, before, { body, at }) {
  if (!before) return jobs;
  // The server ignores any other field, so none may show.
  const changes = Object.entries(body).filter(([field]) => field in jobInput.shape);
  const job = applyEdit(before, Object.fromEntries(changes), at);
  const changed = isRescheduled(before, job)
    ? placeInDay(dayOf(jobs, job.scheduledDate), job)
    : [job];
  return { ...jobs, ...byId(changed) };
}

const jobUrl = ({ jobId }) => `/jobs/${jobId}`;

const KINDS = {
  save: {
    method: 'put',
    url: jobUrl,
    apply: (jobs, write) => edit(jobs, jobs[write.jobId] ?? blankJob(write.jobId, write.at), write),
  },
  edit: {
    method: 'patch',
    url: jobUrl,
    apply: (jobs, write) => edit(jobs, jobs[write.jobId], write),
  },
  act: {
    method: 'post',
    url: (write) => `${jobUrl(write)}/actions`,
    apply(jobs, { jobId, body, at }) {
      const job = jobs[jobId] && applyAction(jobs[jobId], body.action, at);
      return job ? { ...jobs, [jobId]: job } : jobs;
    },
  },
  delete: {
    method: 'delete',
    url: jobUrl,
    apply: (jobs, { jobId }) => byId(Object.values(jobs).filter(({ id }) => id !== jobId)),
  },
  reorder: {
    method: 'put',
    url: ({ date }) => `/days/${date}/order`,
    apply: (jobs, { date, body }) => ({
      ...jobs,
      ...byId(orderDay(dayOf(jobs, date), body.jobIds)),
    }),
  },
};

/** Jobs by id, as they will be once the server has taken the write. Applying it twice is harmless. */
export const applyWrite = (jobs, write) => KINDS[write.kind].apply(jobs, write);

export const requestFor = (write) => ({
  method: KINDS[write.kind].method,
  url: KINDS[write.kind].url(write),
  data: write.body,
  headers: { 'Idempotency-Key': write.id },
});
