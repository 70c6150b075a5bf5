// The one jobs engine of the app, tied to its storage, its server and its session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '@/stores/session';
import { api } from '../api';
import { log } from '../log';
import { applyWrite, byId } from '../outbox/writes';
import { queryClient } from '../query-client';
import { onSignOut, reportWaitingWrites } from '../session';
import { createJobsEngine } from './engine';
import { shiftLoads } from './lists';

// A run of writes, and the live event for each, lead to one refresh.
const REFRESH_AFTER_MS = 150;
const CALENDARS = { queryKey: ['jobs', 'calendar'] };

let refreshTimer;

export function refreshJobs() {
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(async () => {
    // A first load that is already under way would otherwise pass for the refresh.
    await queryClient.cancelQueries({ queryKey: ['jobs'] });
    queryClient.invalidateQueries({ queryKey: ['jobs'] });
  }, REFRESH_AFTER_MS);
}

// The calendar's counts come from the server, so they take over each write that stops waiting.
function shiftCalendars(before, after) {
  for (const [key, days] of queryClient.getQueriesData(CALENDARS)) {
    if (days) queryClient.setQueryData(key, shiftLoads(days, key.at(-1), before, after));
  }
}

export const engine = createJobsEngine({
  storage: AsyncStorage,
  request: (config) => api.request(config),
  onConfirmed: shiftCalendars,
  onSettled: refreshJobs,
});

/** The engine keeps the jobs, so the query itself holds only their ids. */
export const jobsQuery = (name, argument) => ({
  queryKey: ['jobs', name, argument],
  queryFn: () => engine.read(name, argument),
  meta: { persist: false },
});

export const calendarQuery = (range) => ({
  queryKey: [...CALENDARS.queryKey, range],
  queryFn: async () => [...(await api.get('/calendar', { params: range })).data.days],
});

export const findJob = (id) => engine.shown.getState().jobs[id];

/** Resolves to 'sent', 'refused' or 'unreachable'. */
export const sendWaitingWrites = (jobId) => engine.outbox.flush(jobId);

/** Shows at once what the server has just done to a job outside the outbox, as Start does. */
export function showServerAction(jobId, action) {
  const write = { kind: 'act', jobId, body: { action }, at: Date.now() };
  engine.known.confirm((jobs) => applyWrite(jobs, write));
  refreshJobs();
}

export function forgetCustomerJobs(customerId) {
  engine.known.confirm((jobs) =>
    byId(Object.values(jobs).filter((job) => job.customerId !== customerId)),
  );
  refreshJobs();
}

async function followSession({ status, userId }) {
  try {
    if (status === 'signedIn') await engine.open(userId);
    if (status === 'signedOut') {
      clearTimeout(refreshTimer);
      // The waiting writes stay stored, in case the same owner signs in again.
      engine.outbox.close();
      await engine.known.clear();
    }
  } catch (error) {
    log.error('Stored jobs could not be reached', error.message);
  }
}

followSession(useSession.getState());
useSession.subscribe(followSession);
onSignOut(() => Promise.all([engine.outbox.clear(), engine.known.clear()]));
reportWaitingWrites(() => {
  const { waiting, refused } = engine.outbox.store.getState();
  return waiting.length + refused.length;
});
