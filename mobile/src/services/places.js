import { api } from './api';

export const regionQuery = {
  queryKey: ['region'],
  queryFn: async () => (await api.get('/region', { anonymous: true })).data,
  staleTime: 10 * 60_000,
};

/** `form` is the business's slug, which ranks addresses near its home area first. */
export const suggestionsQuery = (q, form) => ({
  queryKey: ['places', form, q],
  queryFn: async ({ signal }) =>
    (await api.get('/places/suggest', { params: { q, form }, signal, anonymous: true })).data,
  meta: { persist: false },
  gcTime: 60_000,
  retry: false,
});
