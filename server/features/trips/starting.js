import { monthIn } from '#core/calendar-days.js';
import { nextStatus } from '#core/job-status.js';
import { currentPlan, tripLimit } from '#core/plans.js';
import { isLinkExpired } from '#core/trip/ending.js';
import { DEFAULT_REMINDER_MINUTES } from '#core/trip/reminder.js';
import { lockBusiness, transact } from '../../db/transact.js';
import { conflict, notFound, orNotFound, planLimit } from '../../errors.js';
import { randomToken } from '../../secrets.js';
import { findJob } from '../jobs/store.js';
import { addTrip, findActiveTrip, findTrip, setDelivery } from './store.js';
import { countStart, startsIn } from './usage-store.js';
import { ownerView } from './views.js';

export function createStarting({ db, clock, links, services }, { live, endings, tellOwner }) {
  const underWay = new Map();

  const monthOf = (business) => ({
    businessId: business.id,
    month: monthIn(clock.now(), business.timeZone),
  });

  /** Makes room for a new trip, and says whether that ended one. */
  async function endOtherTrip(trx, afterCommit, businessId, endOther) {
    const other = await findActiveTrip(trx, businessId);
    if (!other) return false;
    if (!endOther && !isLinkExpired(other, clock.now())) throw conflict('trip_active');
    await endings.endWithJob(trx, afterCommit, other, 'cancelled');
    return true;
  }

  /** The job that was started, or null for a repeat. A refusal rolls the count back. */
  async function create(trx, afterCommit, business, id, { jobId, endOther, sessionId }) {
    orNotFound(await lockBusiness(trx, business.id));
    const repeated = await findTrip(trx, id);
    if (repeated && repeated.businessId !== business.id) throw notFound();
    if (repeated && repeated.jobId !== jobId) throw conflict();
    if (repeated) return null;

    let job = orNotFound(await findJob(trx, business.id, jobId));
    // A job whose sharing was stopped is still en route, and may share again.
    if (job.status !== 'en_route' && !nextStatus(job.status, 'start')) throw conflict();
    if (job.lat === null) throw conflict('needs_pin');

    const now = clock.now();
    if (
      !(await countStart(trx, {
        ...monthOf(business),
        limit: tripLimit(currentPlan(business, now)),
      }))
    )
      throw planLimit();
    if (await endOtherTrip(trx, afterCommit, business.id, endOther))
      job = await findJob(trx, business.id, jobId);

    await addTrip(trx, {
      id,
      businessId: business.id,
      jobId,
      sessionId,
      token: randomToken(),
      startedAt: now,
      delivery: 'manual',
      reminderMinutes: DEFAULT_REMINDER_MINUTES,
    });
    return job.status === 'en_route' ? job : services.jobs.move(trx, afterCommit, job, 'start');
  }

  async function startAndSend(business, id, request) {
    const job = await transact(db, (trx, afterCommit) =>
      create(trx, afterCommit, business, id, request),
    );
    let trip = orNotFound(await live.reload(id));
    if (!job) return trip;

    const delivery = await services.whatsapp.sendTrackingLink({
      business,
      job,
      trip: ownerView(trip, links, clock.now()),
    });
    if (delivery !== 'manual') {
      await setDelivery(db, id, delivery);
      trip = orNotFound(await live.reload(id));
    }
    tellOwner(trip);
    return trip;
  }

  /** A retry joins the Start that it repeats, so that it learns whether WhatsApp sent the link. */
  function start(business, id, request) {
    const key = `${business.id} ${id} ${request.jobId}`;
    if (!underWay.has(key))
      underWay.set(
        key,
        startAndSend(business, id, request).finally(() => underWay.delete(key)),
      );
    return underWay.get(key);
  }

  return { start, startedThisMonth: (business) => startsIn(db, monthOf(business)) };
}
