import { create } from 'zustand';

/**
 * `status` is 'loading', 'signedOut' or 'signedIn'. `userId` outlives an expired session, so that
 * waiting edits are still sent when the same owner signs in again.
 */
export const useSession = create(() => ({ status: 'loading', userId: null, email: null }));
