import * as z from 'zod';
import { clientOf } from '../../http/client.js';

export async function publicRoutes(app, { services: { live } }) {
  app.addHook('preClose', async () => live.dropAllSoon());

  // Browsers cannot send a bearer header with a socket, so its first message signs it in.
  app.get('/ws', { websocket: true }, (socket, request) =>
    live.acceptOwner(socket, request.socket, clientOf(request)),
  );

  app.get(
    '/t/:token/ws',
    { websocket: true, schema: { params: z.object({ token: z.string() }) } },
    (socket, request) => live.acceptViewer(socket, request.socket, request.params.token),
  );
}
