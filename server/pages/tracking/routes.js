import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';
import * as z from 'zod';
import { currentPlan } from '#core/plans.js';
import { REMINDER_CHOICES } from '#core/trip/reminder.js';
import { catalogue } from '../../i18n.js';
import { GOOGLE_POLICY, googleSettings, mapView } from '../map/view.js';
import { readerOf } from '../shared/render.js';
import { describeTrip } from './view.js';

const WORKER_PATH = '/t/service-worker.js';

// A classic script, since module workers are missing from older phones.
const bundleWorker = () =>
  buildSync({
    entryPoints: [fileURLToPath(new URL('client/service-worker.js', import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
  }).outputFiles[0].text;

export async function publicRoutes(app, { config, clock, keys, adapters, links, services, pages }) {
  let worker;
  app.get(WORKER_PATH, { schema: { hide: true } }, async (request, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send((worker ??= bundleWorker())),
  );

  // Link previews fetch this too, so it changes nothing: the page's script reports the opening.
  const schema = { hide: true, params: z.object({ token: z.string() }) };
  app.get('/t/:token', { schema }, async (request, reply) => {
    const { token } = request.params;
    const found = await services.trips.viewByToken(token);
    if (!found)
      return pages.send(reply.code(404), 'inactive', { title: request.t('tracking:inactive') });

    const { business, state } = found;
    const { language, locale, t } = readerOf(request, business);
    const wording = { name: business.name, locale, timeZone: business.timeZone };
    const trip = describeTrip(state, Date.parse(state.serverTime), { ...wording, t });
    const google = trip.isLive ? googleSettings(config, language) : null;

    return pages.send(reply, 'tracking', {
      business,
      title: business.name,
      description: t('tracking:preview'),
      url: links.tracking(token),
      policy: google ? GOOGLE_POLICY : {},
      view: {
        trip,
        state,
        reminderChoices: REMINDER_CHOICES,
        map: mapView(adapters.geo.region, google),
        hasFooter: currentPlan(business, clock.now()) === 'free',
      },
      data: trip.isLive && {
        ...wording,
        state,
        path: `/t/${token}`,
        workerUrl: WORKER_PATH,
        vapidKey: keys.vapid.publicKey,
        messages: catalogue(language, 'tracking'),
      },
    });
  });
}
