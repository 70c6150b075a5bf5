import * as z from 'zod';
import { line, point } from '#core/schemas/fields.js';
import { LONGEST_QUERY } from '../../geo/places/place-id.js';

// One request follows each few keystrokes, and a whole office may share an address.
const SUGGESTS_A_MINUTE = 1200;

const degrees = z.number();

const regionSchema = {
  summary: 'The loaded map region',
  response: {
    200: z.object({
      name: z.string(),
      isDemo: z.boolean(),
      bounds: z.object({ south: degrees, west: degrees, north: degrees, east: degrees }),
      center: point,
    }),
  },
};

const suggestSchema = {
  summary: "Addresses for what was typed, best first. `form` ranks by that business's home area",
  querystring: z.object({ q: line(LONGEST_QUERY).default(''), form: line(100).optional() }),
  response: {
    200: z.array(
      z.object({
        placeId: z.string(),
        text: z.string(),
        ...point.shape,
        approximate: z.literal(true).optional(),
      }),
    ),
  },
};

export async function publicRoutes(app, { adapters, services }) {
  app.get('/region', { schema: regionSchema }, async () => adapters.geo.region);

  app.get(
    '/places/suggest',
    {
      schema: suggestSchema,
      config: { rateLimit: { max: SUGGESTS_A_MINUTE, timeWindow: '1 minute' } },
    },
    async ({ query: { q, form } }) => {
      const business = form ? await services.business.bySlug(form) : null;
      return adapters.geo.places.suggest(q, { near: business?.homeArea });
    },
  );
}
