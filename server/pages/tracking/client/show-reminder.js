export const VIBRATION = [200, 100, 200, 100, 400];

/** The page and the worker tag it alike, so a second one would silently replace the first. */
export const showReminder = (registration, { title, body }) =>
  registration.showNotification(title, { body, tag: registration.scope, vibrate: VIBRATION });
