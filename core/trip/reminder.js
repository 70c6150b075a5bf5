import { STALE_AFTER_MS } from '../countdown.js';
import { isAtDoor } from './arrival.js';
import { isCoarse } from './fix.js';

export const REMINDER_CHOICES = [2, 5, 10];
export const DEFAULT_REMINDER_MINUTES = 5;

/** The reminder fires once, so it waits for an ETA that comes from a fresh, exact fix on a route. */
export function isReminderDue(trip, { track, eta }, now) {
  if (trip.reminderSentAt !== null || !trip.destination || !eta || eta.isKept) return false;
  if (eta.seconds > trip.reminderMinutes * 60) return false;
  if (now - eta.at > STALE_AFTER_MS || isCoarse(track.fix)) return false;
  // A lone fix at the door is more likely a fault than a trip that ends where it starts.
  return track.isConfirmed || !isAtDoor(track.fix, trip.destination);
}
