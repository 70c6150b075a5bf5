import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { SECOND } from '#core/calendar-days.js';
import { openSocket } from '../../../test/sockets.js';
import { createConnections } from './connections.js';

/** A real socket, adopted. Only the heartbeat's interval is faked. */
async function connect(clientOptions) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const connections = createConnections();
  const listener = new WebSocketServer({ port: 0, host: '127.0.0.1' });
  await once(listener, 'listening');
  const [[socket, request], client] = await Promise.all([
    once(listener, 'connection'),
    openSocket(`http://127.0.0.1:${listener.address().port}`, '/', clientOptions),
  ]);
  onTestFinished(() => {
    client.socket.terminate();
    listener.close();
    connections.close();
    vi.useRealTimers();
  });
  return { connection: connections.adopt(socket, request.socket), socket, client };
}

test('a reader that stops is dropped before 64 KB more wait for it', async () => {
  const { connection, socket, client } = await connect();
  client.socket.pause();
  const text = JSON.stringify('x'.repeat(1000));
  let mostWaiting = 0;

  for (let count = 0; connection.isOpen && count < 100_000; count += 1) {
    mostWaiting = Math.max(mostWaiting, socket.bufferedAmount);
    connection.send(text);
    if (count % 50 === 0) await nextTurn();
  }
  expect(connection.isOpen).toBe(false);
  expect(mostWaiting).toBeLessThan(66 * 1024);
});

test('a peer that answers heartbeats stays', async () => {
  const { connection, socket } = await connect();
  for (let round = 0; round < 3; round += 1) {
    vi.advanceTimersByTime(100 * SECOND);
    await once(socket, 'pong');
  }
  expect(connection.isOpen).toBe(true);
});

test('a dead peer is dropped', async () => {
  const { client } = await connect({ autoPong: false });
  vi.advanceTimersByTime(150 * SECOND);
  expect(await client.closed).toBe(1006);
});
