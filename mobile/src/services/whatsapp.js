import { api } from './api';
import { queryClient } from './query-client';

export const whatsappQuery = {
  queryKey: ['whatsapp'],
  queryFn: async () => (await api.get('/whatsapp')).data,
  staleTime: 0,
  // It holds the webhook's verify token.
  meta: { persist: false },
};

function show({ data }) {
  queryClient.setQueryData(whatsappQuery.queryKey, data);
  return data;
}

/** Connecting waits for several calls from the server to Meta. */
export const saveWhatsApp = (changes) =>
  api.put('/whatsapp', changes, { timeout: 60_000 }).then(show);

export const disconnectWhatsApp = () => api.delete('/whatsapp').then(show);
