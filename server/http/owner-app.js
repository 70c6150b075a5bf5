import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';
import { FOR_A_YEAR } from './responses.js';

const root = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const POLICY = [
  "default-src 'self'",
  // React Native Web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const isOwnerAppBuilt = () => existsSync(join(root, 'index.html'));

/** The owner app's web build, at /app. */
export async function ownerAppRoutes(app) {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  function sendApp(request, reply) {
    if (!isOwnerAppBuilt()) throw notFound('app_not_built');
    const path = request.params['*'] ?? '';
    if (path.includes('\0')) throw notFound();
    // Any other address is one of the app's screens.
    const isFile = /\.\w+$/.test(path);
    const isHashed = /^(_expo|assets)\//.test(path);
    return reply
      .header('content-security-policy', POLICY)
      .header('cache-control', isHashed ? FOR_A_YEAR : 'no-cache')
      .sendFile(isFile ? path : 'index.html');
  }

  const options = { schema: { hide: true }, compress: false };
  app.get('/', options, (request, reply) => reply.redirect('/app/'));
  app.get('/app', options, sendApp);
  app.get('/app/*', options, sendApp);
}
