import { SECOND } from '#core/calendar-days.js';
import { isReminderDue } from '#core/trip/reminder.js';
import { issueAt } from '#core/validation.js';
import { isPushService } from '../../adapters/push.js';
import { createBackground } from '../../background.js';
import { lockBusiness, transact } from '../../db/transact.js';
import { invalid, tooOften } from '../../errors.js';
import { translator } from '../../i18n.js';
import { claimReminder, findTrip, updateActiveTrip } from './store.js';
import * as subscriptions from './subscription-store.js';

const MAX_BROWSERS = 5;
const MAX_TRIES = 4;
// Longer than a send can take, so that no two processes send the same push.
const RETRY_MS = 15 * SECOND;

const minutesOf = (eta) => Math.max(1, Math.ceil(eta.seconds / 60));

/** The reminder fires once a trip: on the open pages, and by Web Push to each subscribed browser. */
export function createReminders({ db, clock, adapters, links, log, services }, { live }) {
  const firing = new Map();
  const background = createBackground(log);

  async function push({ tripId, endpoint, p256dh, auth, language }) {
    const trip = live.freshen(await findTrip(db, tripId));
    if (!trip || trip.endedAt !== null) return;
    const business = await services.business.byId(trip.businessId);
    const count = trip.progress.eta ? minutesOf(trip.progress.eta) : trip.reminderMinutes;
    const message = {
      title: business.name,
      body: translator(language)('reminder:body', { count }),
      url: links.tracking(trip.token),
    };
    await adapters.push.send({ endpoint, keys: { p256dh, auth } }, message, {
      ttlSeconds: count * 60,
    });
  }

  async function deliver(subscription) {
    try {
      await push(subscription);
    } catch (err) {
      log.warn({ err }, 'A reminder could not be pushed');
      if (subscription.tries < MAX_TRIES) return;
    }
    await subscriptions.deleteSubscription(db, subscription);
  }

  /** Starts the pushes that are due. A slow push service holds up neither pings nor the sweeper. */
  async function pushDue(tripId) {
    const now = clock.now();
    for (const subscription of await subscriptions.claimDue(db, {
      tripId,
      now,
      retryAt: now + RETRY_MS,
    })) {
      background.run('Recording a pushed reminder', () => deliver(subscription));
    }
  }

  async function fire(trip) {
    const claim = { etaMinutes: minutesOf(trip.progress.eta), now: clock.now() };
    // Another process has fired it, or knows of a newer choice.
    if (!(await claimReminder(db, trip.id, claim))) return void (await live.reload(trip.id));
    live.announceReminder(trip, claim.now);
    await pushDue(trip.id);
  }

  function fireIfDue(trip) {
    if (trip.endedAt !== null || !isReminderDue(trip, trip.progress, clock.now())) return;
    if (!firing.has(trip.id))
      firing.set(
        trip.id,
        fire(trip).finally(() => firing.delete(trip.id)),
      );
    return firing.get(trip.id);
  }

  async function choose(tripId, reminderMinutes) {
    if (!(await updateActiveTrip(db, tripId, { reminderMinutes }))) return;
    await live.announceChange(tripId);
    const trip = await live.get(tripId);
    if (trip) await fireIfDue(trip);
  }

  async function subscribe({ id, businessId }, { endpoint, keys }, language) {
    if (!isPushService(endpoint)) throw invalid([issueAt('endpoint', 'invalid')]);
    await transact(db, async (trx) => {
      await lockBusiness(trx, businessId);
      const trip = await findTrip(trx, id);
      if (!trip || trip.endedAt !== null || trip.reminderSentAt !== null) return;
      const others = (await subscriptions.listEndpoints(trx, id)).filter(
        (known) => known !== endpoint,
      );
      if (others.length >= MAX_BROWSERS) throw tooOften();
      await subscriptions.saveSubscription(trx, { tripId: id, endpoint, ...keys, language });
    });
  }

  return { fireIfDue, choose, subscribe, pushDue, close: background.settled };
}
