import { create } from 'zustand';

/** Questions that wait for an answer, and the mounted hosts, of which the last one shows them. */
export const useDialogs = create(() => ({ queue: [], hosts: [] }));
