import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';
import { orNotFound } from '../../errors.js';
import { FOR_A_YEAR } from '../../http/responses.js';
import { loadAssets } from './assets.js';

const ENCODERS = {
  br: promisify(brotliCompress),
  gzip: promisify(gzip),
  identity: (bytes) => bytes,
};

export async function publicRoutes(app) {
  const { files } = await loadAssets();
  // Each script is compressed once, at the highest level, and not for every customer.
  const encoded = new LRUCache({
    max: 100,
    fetchMethod: (key, stale, { context }) => ENCODERS[context.encoding](context.bytes),
  });

  app.get('/assets/:name', { schema: { hide: true }, compress: false }, async (request, reply) => {
    const bytes = orNotFound(files.get(request.params.name));
    const encoding =
      new Negotiator(request).encoding(Object.keys(ENCODERS), { preferred: ['br'] }) ?? 'identity';
    const body = await encoded.fetch(`${encoding} ${request.params.name}`, {
      context: { encoding, bytes },
    });
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', FOR_A_YEAR)
      .header('vary', 'accept-encoding')
      .send(body);
  });
}
