import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { DAY } from '@core/calendar-days';
import { isOpen } from '@core/job-status';
import { createTurns } from '@/utils/turns';
import { applyWrite, byId } from '../outbox/writes';

const KEY = 'jobs';
const VERSION = 1;
const KEEP_FINISHED_MS = 14 * DAY;
// Android cannot read back a stored value of more than 2 MB.
const MOST_STORED_CHARACTERS = 900_000;
const NOTHING = { jobs: {}, hasAgenda: false, isOpen: false };

const isWorthKeeping = (job) =>
  !job.isOutdated &&
  (isOpen(job.status) || Date.now() - Date.parse(job.updatedAt) < KEEP_FINISHED_MS);

const hasMoved = (a, b) => a.status !== b.status || a.scheduledDate !== b.scheduledDate;

/** Jobs nearest to today come first, so that those are kept if not all fit. */
function jobsToStore(jobs) {
  const distance = (job) => Math.abs(Date.parse(job.scheduledDate ?? job.createdAt) - Date.now());
  let room = MOST_STORED_CHARACTERS;
  return Object.values(jobs)
    .filter(isWorthKeeping)
    .sort((a, b) => distance(a) - distance(b))
    .filter((job) => (room -= JSON.stringify(job).length) > 0);
}

/**
 * The server's last word on each job, whichever list or write brought it, kept for offline use.
 * A job that left a list for somewhere unknown is marked `isOutdated`: lists skip it, but a screen
 * that has it open keeps it until its own answer comes.
 */
export function createKnownJobs(storage) {
  const store = createStore(() => NOTHING);
  const inTurn = createTurns();
  // Answers arrive in any order. Each job remembers when its news was asked for, in ticks.
  const learntAt = new Map();
  let tick = 0;
  let clearedAt = 0;
  let saved = null;

  const save = () =>
    inTurn(async () => {
      const state = store.getState();
      if (!state.isOpen || state === saved) return;
      const { jobs, hasAgenda } = state;
      const text = JSON.stringify({ version: VERSION, hasAgenda, jobs: jobsToStore(jobs) });
      await storage.setItem(KEY, text);
      saved = state;
    }).catch(() => {}); // This is only a copy: the server has the same.

  function publish(jobs, hasAgenda) {
    store.setState((state) =>
      replaceEqualDeep(state, { ...state, jobs, hasAgenda: hasAgenda || state.hasAgenda }),
    );
    return save();
  }

  function absorb(askedAt, { jobs: listed, covers = () => false, goneId, isAgenda = false }) {
    const jobs = { ...store.getState().jobs };
    const isNews = (id) => (learntAt.get(id) ?? 0) <= askedAt;
    const listedIds = new Set(listed.map(({ id }) => id));
    const missing = Object.values(jobs)
      .filter((job) => covers(job) && !listedIds.has(job.id) && isNews(job.id))
      .map((job) => ({ ...job, isOutdated: true }));
    const fresh = listed.filter(
      (job) => isNews(job.id) || (jobs[job.id]?.isOutdated && hasMoved(jobs[job.id], job)),
    );
    for (const job of [...missing, ...fresh]) {
      jobs[job.id] = job;
      learntAt.set(job.id, askedAt);
    }
    if (goneId && isNews(goneId)) {
      delete jobs[goneId];
      learntAt.set(goneId, askedAt);
    }
    publish(jobs, isAgenda);
  }

  /** Takes a change that the server has just confirmed. No answer already on its way can undo it. */
  function confirm(change) {
    const before = store.getState().jobs;
    const after = change(before);
    tick += 1;
    for (const id of Object.keys({ ...before, ...after })) {
      if (before[id] !== after[id]) learntAt.set(id, tick);
    }
    return publish(after, false);
  }

  return {
    store,
    confirm,

    confirmWrite: (write, answered) =>
      confirm((jobs) => ({ ...applyWrite(jobs, write), ...byId(answered) })),

    /**
     * Runs `ask`, which resolves to `{jobs, covers, goneId, isAgenda}`, and takes in its answer.
     * `covers(job)` says that the answer would have listed that job.
     */
    async learn(ask) {
      const askedAt = (tick += 1);
      const answer = await ask();
      // Waits for the stored jobs to be read, so that the answer can correct them.
      await inTurn(() => askedAt > clearedAt && absorb(askedAt, answer));
      return answer.jobs.map(({ id }) => id);
    },

    open: () =>
      inTurn(async () => {
        const stored = await storage
          .getItem(KEY)
          .then(JSON.parse)
          .catch(() => null);
        const { jobs = [], hasAgenda = false } = stored?.version === VERSION ? stored : {};
        store.setState({ jobs: byId(jobs), hasAgenda, isOpen: true });
        saved = store.getState();
      }),

    clear() {
      clearedAt = tick += 1;
      return inTurn(async () => {
        learntAt.clear();
        store.setState(NOTHING);
        await storage.removeItem(KEY);
      });
    },
  };
}
