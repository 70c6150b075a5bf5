import { endingOf, isLinkExpired } from '#core/trip/ending.js';
import { notFound, orNotFound } from '../../errors.js';
import { findJob } from '../jobs/store.js';
import { createEndings } from './endings.js';
import { createLiveTrips } from './live-trips.js';
import { createPipeline } from './pipeline.js';
import { purgeChunk } from './position-store.js';
import { createReminders } from './reminders.js';
import { createStarting } from './starting.js';
import * as store from './store.js';
import { ownerView, publicView } from './views.js';

const TOKEN = /^[\w-]{32}$/;
const PURGE_CHUNKS_A_SWEEP = 100;

export function createTripsService(context) {
  const { db, clock, adapters, links, services } = context;
  const live = createLiveTrips(context);
  const forOwner = (trip) => trip && ownerView(live.freshen(trip), links, clock.now());
  const tellOwner = (trip) =>
    adapters.bus.publish(`business:${trip.businessId}`, { type: 'trip', trip: forOwner(trip) });

  const endings = createEndings(context, { live, tellOwner });
  const reminders = createReminders(context, { live });
  const starting = createStarting(context, { live, endings, tellOwner });
  const pipeline = createPipeline(context, { live, endings, reminders });

  function owned(business, trip) {
    if (trip?.businessId !== business.id) throw notFound();
    return trip;
  }

  /** Null for a link that is unknown, deleted or expired. */
  async function findByToken(token) {
    const trip = TOKEN.test(token) ? await store.findTripByToken(db, token) : null;
    return trip && !isLinkExpired(trip, clock.now()) ? live.freshen(trip) : null;
  }

  const linked = async (token) => orNotFound(await findByToken(token));
  const stateOf = async (token) => publicView(await linked(token), clock.now());

  async function announceChange(id) {
    await live.announceChange(id);
    const trip = await store.findTrip(db, id);
    if (trip) tellOwner(trip);
  }

  async function retarget(trx, afterCommit, job) {
    const trip = await store.findActiveTrip(trx, job.businessId);
    if (trip?.jobId !== job.id) return;
    afterCommit(async () => {
      await announceChange(trip.id);
      const held = await live.get(trip.id);
      if (held?.endedAt === null) pipeline.retarget(held);
    });
  }

  async function sweep() {
    await endings.expireOverdue();
    await reminders.pushDue();
    await live.findUnannouncedEnds();
    for (let chunk = 0; chunk < PURGE_CHUNKS_A_SWEEP; chunk += 1) {
      if (!(await purgeChunk(db, clock.now()))) break;
    }
  }

  return {
    // For the owner.
    startTrip: async (business, id, request) =>
      forOwner(await starting.start(business, id, request)),

    async endTrip(business, id, reason) {
      await endings.end(owned(business, await store.findTrip(db, id)), reason);
      return forOwner(orNotFound(await store.findTrip(db, id)));
    },

    async activeTrip(businessId) {
      const trip = await store.findActiveTrip(db, businessId);
      return trip && !endingOf(trip, clock.now()) ? forOwner(trip) : null;
    },

    async latestTrip(business, jobId) {
      orNotFound(await findJob(db, business.id, jobId));
      return forOwner(await store.findLatestTrip(db, jobId));
    },

    /** With several processes the last request may have gone to another, so this one catches up first. */
    async pingByHttp(business, id, ping) {
      const trip = await (adapters.bus.isShared ? live.reload(id) : live.get(id));
      return pipeline.receive(owned(business, trip), ping, { isUrgent: true });
    },

    /** A trip that is gone, or someone else's, reads as ended: either way the phone must stop. */
    async pingBySocket(businessId, ping) {
      const trip = await live.get(ping.tripId);
      return trip?.businessId !== businessId || pipeline.receive(trip, ping, { isUrgent: false });
    },

    // For whoever has the link.
    stateOf,

    /** A link's trip, which is kept current from now on if it is under way. */
    async holdByToken(token) {
      const trip = await findByToken(token);
      return trip?.endedAt === null ? live.get(trip.id) : trip;
    },

    async viewByToken(token) {
      const trip = await findByToken(token);
      const business = trip && (await services.business.byId(trip.businessId));
      return business && { business, state: publicView(trip, clock.now()) };
    },

    async markOpened(token) {
      const { id, openedAt } = await linked(token);
      if (openedAt === null && (await store.setOpened(db, id, clock.now())))
        await announceChange(id);
    },

    async chooseReminder(token, minutes) {
      await reminders.choose((await linked(token)).id, minutes);
      return stateOf(token);
    },

    subscribe: async (token, subscription, languageFor) => {
      const trip = await linked(token);
      const business = orNotFound(await services.business.byId(trip.businessId));
      await reminders.subscribe(trip, subscription, languageFor(business));
    },

    // For other features.
    hold: live.get,
    startedThisMonth: starting.startedThisMonth,
    endForJob: endings.endForJob,
    endForBusiness: endings.endForBusiness,
    endForSignOut: endings.endForSignOut,
    retarget,

    async markUndelivered(id) {
      if (await store.setDelivery(db, id, 'failed')) await announceChange(id);
    },

    sweep,

    async close() {
      live.close();
      await pipeline.close();
      await reminders.close();
    },
  };
}
