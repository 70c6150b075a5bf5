import * as z from 'zod';
import { SECOND } from '#core/calendar-days.js';
import { ownerMessage } from '#core/schemas/trip.js';
import { CLOSE, createQuota } from './connections.js';
import { serveOwner } from './owner-feed.js';

const AUTH_TIMEOUT_MS = 10 * SECOND;
const MAX_STRANGERS_A_CLIENT = 100;
const MAX_SOCKETS_AN_OWNER = 20;
const MAX_EARLY_MESSAGES = 200;

// Every ping passes through this.
const knownMessage = z.compile(ownerMessage, { strict: true });

/** Signs owners' sockets in, and closes them when their session ends. */
export function createOwners(context) {
  const { adapters, services } = context;
  const admitStranger = createQuota(MAX_STRANGERS_A_CLIENT);
  const admitOwner = createQuota(MAX_SOCKETS_AN_OWNER);
  const signedIn = new Set();

  // A sign-out or any other news may have been missed. Reconnecting checks the token and refetches.
  adapters.bus.onResume(() => signedIn.forEach((connection) => connection.close(CLOSE.restart)));

  /** Resolves to the first message, or to null if none comes in time. */
  const firstMessage = (connection, next) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, AUTH_TIMEOUT_MS, null).unref();
      connection.onClose(() => resolve(null));
      connection.onMessage = (message) => {
        clearTimeout(timer);
        connection.onMessage = next;
        resolve(knownMessage.safeParse(message).data ?? {});
      };
    });

  function welcome(connection, { session, business }) {
    const leave = admitOwner(session.userId);
    if (!leave) return connection.close(CLOSE.tryLater);
    const unsubscribe = adapters.bus.subscribe(`user:${session.userId}`, ({ type, sessionId }) => {
      if (type === 'signedOut' && (!sessionId || sessionId === session.id))
        connection.close(CLOSE.signedOut);
    });
    signedIn.add(connection);
    connection.onClose(() => {
      signedIn.delete(connection);
      unsubscribe();
      leave();
    });

    const take = serveOwner(context, connection, business.id);
    connection.onMessage = (message) => {
      const { data } = knownMessage.safeParse(message);
      if (data) take(data);
    };
  }

  async function signIn(connection) {
    // A client need not wait for `ready` before it pings.
    const early = [];
    const first = await firstMessage(
      connection,
      (message) => early.length < MAX_EARLY_MESSAGES && early.push(message),
    );
    // Slowness is not a bad token, and 4401 signs the app out.
    if (!first) return connection.close(CLOSE.refused);

    const owner = first.type === 'auth' && (await services.auth.ownerOf(first.token));
    if (!connection.isOpen) return;
    if (!owner) return connection.close(CLOSE.signedOut);
    if (!owner.business) return connection.close(CLOSE.noBusiness);
    welcome(connection, owner);
    if (connection.isOpen) early.splice(0).forEach((message) => connection.onMessage(message));
  }

  return async function serveOwnerSocket(connection, client) {
    const leave = admitStranger(client);
    if (!leave) return connection.close(CLOSE.tryLater);
    await signIn(connection).finally(leave);
  };
}
