import { api } from './api';
import { forgetCustomerJobs, sendWaitingWrites } from './jobs/sync';
import { queryClient } from './query-client';

export const customersQuery = (q) => ({
  queryKey: ['customers', q],
  queryFn: async ({ signal }) =>
    (await api.get('/customers', { params: { q }, signal })).data.customers,
  meta: { persist: false },
  staleTime: 0,
  gcTime: 60_000,
  retry: false,
});

/** Deletes a job's customer with all their jobs. It needs the server, and never waits in the outbox. */
export async function eraseCustomerOf(job) {
  // A write that was still waiting could bring the customer back.
  await sendWaitingWrites(job.id);
  await api.delete(`/customers/${job.customerId}`);
  forgetCustomerJobs(job.customerId);
  queryClient.removeQueries({ queryKey: ['customers'] });
}
