// One line for every route. The access test fails when the router has a route that is not here.
import { randomUUID } from 'node:crypto';
import { offeredDays } from '#core/schemas/request.js';
import { pingAt } from './drive.js';
import { SUBSCRIPTION } from './full-business.js';

/** What a stranger with a business of their own must get for a request that names the victim's things. */
const REFUSED = [404];
const OWN_DATA_ONLY = [200, 204];

/**
 * A sound request to each owner route, aimed at the `full` business: `{params, query, body, form,
 * stranger}`. Those that end the session or the account come last.
 */
export function ownerCases({ business, request, van }, now) {
  const { job, trip } = van;
  const point = { lat: job.lat, lng: job.lng };
  const own = (more) => ({ stranger: OWN_DATA_ONLY, ...more });
  const theirs = (id, more) => ({ stranger: REFUSED, params: { id }, ...more });
  const { customer, addressText, placeId, scheduledDate, windowStart, windowEnd } = job;
  const schedule = { scheduledDate, windowStart, windowEnd };
  const wholeJob = { customer, addressText, placeId, ...point, ...schedule, notes: 'Changed' };

  return {
    'GET /me': own(),
    'GET /business': own(),
    'PUT /business': own({
      body: {
        id: business.id,
        name: 'Rival',
        trade: 'Gas',
        phone: '020 7946 0000',
        homeArea: { ...point, text: 'Here' },
        timeZone: 'UTC',
        country: 'GB',
        language: 'en',
        primaryColor: '#000',
        formIntro: 'Hi',
        formDaysAhead: 14,
      },
    }),
    'PUT /business/logo': own({ form: {}, file: 'logo' }),
    'DELETE /business/logo': own(),
    'GET /customers': own({ query: { q: 'Zoë' } }),
    'GET /erasure-requests': own(),
    'DELETE /erasure-requests/:id': theirs(request.customerId),
    'DELETE /customers/:id': theirs(request.customerId),
    'GET /jobs': own({
      query: { customerId: request.customerId, date: scheduledDate, status: 'new', q: 'Zoë' },
    }),
    'GET /today': own(),
    'GET /calendar': own({ query: { from: scheduledDate, to: scheduledDate } }),
    'GET /jobs/:id': theirs(request.id),
    'PUT /jobs/:id': theirs(request.id, { body: wholeJob }),
    'PATCH /jobs/:id': theirs(job.id, { body: { notes: 'Changed', ...point, ...schedule } }),
    'POST /jobs/:id/actions': theirs(job.id, { body: { action: 'cancel' } }),
    'DELETE /jobs/:id': theirs(request.id),
    'PUT /days/:date/order': own({
      params: { date: scheduledDate },
      body: { jobIds: [request.id, job.id] },
    }),
    'GET /photos/:id': theirs(request.photos[0].id, { query: { size: 'thumb' } }),
    'PUT /trips/:id': theirs(randomUUID(), { body: { jobId: job.id, endOther: true } }),
    'POST /trips/:id/pings': theirs(trip.id, { body: pingAt(van.points[3], now + 10_000) }),
    'POST /trips/:id/end': theirs(trip.id, { body: { reason: 'cancelled' } }),
    'GET /trips/active': own(),
    'GET /jobs/:id/trip': theirs(job.id),
    'POST /eta': own({ body: { from: van.points[0], to: point } }),
    'POST /drive-times': own({ body: { points: [van.points[0], point] } }),
    'GET /calendar-feed': own(),
    'POST /calendar-feed': own(),
    'DELETE /calendar-feed': own(),
    'GET /export/customers.csv': own(),
    'GET /export/jobs.csv': own(),
    'GET /plan': own(),
    'POST /plan/purchase': own({ body: { plan: 'pro' } }),
    'POST /plan/restore': own(),
    'GET /whatsapp': own(),
    'PUT /whatsapp': own({
      body: { autoReplyText: 'Hello', enabled: true, phoneNumberId: '', accessToken: '' },
    }),
    'DELETE /whatsapp': own(),
    'POST /auth/sign-out': own({ body: { everywhere: true }, signsOut: true }),
    'DELETE /account': own({ body: { confirm: 'DELETE' }, signsOut: true }),
  };
}

/** A sound request to each route that is meant to need no session. */
export function publicCases({ business, feedToken, van }, { now, regionId }) {
  const link = { params: { token: van.trip.token } };
  const form = { params: { slug: business.formSlug } };
  const ofBusiness = { query: { form: business.formSlug } };
  const webhook = { params: { id: business.id } };
  const attempt = { email: 'someone@example.com', code: '123456' };

  return {
    'GET /': {},
    'GET /app': {},
    'GET /app/*': { params: { '*': 'favicon.ico' } },
    'GET /assets/:name': { params: { name: 'page.js' } },
    'GET /health': {},
    'GET /openapi.json': {},
    'GET /choices': {},
    'GET /region': {},
    'GET /places/suggest': { query: { q: '12 tansy', form: business.formSlug } },
    'GET /map/embed': { query: { language: 'en' } },
    'GET /map/tiles/:regionId/:z/:x/:y': { params: { regionId, z: 0, x: 0, y: 0 } },
    'POST /auth/request-code': { body: { email: attempt.email, language: 'en' } },
    'POST /auth/verify-code': { body: attempt },
    'GET /logos/:id': { params: { id: business.logoUrl.split('/').at(-1) } },
    'GET /calendar/:token/jobs.ics': { params: { token: feedToken } },
    'GET /f/:slug': { ...form, query: { phone: '+12025550143', via: 'whatsapp' } },
    'POST /f/:slug/phone': { ...form, body: { phone: '+12025550143' } },
    'POST /f/:slug': {
      ...form,
      file: 'photos',
      form: {
        id: randomUUID(),
        name: 'Teo',
        phone: '+12025550143',
        address: '12 tansy',
        placeId: van.job.placeId,
        unit: '2',
        accessNotes: 'Gate',
        request: 'Leak',
        preferredDays: offeredDays(business, now)[1],
      },
    },
    'GET /privacy': ofBusiness,
    'POST /privacy/erase': { ...ofBusiness, fields: { phone: '+12025550143' } },
    'POST /privacy/code': { ...ofBusiness, fields: { email: attempt.email } },
    'POST /privacy/delete': { ...ofBusiness, fields: { ...attempt, confirm: 'DELETE' } },
    'GET /t/service-worker.js': {},
    'GET /t/:token': link,
    'GET /t/:token/state': link,
    'POST /t/:token/opened': link,
    'PUT /t/:token/reminder': { ...link, body: { minutes: 5 } },
    'POST /t/:token/subscriptions': { ...link, body: SUBSCRIPTION },
    'GET /t/:token/ws': link,
    'GET /ws': {},
    'GET /webhooks/whatsapp/:id': {
      ...webhook,
      query: { 'hub.mode': 'subscribe', 'hub.verify_token': 'wrong', 'hub.challenge': '1' },
    },
    'POST /webhooks/whatsapp/:id': { ...webhook, body: { entry: [] } },
  };
}
