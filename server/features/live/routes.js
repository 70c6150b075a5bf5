import * as z from 'zod';
import { clientOf } from '../../http/client.js';

// The request that opens a socket takes 3 KB, and both its response and the plugin's error listener
// would keep it for as long as the socket is open. These two let it go.
async function detachResponse(request, reply) {
  reply.raw.detachSocket(request.socket);
}
const withOwnListener = (socket) =>
  socket.removeAllListeners('error').on('error', socket.terminate);

export async function publicRoutes(app, { services: { live, trips } }) {
  // Before the socket opens, since a page takes "open" to mean that it will miss nothing more.
  async function findTrip(request) {
    request.trip = await trips.holdByToken(request.params.token);
  }

  app.decorateRequest('trip', null);
  app.addHook('preClose', async () => live.dropAllSoon());

  // Browsers cannot send a bearer header with a socket, so its first message signs it in.
  app.get('/ws', { websocket: true, preHandler: detachResponse }, (socket, request) =>
    live.acceptOwner(withOwnListener(socket), request.socket, clientOf(request)),
  );

  app.get(
    '/t/:token/ws',
    {
      websocket: true,
      preHandler: [findTrip, detachResponse],
      schema: { params: z.object({ token: z.string() }) },
    },
    (socket, request) => live.acceptViewer(withOwnListener(socket), request.socket, request.trip),
  );
}
