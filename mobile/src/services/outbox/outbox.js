import { createStore } from 'zustand/vanilla';
import { backoffMs } from '@/utils/backoff';
import { deliver } from './deliver';
import { EMPTY_QUEUE, createStoredQueue } from './stored-queue';

const UNDO_MS = 5000;
// Showing a write comes before the work of sending it.
const SEND_AFTER_MS = 100;

const CLOSED = { ...EMPTY_QUEUE, isOpen: false, heldIds: [], failures: 0 };

const idsOf = (writes) => writes.map(({ id }) => id);
const without = (writes, ids) => writes.filter(({ id }) => !ids.includes(id));

/** A job that the server would not create takes its later writes with it, as one refusal. */
function refuse(queue, write, error) {
  const taken = queue.waiting.filter(
    ({ id, jobId }) => id === write.id || (write.kind === 'save' && jobId === write.jobId),
  );
  const last = taken.at(-1);
  if (!last) return queue;
  const refusal =
    last.kind === 'delete' && last !== taken[0] ? [] : [{ ...write, job: last.job, error }];
  return { waiting: without(queue.waiting, idsOf(taken)), refused: [...queue.refused, ...refusal] };
}

/**
 * Sends stored writes one at a time, in order, until the server gives a verdict on each.
 * `request` takes an axios config. `onTaken(write, jobs)` is awaited before a write is dropped,
 * and `onSettled()` follows each verdict.
 */
export function createOutbox({ storage, request, onTaken, onSettled }) {
  const store = createStore(() => CLOSED);
  const stored = createStoredQueue(storage);
  // One for each sign-in, so that an answer that outlives its session changes nothing.
  let session = null;

  async function update(change) {
    const current = session;
    const queue = await stored.update(current.userId, change);
    if (session === current) store.setState({ ...queue, isOpen: true });
  }

  function nextWrite() {
    const { waiting, heldIds } = store.getState();
    return waiting.find(({ id }) => !heldIds.includes(id));
  }

  /** Resolves to false when the write has to be sent again. */
  async function settle(current, write) {
    const { jobs, error } = await deliver(request, write);
    if (session !== current || !(jobs || error)) return false;
    if (jobs) await onTaken(write, jobs);
    if (session !== current) return false;
    await update((queue) =>
      error
        ? refuse(queue, write, error)
        : { ...queue, waiting: without(queue.waiting, [write.id]) },
    );
    onSettled();
    return true;
  }

  async function drain(current) {
    clearTimeout(current.retryTimer);
    for (let write = nextWrite(); write && session === current; write = nextWrite()) {
      const isSettled = await settle(current, write).catch(() => false);
      if (session !== current) return;
      const failures = isSettled ? 0 : store.getState().failures + 1;
      store.setState({ failures });
      if (!isSettled) {
        current.retryTimer = setTimeout(send, backoffMs(failures));
        return;
      }
    }
  }

  /** Sends now, without waiting out the backoff. Resolves when nothing more can be sent. */
  async function send() {
    const current = session;
    if (!current) return;
    const wasSending = Boolean(current.sending);
    current.sending ??= drain(current).finally(() => (current.sending = null));
    await current.sending;
    // A write may have been added just as the last round ended.
    if (wasSending && nextWrite() && store.getState().failures === 0) await send();
  }

  function hold(heldIds) {
    clearTimeout(session.holdTimer);
    store.setState({ heldIds });
    if (heldIds.length) session.holdTimer = setTimeout(release, UNDO_MS);
  }

  function release() {
    if (session) hold([]);
    return send();
  }

  function close() {
    clearTimeout(session?.retryTimer);
    clearTimeout(session?.holdTimer);
    session = null;
    store.setState(CLOSED);
  }

  return {
    store,
    send,
    release,
    close,

    /** Reads what this account left waiting, and starts sending it. */
    async open(userId) {
      close();
      session = { userId };
      await update((queue) => queue);
      send();
    },

    /**
     * Resolves once the writes are stored. `undoable` ones wait for `undo` for a few seconds, or
     * until the next write, which may not overtake them.
     */
    async add(writes, { undoable = false } = {}) {
      hold(undoable ? idsOf(writes) : []);
      await update((queue) => ({ ...queue, waiting: [...queue.waiting, ...writes] }));
      setTimeout(send, SEND_AFTER_MS);
    },

    async undo() {
      const { heldIds } = store.getState();
      // Held afresh, so that they cannot leave while they are being taken out.
      hold(heldIds);
      await update((queue) => ({ ...queue, waiting: without(queue.waiting, heldIds) }));
    },

    discard: (id) => update((queue) => ({ ...queue, refused: without(queue.refused, [id]) })),

    /** Sends all but another job's undoable writes. Resolves to 'sent', 'refused' or 'unreachable'. */
    async flush(jobId) {
      const { waiting, heldIds } = store.getState();
      const own = idsOf(waiting.filter((write) => write.jobId === jobId));
      await (own.some((id) => heldIds.includes(id)) ? release() : send());
      const after = store.getState();
      if (after.refused.some(({ id }) => own.includes(id))) return 'refused';
      return after.waiting.some(({ id }) => own.includes(id)) ? 'unreachable' : 'sent';
    },

    async clear() {
      close();
      await stored.clear();
    },
  };
}
