import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { findTrip, listActiveIds } from './store.js';

const RELOADS_AT_ONCE = 4;

const isSamePlace = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

/**
 * The trips that this process is working on, held in memory so that a ping needs no query.
 *
 * A held trip is its stored form, with `listeners` and with `navigation` for the route that it
 * follows. Processes keep their copies alike through the bus channel `trip:<id>`: `progress` carries
 * the result of a ping, `changed` asks for a reload, and `ended` is final.
 */
export function createLiveTrips({ db, clock, adapters: { bus }, log }) {
  const processId = randomUUID();
  const slots = new Map();

  const publish = (id, message) => bus.publish(`trip:${id}`, { from: processId, ...message });

  function tell(trip) {
    for (const listener of trip.listeners) listener(trip);
  }

  function release(id) {
    slots.get(id)?.unsubscribe();
    slots.delete(id);
  }

  /** Gives up a slot that never got its trip. */
  function abandon(id, slot) {
    if (slots.get(id) === slot && !slot.trip) release(id);
    return null;
  }

  function markEnded(id, { endedAt, endReason }) {
    const slot = slots.get(id);
    if (!slot) return;
    slot.ending = { endedAt, endReason };
    release(id);
    if (slot.trip) tell(Object.assign(slot.trip, slot.ending));
  }

  function merge(trip, { progress, ...stored }) {
    if (!isSamePlace(trip.destination, stored.destination)) trip.navigation = null;
    if (progress.version > trip.progress.version) trip.progress = progress;
    // A read that began before the reminder fired must not arm it again.
    const reminderSentAt = trip.reminderSentAt ?? stored.reminderSentAt;
    tell(Object.assign(trip, stored, { reminderSentAt }));
  }

  async function read(id, slot) {
    const turn = ++slot.reads;
    const stored = await findTrip(db, id);
    if (slot.ending) return stored && { ...stored, ...slot.ending };
    if (!stored && !slot.trip) return abandon(id, slot);
    if (!stored || stored.endedAt !== null) {
      markEnded(id, stored ?? { endedAt: clock.now(), endReason: 'cancelled' });
      return stored;
    }
    // On PostgreSQL an earlier read can answer later.
    if (turn < slot.newestRead) return slot.trip;
    slot.newestRead = turn;
    // Fields added after a spread would give each trip a hidden class of its own, and slow every ping.
    slot.trip ??= {
      listeners: new Set(),
      navigation: null,
      ...stored,
      progress: slot.heard ?? stored.progress,
    };
    merge(slot.trip, stored);
    return slot.trip;
  }

  function hear(id, slot, message) {
    if (message.from === processId) return;
    if (message.type === 'ended') return markEnded(id, message);
    if (message.type === 'changed') return reloadQuietly(id);
    if (!slot.trip) slot.heard = message.progress;
    else if (message.progress.version >= slot.trip.progress.version)
      tell(Object.assign(slot.trip, { progress: message.progress }));
  }

  /** Subscribes before it reads, so that no change falls between the two. */
  function open(id) {
    const slot = { trip: null, heard: null, ending: null, reads: 0, newestRead: 0 };
    slot.unsubscribe = bus.subscribe(`trip:${id}`, (message) => hear(id, slot, message));
    slots.set(id, slot);
    slot.opening = read(id, slot).catch((error) => {
      abandon(id, slot);
      throw error;
    });
    return slot.opening;
  }

  const held = (id) => slots.get(id)?.trip ?? null;

  /** The trip, held from now on if it is under way; null if there is none. */
  const get = (id) => held(id) ?? slots.get(id)?.opening ?? open(id);

  /** As `get`, after catching up with the database. */
  const reload = (id) => (slots.has(id) ? read(id, slots.get(id)) : open(id));

  async function reloadQuietly(id) {
    if (slots.has(id))
      await reload(id).catch((err) => log.error({ err }, 'A trip could not be reloaded'));
  }

  const reloadEach = (ids) => pLimit(RELOADS_AT_ONCE).map(ids, reloadQuietly);

  // Whatever was published while the bus was down is lost, in both directions.
  bus.onResume(() => reloadEach([...slots.keys()]));

  return {
    get,
    reload,

    /** A process can die between ending a trip and saying so. */
    async findUnannouncedEnds() {
      if (!slots.size) return;
      const active = new Set(await listActiveIds(db));
      await reloadEach([...slots.keys()].filter((id) => !active.has(id)));
    },

    /** A stored trip with the positions that are still on their way to the disk. */
    freshen(stored) {
      const progress = stored && held(stored.id)?.progress;
      return progress && progress.version >= stored.progress.version
        ? { ...stored, progress }
        : stored;
    },

    announceProgress(trip) {
      tell(trip);
      publish(trip.id, { type: 'progress', progress: trip.progress });
    },

    announceReminder(trip, reminderSentAt) {
      tell(Object.assign(trip, { reminderSentAt }));
      publish(trip.id, { type: 'changed' });
    },

    async announceChange(id) {
      publish(id, { type: 'changed' });
      await reloadQuietly(id);
    },

    announceEnd(id, ending) {
      markEnded(id, ending);
      publish(id, { type: 'ended', ...ending });
    },

    close: () => [...slots.keys()].forEach(release),
  };
}
