import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';
import { clockOffset } from '@core/countdown';
import { isLinkExpired } from '@core/trip/ending';

export const NO_TRIP = {
  /** What seldom changes. It is apart from `readings`, so that a ping renders little. */
  trip: null,
  /** The position and ETA that the customer sees. */
  readings: null,
  /** Whether this phone, and not another of the owner's, sends the position. */
  isSharing: false,
  hasFailedToShare: false,
  /** The newest position that the server has not confirmed. */
  waitingPing: null,
  ownPosition: null,
  lastSharedAt: null,
  /** How long sharing was interrupted, until the owner has seen it. */
  pauseMs: null,
  isLinkResent: false,
};

export const NO_ACCOUNT = {
  ...NO_TRIP,
  /** `{id, jobId}` of the last trip to end, which late messages must not bring back. */
  closed: null,
  /** `{id, jobId}` of a Start that the server has not answered. */
  attempt: null,
  /** The trip whose Stop sharing has yet to reach the server. */
  waitingStopId: null,
};

const PHONE = {
  clockOffset: 0,
  /** What holds tracking back here: 'background', 'approximate' or 'browser'. */
  limits: [],
  /** The explanation and warnings that the owner has already read. */
  seen: [],
};

export const useTrip = create(
  persist(() => ({ ...NO_ACCOUNT, ...PHONE }), {
    name: 'trip',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** What lasts only while the app runs. `isCatchingUp` until it has asked the server for news. */
export const useTripActivity = create(() => ({ startingJobId: null, isCatchingUp: true }));

let restored;

/** The system can wake the app for one position, so every way in waits for this. */
export const restoreTrip = () => (restored ??= useTrip.persist.rehydrate());

export function closeTrip(id) {
  const { trip } = useTrip.getState();
  if (trip && trip.id === id) useTrip.setState({ ...NO_TRIP, closed: { id, jobId: trip.jobId } });
}

export function closeTripIfExpired() {
  const { trip, clockOffset } = useTrip.getState();
  if (trip && isLinkExpired(trip, Date.now() + clockOffset)) closeTrip(trip.id);
}

/** Takes in a trip as the server describes it. */
export function receiveTrip(view) {
  const { id, jobId, url, delivery, openedAt, position, etaSeconds, etaUpdatedAt } = view;
  if (view.endedAt) return closeTrip(id);
  const before = useTrip.getState();
  if (id === before.closed?.id) return;

  const trip = { id, jobId, url, delivery, openedAt, startedAt: Date.parse(view.startedAt) };
  useTrip.setState({
    ...(before.trip?.id !== id && NO_TRIP),
    trip: shallow(trip, before.trip) ? before.trip : trip,
    readings: { position, etaSeconds, etaUpdatedAt, isEstimate: view.isEstimate },
    clockOffset: clockOffset(view.serverTime, Date.now()),
  });
}
