import { gunzipSync } from 'node:zlib';
import Negotiator from 'negotiator';
import * as z from 'zod';
import { notFound } from '../../errors.js';
import { MAX_TILE_ZOOM } from '../../geo/map/grid.js';
import { FOR_A_YEAR } from '../../http/responses.js';

const whole = (max) => z.coerce.number().int().min(0).max(max);

const tileAddress = z.object({
  regionId: z.string(),
  z: whole(MAX_TILE_ZOOM),
  x: whole(2 ** MAX_TILE_ZOOM),
  y: whole(2 ** MAX_TILE_ZOOM),
});

export async function publicRoutes(app, { adapters: { geo } }) {
  // The region's id is in the address, so a tile never changes and browsers keep it.
  app.get(
    '/map/tiles/:regionId/:z/:x/:y',
    { schema: { hide: true, params: tileAddress }, compress: false },
    async (request, reply) => {
      const { regionId, z: zoom, x, y } = request.params;
      if (regionId !== geo.region.id) throw notFound();
      const tile = geo.map.tile(zoom, x, y);
      reply
        .type('application/json')
        .headers({ 'cache-control': FOR_A_YEAR, vary: 'accept-encoding' });
      if (!new Negotiator(request).encoding(['gzip'])) return reply.send(gunzipSync(tile));
      return reply.header('content-encoding', 'gzip').send(tile);
    },
  );
}
