import * as z from 'zod';
import { LANGUAGE_CODES } from '#core/languages.js';
import { mapView } from './view.js';

const querystring = z.object({ language: z.enum(LANGUAGE_CODES).optional() });

export async function publicRoutes(app, { adapters, pages }) {
  // The keyless map alone, for the owner app. It holds no trip: the app posts what to show.
  app.get('/map/embed', { schema: { hide: true, querystring } }, async (request, reply) => {
    // A frame cannot set headers, and the app's language may differ from the browser's.
    if (request.query.language) request.headers['accept-language'] = request.query.language;
    return pages.send(reply, 'map', {
      title: request.t('tracking:map.label'),
      view: { map: mapView(adapters.geo.region) },
      policy: { 'frame-ancestors': ["'self'"] },
    });
  });
}
