import * as z from 'zod';
import { idParams } from '#core/schemas/fields.js';

const schema = {
  summary: "A customer's photo, as JPEG",
  params: idParams,
  querystring: z.object({ size: z.literal('thumb').optional() }),
};

export async function ownerRoutes(app, { services: { photos } }) {
  app.get('/photos/:id', { schema }, async ({ business, params, query }, reply) => {
    const photo = await photos.read(business, params.id, query.size);
    return reply
      .type('image/jpeg')
      .header('cache-control', 'private, max-age=604800')
      .header('vary', 'authorization')
      .send(photo);
  });
}
