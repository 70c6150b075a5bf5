import * as z from 'zod';
import { idParams } from '#core/schemas/fields.js';
import { whatsappChanges } from '#core/schemas/whatsapp.js';
import { HttpError } from '../../errors.js';
import { isSameSecret } from '../../secrets.js';

const MAX_WEBHOOK_BYTES = 3 * 1024 * 1024;
const WEBHOOK = '/webhooks/whatsapp/:id';

const text = z.string();

const response = {
  200: z.object({
    status: z.enum(['disconnected', 'connected', 'error']),
    lastError: text.nullable(),
    displayNumber: text.nullable(),
    phoneNumberId: text.nullable(),
    wabaId: text.nullable(),
    autoReplyText: text,
    enabled: z.boolean(),
    templateStatus: z.enum(['pending', 'approved', 'rejected', 'failed']).nullable(),
    webhookUrl: text,
    verifyToken: text,
  }),
};

const handshake = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': text,
  'hub.challenge': text.max(200),
});

export async function ownerRoutes(app, { services: { whatsapp } }) {
  const describeAfter =
    (change) =>
    async ({ business, body }) => {
      await change(business, body);
      return whatsapp.describe(business);
    };

  app.get(
    '/whatsapp',
    { schema: { summary: 'The WhatsApp connection', response } },
    describeAfter(whatsapp.refreshTemplate),
  );
  app.put(
    '/whatsapp',
    { schema: { summary: 'Connect, or change the auto-reply', body: whatsappChanges, response } },
    describeAfter(whatsapp.save),
  );
  app.delete(
    '/whatsapp',
    { schema: { summary: 'Disconnect, and forget the secrets', response } },
    describeAfter(whatsapp.disconnect),
  );
}

export async function publicRoutes(app, { services: { whatsapp } }) {
  // The signature covers the exact bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));

  app.get(
    WEBHOOK,
    { schema: { summary: "Meta's webhook handshake", params: idParams, querystring: handshake } },
    ({ params, query }, reply) => {
      if (!isSameSecret(query['hub.verify_token'], whatsapp.verifyTokenOf(params.id)))
        throw new HttpError(403, 'invalid');
      return reply.type('text/plain').send(query['hub.challenge']);
    },
  );

  app.post(
    WEBHOOK,
    {
      bodyLimit: MAX_WEBHOOK_BYTES,
      schema: { summary: "Meta's webhook", params: idParams, response: { 200: z.object({}) } },
    },
    async ({ params, body = '', headers }) => {
      await whatsapp.receive(params.id, body, headers['x-hub-signature-256'] ?? '');
      return {};
    },
  );
}
