import { dayIn, minuteOfDay } from '@core/calendar-days';
import { isPlaced } from '@core/day-plan/day';
import { startWindowNow } from '@core/scheduling';
import { restoreTrip, useTrip, useTripActivity } from '@/stores/trip';
import { i18n } from '../i18n';
import { editJob } from '../jobs/job-writes';
import { refreshJobs, sendWaitingWrites, showServerAction } from '../jobs/sync';
import { log } from '../log';
import { navigationRef } from '../navigation';
import { copy, copyLink } from '../outreach';
import { errorCode, errorMessage, isUnreachable } from '../request-errors';
import { toast } from '../toast';
import { startTracking } from '../tracking/tracker';
import { obtainAccess } from './permission';
import { askAboutPin, isPinExact } from './pin';
import {
  confirmEndingOther,
  confirmMovingToToday,
  confirmRetryingTracking,
  offerUpgrade,
  offerWithoutSignal,
} from './refusals';
import { createTrip } from './server';

// Arrived takes Start's place, and cannot be undone, so it stays busy for a second tap.
const DOUBLE_TAP_MS = 700;

/** The job to drive to, or null if the owner backs out. */
async function settlePin(job) {
  if (isPinExact(job)) return job;
  const { pinned, choice } = await askAboutPin(job, {
    body: isPlaced(job) ? i18n.t('trip:pin.estimate') : job.addressText,
    alternatives: isPlaced(job) ? [{ label: i18n.t('trip:limit.proceed'), value: job }] : [],
  });
  return pinned ?? choice ?? null;
}

/** Another day's job would be driven to without ever showing on Today. False if the owner backs out. */
async function settleDay(job, { timeZone, format }) {
  const today = dayIn(Date.now(), timeZone);
  if (job.status !== 'scheduled' || job.scheduledDate === today) return true;
  const isWanted = await confirmMovingToToday(format.day(job.scheduledDate, 'long'));
  const window = startWindowNow(job, minuteOfDay(Date.now(), timeZone));
  return isWanted && editJob(job, { scheduledDate: today, ...window });
}

/** The new trip, or null once the owner has been told why there is none. */
async function obtainTrip(job, messages, endOther = false) {
  const withoutSignal = async () => {
    const isRetried = await offerWithoutSignal(job, messages.messageFor('onMyWay', job));
    return isRetried ? obtainTrip(job, messages, endOther) : null;
  };

  // The job itself, its pin, or the end of the last trip may still be waiting on this phone.
  const writes = await sendWaitingWrites(job.id);
  if (writes === 'unreachable') return withoutSignal();
  if (writes === 'refused') {
    toast.error(i18n.t('trip:notStarted'), i18n.t('trip:notSaved'));
    return null;
  }

  try {
    return await createTrip(job.id, { endOther });
  } catch (error) {
    if (isUnreachable(error)) return withoutSignal();
    if (errorCode(error) === 'trip_active') {
      return (await confirmEndingOther()) ? obtainTrip(job, messages, true) : null;
    }
    if (errorCode(error) !== 'plan_limit') throw error;
    await offerUpgrade(job, messages.messageFor('onMyWay', job));
    return null;
  }
}

/** A link to a van that never appears is worse than none, so a failure here holds the link back. */
async function insistOnTracking(trip) {
  while (!(await startTracking())) {
    if (useTrip.getState().trip?.id !== trip.id) return false;
    if (!(await confirmRetryingTracking())) {
      navigationRef.navigate('LiveTrip');
      return false;
    }
  }
  return true;
}

async function handOverLink(job, { url, delivery }, messages) {
  if (delivery === 'whatsapp') {
    const isCopied = await copy(url);
    return toast.success(i18n.t('trip:link.sent'), isCopied && i18n.t('common:linkCopied'));
  }
  await copyLink(url);
  // Not awaited: a share sheet can stay open for as long as the owner likes.
  messages.sendMessage('trackingLink', job, { url });
}

async function runStart(tapped, { messages, ...calendar }) {
  await restoreTrip();
  if (useTrip.getState().trip?.jobId === tapped.id) return navigationRef.navigate('LiveTrip');
  if (!(await obtainAccess())) return;
  const job = await settlePin(tapped);
  const trip = job && (await settleDay(job, calendar)) && (await obtainTrip(job, messages));
  if (!trip) return;
  showServerAction(job.id, 'start');
  // Android refuses to start tracking once the share sheet has put the app behind.
  if (await insistOnTracking(trip)) await handOverLink(job, trip, messages);
  await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
}

/** Everything behind the Start button. `context` comes from `useStartTrip`. */
export async function startTrip(job, context) {
  if (useTripActivity.getState().startingJobId) return;
  useTripActivity.setState({ startingJobId: job.id });
  try {
    await runStart(job, context);
  } catch (error) {
    log.warn('Start failed', errorCode(error) ?? error.message);
    toast.error(i18n.t('trip:notStarted'), errorMessage(error));
    refreshJobs();
  } finally {
    useTripActivity.setState({ startingJobId: null });
  }
}
