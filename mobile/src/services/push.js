import { requestAlertPermission } from './alert-display';
import { log } from './log';

const listeners = new Set();

/**
 * The Push interface, in its local version: with no vendor, a message is delivered inside this
 * process, so it only arrives while the app runs. The server's email covers a closed app.
 */
export const push = {
  /** Resolves to whether this device lets alerts be shown. */
  register: () => requestAlertPermission(),

  send(target, title, body) {
    // The body names a customer, so it stays out of the log.
    log.debug('Push', title);
    listeners.forEach((listener) => listener({ target, title, body }));
  },

  /** Returns the function that stops listening. */
  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
