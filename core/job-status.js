/** Status → action → next status. The server applies it; the app reads it to choose buttons. */
const TRANSITIONS = {
  new: { schedule: 'scheduled', decline: 'declined', cancel: 'cancelled' },
  // Start needs the server, so an owner with no signal arrives without a trip.
  scheduled: { start: 'en_route', arrive: 'arrived', cancel: 'cancelled' },
  en_route: { arrive: 'arrived', cancelTrip: 'scheduled', cancel: 'cancelled' },
  arrived: { complete: 'completed', cancel: 'cancelled' },
  completed: {},
  cancelled: {},
  declined: {},
};

export const STATUSES = Object.keys(TRANSITIONS);

/** Scheduling comes with an edit, and starting with a trip. */
export const OWNER_ACTIONS = ['arrive', 'complete', 'cancel', 'decline', 'cancelTrip'];

/** Booked and not yet done. */
export const BOOKED_STATUSES = ['scheduled', 'en_route', 'arrived'];

/** Shown on a day in Today and the Calendar. */
export const DAY_STATUSES = [...BOOKED_STATUSES, 'completed'];

export const nextStatus = (status, action) => TRANSITIONS[status][action] ?? null;

/** The main action comes first. */
export const actionsFor = (status) => Object.keys(TRANSITIONS[status]);

export const isOpen = (status) => actionsFor(status).length > 0;

/** Whether the action's result already holds, as when Arrived is tapped just after auto-arrival. */
export const isAlreadyDone = (status, action) =>
  STATUSES.some((from) => nextStatus(from, action) === status);
