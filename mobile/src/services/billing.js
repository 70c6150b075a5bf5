import { api } from './api';

/**
 * The Billing interface. Each call resolves to `{plan, expiresAt}` with the month's usage, or
 * rejects. This version leaves it all to the server; one for an app store would buy on the phone
 * first, and send the receipt along.
 */
export const billing = {
  getPlan: async () => (await api.get('/plan')).data,
  purchase: async (plan) => (await api.post('/plan/purchase', { plan })).data,
  restore: async () => (await api.post('/plan/restore', {})).data,
};
