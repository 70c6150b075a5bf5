import { api } from './api';

/** The link of the job's latest trip, or null. It is a customer's secret, so it is not stored. */
export const trackingLinkQuery = (job) => ({
  queryKey: ['jobs', 'tracking-link', job.id, job.status],
  queryFn: async () => (await api.get(`/jobs/${job.id}/trip`)).data.trip?.url ?? null,
  enabled: job.history.some(({ status }) => status === 'en_route'),
  meta: { persist: false },
});
