import { api } from './api';
import { engine, forgetCustomerJobs } from './jobs/sync';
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

/** Under `jobs`, since the server announces a request with them. */
export const erasureRequestsQuery = {
  queryKey: ['jobs', 'erasure requests'],
  queryFn: async () => [...(await api.get('/erasure-requests')).data.customers],
  meta: { persist: false },
};

const dropErasureRequest = (customerId) =>
  queryClient.setQueryData(erasureRequestsQuery.queryKey, (askers) =>
    askers?.filter(({ id }) => id !== customerId),
  );

export async function dismissErasureRequest(customerId) {
  await api.delete(`/erasure-requests/${customerId}`);
  dropErasureRequest(customerId);
}

/** Deletes a customer with all their jobs. It needs the server, and never waits in the outbox. */
export async function eraseCustomer(customerId) {
  // A write that was still waiting could bring the customer back.
  await engine.outbox.release();
  await api.delete(`/customers/${customerId}`);
  forgetCustomerJobs(customerId);
  dropErasureRequest(customerId);
  queryClient.removeQueries({ queryKey: ['customers'] });
}
