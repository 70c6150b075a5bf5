import { api, errorCode } from './api';
import { queryClient } from './query-client';

/** Its data is null for an account that has not set up a business yet. */
export const businessQuery = {
  queryKey: ['business'],
  // Everything else waits for the business, so it stays in the cache however old it is.
  gcTime: Infinity,
  // A stored "no business yet" would reopen Business Setup just after it was finished.
  meta: { persist: (business) => business !== null },
  async queryFn() {
    try {
      return (await api.get('/business')).data;
    } catch (error) {
      if (errorCode(error) === 'no_business') return null;
      throw error;
    }
  },
};

export async function showBusiness(business) {
  await queryClient.cancelQueries({ queryKey: businessQuery.queryKey });
  queryClient.setQueryData(businessQuery.queryKey, business);
}

/** Fields that are left out keep their value. Resolves to the business. */
export const sendBusiness = async (changes) => (await api.put('/business', changes)).data;

export const saveBusiness = async (changes) => showBusiness(await sendBusiness(changes));

/** Phones cannot list or name countries and time zones themselves. */
export const choicesQuery = (language) => ({
  queryKey: ['choices', language],
  queryFn: async () => (await api.get('/choices', { anonymous: true })).data,
  staleTime: Infinity,
  meta: { persist: false },
});
