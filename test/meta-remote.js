import Fastify from 'fastify';
import { httpClient } from './client.js';
import { connectWhatsApp } from './whatsapp.js';

const WINDOW_CLOSED = 131047;

/** Lets a test in another process play Meta's part, for the owner whose session token it names. */
export async function startMetaRemote(server, graph) {
  const app = Fastify();
  const connections = new Map();

  app.post('/connect', async ({ body: { token } }) => {
    const owner = httpClient(server.url, { authorization: `Bearer ${token}` });
    connections.set(token, await connectWhatsApp(server, graph, owner));
    await connections.get(token).approveTemplate();
    return {};
  });

  app.post('/fail-last-message', async ({ body: { token } }) => {
    const { account, post } = connections.get(token);
    const { id } = account.sent.at(-1);
    await post({ statuses: [{ id, status: 'failed', errors: [{ code: WINDOW_CLOSED }] }] });
    return { sentCount: account.sent.length };
  });

  return { url: await app.listen({ port: 0, host: '127.0.0.1' }), close: () => app.close() };
}
