import { hasArrived } from '#core/trip/arrival.js';
import { endingOf } from '#core/trip/ending.js';
import { advance, forNewDestination, withEta } from '#core/trip/progress.js';
import { createGroupCommit } from './group-commit.js';
import { createNavigator } from './navigation.js';

/** What happens to every ping, from the socket or by HTTP: filter, arrival, ETA, publish, store, reminder. */
export function createPipeline(context, { live, endings, reminders }) {
  const { clock, log } = context;
  const commits = createGroupCommit(context);
  const navigator = createNavigator(context);

  async function takeRoutedEta(trip, eta) {
    trip.progress = withEta(trip.progress, eta);
    live.announceProgress(trip);
    commits.save(trip);
    await reminders.fireIfDue(trip);
  }

  /**
   * Resolves to whether the trip is over, once the ping and all that it caused are stored. Nothing
   * waits before the viewers are told, so a trip's pings take effect in the order that they came.
   */
  async function receive(trip, ping, { isUrgent }) {
    const now = clock.now();
    if (endingOf(trip, now)) return true;

    const { progress, fixes, refused } = advance(trip.progress, ping, trip, now);
    if (refused) log.debug({ tripId: trip.id, refused }, 'Ping ignored');
    if (progress !== trip.progress) {
      trip.progress = progress;
      if (fixes.length) trip.progress = withEta(progress, navigator.etaAfterFix(trip));
      live.announceProgress(trip);
    }
    // Even a duplicate waits for a commit: it may be the retry of a ping that was never stored.
    const stored = commits.save(trip, fixes, { isUrgent });

    if (hasArrived(progress.dwellMs)) {
      await endings.arriveByDwell(trip);
    } else {
      navigator.routeIfDue(trip, takeRoutedEta);
      await reminders.fireIfDue(trip);
    }
    await stored;
    return trip.endedAt !== null;
  }

  function retarget(trip) {
    trip.navigation = null;
    trip.progress = forNewDestination(trip.progress);
    live.announceProgress(trip);
    commits.save(trip, [], { isUrgent: true });
    navigator.routeIfDue(trip, takeRoutedEta);
  }

  return { receive, retarget, close: commits.close };
}
