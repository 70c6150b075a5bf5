import { once } from 'node:events';
import WebSocket from 'ws';

/**
 * A socket that keeps what it is sent. `all(type)` lists those messages, `next(type)` waits for the
 * first that it has not given before, and `closed` resolves to the close code.
 */
export async function openSocket(url, path, options) {
  const socket = new WebSocket(new URL(path, url.replace('http', 'ws')), options);
  const messages = [];
  const given = {};
  const all = (type) => messages.filter((message) => message.type === type);
  const closed = new Promise((resolve) => socket.once('close', resolve));
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  await once(socket, 'open');

  async function next(type) {
    const index = given[type] ?? 0;
    given[type] = index + 1;
    while (!all(type)[index]) {
      if (socket.readyState === WebSocket.CLOSED) throw new Error(`Closed before a ${type} came`);
      await Promise.race([once(socket, 'message'), closed]);
    }
    return all(type)[index];
  }

  const send = (message) => socket.send(JSON.stringify(message));

  /** Resolves once all that the server sent before now is here. */
  function catchUp() {
    send({ type: 'beat' });
    return next('beat');
  }

  return { socket, messages, all, next, send, catchUp, closed, close: () => socket.close() };
}

export const openViewer = ({ url }, trip) => openSocket(url, `/t/${trip.token}/ws`);

export async function openOwnerSocket({ url }, { token }) {
  const owner = await openSocket(url, '/ws');
  owner.send({ type: 'auth', token });
  await owner.next('ready');
  return owner;
}
