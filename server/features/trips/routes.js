import * as z from 'zod';
import { idParams } from '#core/schemas/fields.js';
import { ping, pushSubscription, reminderChoice, tripEnd, tripStart } from '#core/schemas/trip.js';
import { NO_CONTENT } from '../../http/responses.js';
import { languageOf } from '../../i18n.js';
import { maybeTrip, pingResponse, stateResponse, tripResponse } from './responses.js';

export async function ownerRoutes(app, { services: { trips } }) {
  app.put(
    '/trips/:id',
    {
      schema: {
        summary: 'Start a trip',
        params: idParams,
        body: tripStart,
        response: { 200: tripResponse },
      },
    },
    ({ business, session, params, body }) =>
      trips.startTrip(business, params.id, { sessionId: session.id, ...body }),
  );

  app.post(
    '/trips/:id/pings',
    {
      schema: {
        summary: "Report the van's position",
        params: idParams,
        body: ping,
        response: { 200: pingResponse },
      },
    },
    async ({ business, params, body }) => ({
      ended: await trips.pingByHttp(business, params.id, body),
    }),
  );

  app.post(
    '/trips/:id/end',
    {
      schema: {
        summary: 'End a trip',
        params: idParams,
        body: tripEnd,
        response: { 200: tripResponse },
      },
    },
    ({ business, params, body }) => trips.endTrip(business, params.id, body.reason),
  );

  app.get(
    '/trips/active',
    { schema: { summary: 'The trip under way', response: { 200: maybeTrip } } },
    async ({ business }) => ({ trip: await trips.activeTrip(business.id) }),
  );

  app.get(
    '/jobs/:id/trip',
    { schema: { summary: "A job's latest trip", params: idParams, response: { 200: maybeTrip } } },
    async ({ business, params }) => ({ trip: await trips.latestTrip(business, params.id) }),
  );
}

export async function publicRoutes(app, { services: { trips } }) {
  const params = z.object({ token: z.string() });

  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  app.get(
    '/t/:token/state',
    {
      schema: { summary: 'What the tracking link shows', params, response: { 200: stateResponse } },
    },
    (request) => trips.stateOf(request.params.token),
  );

  app.post(
    '/t/:token/opened',
    { schema: { summary: 'The customer has seen the page', params, response: NO_CONTENT } },
    async (request, reply) => {
      await trips.markOpened(request.params.token);
      return reply.code(204).send();
    },
  );

  app.put(
    '/t/:token/reminder',
    {
      schema: {
        summary: 'Choose when to be reminded',
        params,
        body: reminderChoice,
        response: { 200: stateResponse },
      },
    },
    (request) => trips.chooseReminder(request.params.token, request.body.minutes),
  );

  app.post(
    '/t/:token/subscriptions',
    {
      schema: {
        summary: 'Have the reminder pushed to a browser',
        params,
        body: pushSubscription,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await trips.subscribe(request.params.token, request.body, (business) =>
        languageOf(request, business.language),
      );
      return reply.code(204).send();
    },
  );
}
