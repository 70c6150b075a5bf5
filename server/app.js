import Fastify, { LogController } from 'fastify';
import * as z from 'zod';
import { SECOND } from '#core/calendar-days.js';
import { ROUTE_MODULES, SERVICES } from './features/index.js';
import { refuseUnreadable } from './http/connections.js';
import { handleUnknownAddress } from './http/error-handler.js';
import { openApiRoutes } from './http/openapi.js';
import { ownerAppRoutes } from './http/owner-app.js';
import { addPlumbing } from './http/plumbing.js';
import { requireOwner } from './http/require-owner.js';
import { createLinks } from './links.js';
import { createPages } from './pages/shared/render.js';
import { createSweeper } from './sweeper.js';

const MAX_JSON_BYTES = 64 * 1024;

const healthSchema = {
  summary: '200 while the server can read its database',
  response: { 200: z.object({ ok: z.boolean() }) },
};

function addRoutes(app, context) {
  app.decorate('routeList', []);
  app.addHook('onRoute', (route) => route.method === 'HEAD' || app.routeList.push(route));

  app.get('/health', { schema: healthSchema }, async () => {
    await context.db.selectFrom('users').select('id').limit(1).execute();
    return { ok: true };
  });
  app.register(openApiRoutes);
  app.register(ownerAppRoutes);
  for (const { publicRoutes } of ROUTE_MODULES) {
    if (publicRoutes) app.register(publicRoutes, context);
  }
  app.register(async (owner) => {
    owner.addHook('onRequest', requireOwner(context));
    owner.addHook('onRoute', (route) => void (route.needsSession = true));
    for (const { ownerRoutes } of ROUTE_MODULES) {
      if (ownerRoutes) owner.register(ownerRoutes, context);
    }
  });
}

/** The whole server, from its parts. Whoever opened the database and adapters closes them. */
export async function buildApp({ config, db, clock, keys, adapters, log }) {
  const app = Fastify({
    loggerInstance: log,
    // Addresses hold tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    // Long enough for five photos on a poor connection.
    requestTimeout: 600 * SECOND,
    connectionTimeout: 120 * SECOND,
    return503OnClosing: false,
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (error, request, reply) => handleUnknownAddress(request, reply),
    routerOptions: { ignoreTrailingSlash: true },
  });

  const links = createLinks(config, app.server);
  const services = {};
  const context = {
    config,
    db,
    clock,
    keys,
    adapters,
    links,
    log,
    services,
    pages: await createPages({ links }),
  };
  for (const [name, create] of Object.entries(SERVICES)) services[name] = create(context);

  const sweeper = createSweeper(context);
  app.decorate('context', context);
  app.decorate('sweep', sweeper.sweep);
  app.addHook('onReady', async () => {
    for (const service of Object.values(services)) await service.start?.();
    sweeper.start();
  });
  app.addHook('onClose', async () => {
    await sweeper.stop();
    for (const service of Object.values(services).reverse()) await service.close?.();
  });

  await addPlumbing(app, context);
  addRoutes(app, context);
  return app;
}
