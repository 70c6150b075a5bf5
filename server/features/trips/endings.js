import { SECOND } from '#core/calendar-days.js';
import { isAtDoor } from '#core/trip/arrival.js';
import { endingOf, jobActionFor, LINK_LIFETIME_MS, POSITIONS_KEPT_MS } from '#core/trip/ending.js';
import { lockBusiness, transact } from '../../db/transact.js';
import { findJob } from '../jobs/store.js';
import { findActiveTrip, listOverdue, updateActiveTrip } from './store.js';
import { deleteSubscriptions } from './subscription-store.js';

const EXPIRIES_A_SWEEP = 500;

/** The first ETA, and how long the drive really took from then. */
function timesOf({ firstEta, dwellMs }, { endedAt, endReason }) {
  if (!firstEta) return {};
  const drivenSeconds = Math.max(0, Math.round((endedAt - dwellMs - firstEta.at) / SECOND));
  return {
    predictedSeconds: firstEta.seconds,
    actualSeconds: endReason === 'arrived' ? drivenSeconds : null,
  };
}

/** Every way that a trip ends. Functions that take `trx` expect the business to be locked in it. */
export function createEndings({ db, clock, services }, { live, tellOwner }) {
  /** Ends the trip, leaving its job alone. One that is overdue has expired, whatever the `reason`. */
  async function closeTrip(trx, afterCommit, trip, reason) {
    const now = clock.now();
    const ending = endingOf(trip, now) ?? { endedAt: now, endReason: reason };
    await updateActiveTrip(trx, trip.id, {
      ...ending,
      ...timesOf(live.freshen(trip).progress, ending),
      purgeAt: ending.endedAt + POSITIONS_KEPT_MS,
    });
    await deleteSubscriptions(trx, trip.id);
    afterCommit(() => {
      live.announceEnd(trip.id, ending);
      tellOwner({ ...trip, ...ending });
    });
  }

  async function endWithJob(trx, afterCommit, trip, reason) {
    await closeTrip(trx, afterCommit, trip, reason);
    const action = jobActionFor(reason);
    if (action)
      await services.jobs.move(
        trx,
        afterCommit,
        await findJob(trx, trip.businessId, trip.jobId),
        action,
      );
  }

  /** Ends the business's active trip, if `applies` to it as it is now stored. */
  const endActive = (businessId, reason, applies) =>
    transact(db, async (trx, afterCommit) => {
      await lockBusiness(trx, businessId);
      const trip = await findActiveTrip(trx, businessId);
      if (trip && applies(trip)) await endWithJob(trx, afterCommit, trip, reason);
    });

  const end = ({ id, businessId }, reason) =>
    endActive(businessId, reason, (active) => active.id === id);

  async function arriveByDwell(trip) {
    const { fix } = trip.progress.track;
    // The pin may have moved since this process last heard.
    const isThere = ({ id, destination, approximate }) =>
      id === trip.id && destination && !approximate && isAtDoor(fix, destination);
    await endActive(trip.businessId, 'arrived', isThere);
    if (trip.endedAt === null) await live.reload(trip.id);
  }

  async function endForJob(trx, afterCommit, job, reason) {
    const trip = await findActiveTrip(trx, job.businessId);
    if (trip?.jobId === job.id) await closeTrip(trx, afterCommit, trip, reason);
  }

  async function expireOverdue() {
    for (const trip of await listOverdue(db, clock.now() - LINK_LIFETIME_MS, EXPIRIES_A_SWEEP))
      await end(trip, 'expired');
  }

  return {
    end,
    endWithJob,
    arriveByDwell,
    endForJob,
    endForBusiness: (businessId) => endActive(businessId, 'cancelled', () => true),
    /** A phone that is signed out can send no more pings. With no `sessionId`, all of them are. */
    endForSignOut: (businessId, sessionId) =>
      endActive(businessId, 'stopped', (trip) => !sessionId || trip.sessionId === sessionId),
    expireOverdue,
  };
}
