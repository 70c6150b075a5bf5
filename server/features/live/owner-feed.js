import { ownerView } from '../trips/views.js';

/** What a signed-in owner's socket does: takes pings, and passes on the news of the business. */
export function serveOwner({ clock, adapters, links, log, services }, connection, businessId) {
  const send = (message) => connection.send(JSON.stringify(message));
  const report = (err) => log.error({ err }, 'An owner socket could not be served');
  let isWatching = false;
  let watched = null;

  function sendProgress(trip) {
    // The end comes through the business's channel.
    if (trip.endedAt === null) send({ type: 'trip', trip: ownerView(trip, links, clock.now()) });
  }

  async function watch(tripId) {
    const trip = await services.trips.hold(tripId);
    if (trip?.endedAt !== null || !connection.isOpen) return;
    watched?.listeners.delete(sendProgress);
    watched = trip;
    trip.listeners.add(sendProgress);
  }

  async function watchActiveTrip() {
    isWatching = true;
    const active = await services.trips.activeTrip(businessId);
    if (active) await watch(active.id);
  }

  async function takePing(ping) {
    let ended;
    try {
      ended = await services.trips.pingBySocket(businessId, ping);
    } catch (err) {
      // With no ack the phone sends it again. A failed commit is logged once, not for each ping in it.
      return log.debug({ err }, 'A ping was not acknowledged');
    }
    if (ping.ack !== undefined) send({ type: 'ack', ack: ping.ack, ended });
  }

  const unsubscribe = adapters.bus.subscribe(`business:${businessId}`, (message) => {
    send(message);
    if (isWatching && message.trip?.endedAt === null) watch(message.trip.id).catch(report);
  });
  connection.onClose(() => {
    unsubscribe();
    watched?.listeners.delete(sendProgress);
  });
  send({ type: 'ready' });

  return function take(message) {
    if (message.type === 'ping') takePing(message);
    else if (message.type === 'beat') send({ type: 'beat' });
    else if (message.type === 'watch' && !isWatching) watchActiveTrip().catch(report);
  };
}
