import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createOutbox } from '../outbox/outbox';
import { applyWrite } from '../outbox/writes';
import { createKnownJobs } from './known-jobs';
import { createReads } from './reads';

/**
 * The app's jobs: what the server last said, with the outbox's waiting writes laid over it.
 * `shown` holds the result, by id, and a job that did not change stays the same object.
 * `onConfirmed(before, after)` hears how a write that was taken changed the server's jobs.
 */
export function createJobsEngine({ storage, request, onConfirmed, onSettled }) {
  const known = createKnownJobs(storage);
  const outbox = createOutbox({ storage, request, onTaken, onSettled });
  const reads = createReads(request);
  const shown = createStore(() => ({ jobs: {}, hasAgenda: false, isOpen: false }));

  function onTaken(write, answered) {
    const before = known.store.getState().jobs;
    const saved = known.confirmWrite(write, answered);
    onConfirmed(before, known.store.getState().jobs);
    return saved;
  }

  function show() {
    const { jobs, hasAgenda, isOpen } = known.store.getState();
    const next = {
      jobs: outbox.store.getState().waiting.reduce(applyWrite, jobs),
      hasAgenda,
      isOpen,
    };
    shown.setState((state) => replaceEqualDeep(state, next));
  }
  known.store.subscribe(show);
  outbox.store.subscribe((state, before) => state.waiting !== before.waiting && show());

  return {
    known,
    outbox,
    shown,
    /** Asks the server one of the questions in reads.js, and resolves to the ids that it listed. */
    read: (name, argument) => known.learn(() => reads[name](argument)),
    open: (userId) => Promise.all([known.open(), outbox.open(userId)]),
  };
}
