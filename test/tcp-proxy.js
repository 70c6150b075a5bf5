import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its test database, so that a test can play the network. */
export async function startProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isDown = false;

  const proxy = createServer((client) => {
    if (isDown) return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => sockets.delete(from) && to.destroy());
      from.pipe(to);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isDown = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${proxy.address().port}` }).href,
    /** Drops every connection, and refuses new ones until `mend`. */
    cut,
    mend: () => void (isDown = false),
    /** The connections that are open now go silent for good, as when a firewall forgets them. */
    freeze: () => sockets.forEach((socket) => socket.unpipe().resume()),
    close() {
      cut();
      proxy.close();
    },
  };
}
