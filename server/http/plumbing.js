import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { check } from '#core/validation.js';
import { invalid, notFound } from '../errors.js';
import { languageOf, translator } from '../i18n.js';
import { clientOf } from './client.js';
import { watchConnections } from './connections.js';
import { handleError, handleUnknownAddress } from './error-handler.js';

const REQUESTS_A_MINUTE = 1200;
const MAX_SOCKET_MESSAGE_BYTES = 2048;
const SERVICE_RESTART = 1012;

const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, error } = check(schema, input ?? {});
    return error ? { error: invalid(error.issues) } : { value: data };
  };

/** Sends only what the schema names. Parsing is several times quicker than zod's encoding. */
const serializerCompiler =
  ({ schema }) =>
  (answer) =>
    JSON.stringify(schema.parse(answer));

/** Clients send a JSON content type even with no body. */
function allowEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
}

async function addSockets(app) {
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // A bad frame is the sender's fault, and not worth a line in the log.
    errorHandler: (error, socket) => socket.terminate(),
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(SERVICE_RESTART);
    },
  });
  // The plugin would accept a socket at any address, log that address, and give plain HTTP a bare 404.
  app.addHook('onRequest', (request, reply, done) => {
    const isSocketRoute = Boolean(request.routeOptions.url?.endsWith('/ws'));
    done(request.ws === isSocketRoute ? undefined : notFound());
  });
}

/** What every route shares: validation, errors, languages, headers and limits. */
export async function addPlumbing(app, context) {
  const { config } = context;
  watchConnections(app, context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  allowEmptyJson(app);

  app.decorateRequest('session', null);
  app.decorateRequest('userId', null);
  app.decorateRequest('business', null);
  app.decorateRequest('t', {
    getter() {
      return translator(languageOf(this, this.business?.language));
    },
  });

  await app.register(helmet, {
    // Pages replace this policy with their own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Google's key restrictions need the origin; the path, with its token, stays private.
    referrerPolicy: { policy: 'strict-origin' },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: Boolean(config.publicUrl?.startsWith('https:')) && {
      includeSubDomains: false,
    },
  });
  // No cookie is ever set, so another origin can do nothing without a token of its own.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, {
    max: REQUESTS_A_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId ?? clientOf(request),
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(multipart);
  await addSockets(app);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, handleUnknownAddress);
}
