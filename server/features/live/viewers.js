import { publicView } from '../trips/views.js';
import { CLOSE } from './connections.js';
import { messagesFor } from './viewer-messages.js';

const MAX_VIEWERS_A_TRIP = 100;
const BEAT = JSON.stringify({ type: 'beat' });
const LINK_GONE = { endReason: 'expired' };

/** Serialises once, however many are watching. */
function show(connections, before, view) {
  const texts = messagesFor(before, view).map((message) => JSON.stringify(message));
  if (!texts.length) return;
  for (const connection of connections) {
    connection.send(...texts);
    if (view.endReason) connection.close(CLOSE.done);
  }
}

/** The tracking pages' sockets. They only ever get the public view of their trip. */
export function createViewers({ clock }) {
  const audiences = new Map();

  function gather(trip) {
    const audience = { connections: new Set(), view: publicView(trip, clock.now()) };
    audience.update = () => {
      const before = audience.view;
      audience.view = publicView(trip, clock.now());
      show(audience.connections, before, audience.view);
    };
    trip.listeners.add(audience.update);
    audiences.set(trip, audience);
    return audience;
  }

  function join(connection, trip) {
    const { connections, update } = audiences.get(trip) ?? gather(trip);
    if (connections.size >= MAX_VIEWERS_A_TRIP) return connection.close(CLOSE.tryLater);
    connections.add(connection);
    connection.onClose(() => {
      connections.delete(connection);
      if (connections.size) return;
      trip.listeners.delete(update);
      audiences.delete(trip);
    });
  }

  return async function serveViewer(connection, trip) {
    connection.onMessage = (message) => message?.type === 'beat' && connection.send(BEAT);
    const view = trip ? publicView(trip, clock.now()) : LINK_GONE;
    if (!view.endReason) join(connection, trip);
    show([connection], null, view);
  };
}
