export const FREE_TRIPS_A_MONTH = 20;

/** Pro lapses at its expiry, with nothing written. `planExpiresAt` is epoch ms, or null for never. */
export const currentPlan = ({ plan, planExpiresAt }, now) =>
  plan === 'pro' && (planExpiresAt === null || now < planExpiresAt) ? 'pro' : 'free';

/** Trips allowed in a month; null is unlimited. */
export const tripLimit = (plan) => (plan === 'pro' ? null : FREE_TRIPS_A_MONTH);
