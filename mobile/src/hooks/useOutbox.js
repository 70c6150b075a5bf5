import { useStore } from 'zustand';
import { engine } from '@/services/jobs/sync';

const useOutbox = (select) => useStore(engine.outbox.store, select);

export const useRefusedWrites = () => useOutbox(({ refused }) => refused);

export const useRefusedWrite = (writeId) =>
  useOutbox(({ refused }) => refused.find(({ id }) => id === writeId));

/** Counts only once sending has failed, so that nothing flashes up on a good connection. */
export const useStuckWriteCount = () =>
  useOutbox(({ waiting, failures }) => (failures > 0 ? waiting.length : 0));

export const useIsJobWaiting = (jobId) =>
  useOutbox(
    ({ waiting, failures }) => failures > 0 && waiting.some((write) => write.jobId === jobId),
  );

/** The job whose Complete can still be undone. */
export const useUndoableJob = () =>
  useOutbox(({ waiting, heldIds }) => waiting.find(({ id }) => heldIds.includes(id))?.job);
