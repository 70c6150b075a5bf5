import { generateRequestDetails } from 'web-push';
import { SECOND } from '#core/calendar-days.js';

const TIMEOUT_MS = 10 * SECOND;

// A stranger chooses the endpoint, so anything else would let them aim the server at other hosts.
const PUSH_HOSTS = [
  'fcm.googleapis.com',
  'android.googleapis.com',
  'updates.push.services.mozilla.com',
];
const PUSH_DOMAINS = ['.push.apple.com', '.notify.windows.com'];

export function isPushService(endpoint) {
  const url = URL.parse(endpoint);
  if (url?.protocol !== 'https:' || url.port || url.username || url.password) return false;
  return (
    PUSH_HOSTS.includes(url.hostname) ||
    PUSH_DOMAINS.some((domain) => url.hostname.endsWith(domain))
  );
}

/** Web Push to a customer's browser. Tests pass a `post` that leads to their own push server. */
export function createPush({ keys, config, post = fetch }) {
  const subject = config.publicUrl?.startsWith('https:')
    ? config.publicUrl
    : 'mailto:postmaster@localhost';
  const vapidDetails = { subject, ...keys.vapid };

  /** Resolves once the service has the message, or has forgotten the browser. */
  async function send(subscription, message, { ttlSeconds }) {
    if (!isPushService(subscription.endpoint)) throw new Error('Not a push service');
    const { endpoint, method, headers, body } = generateRequestDetails(
      subscription,
      JSON.stringify(message),
      {
        vapidDetails,
        TTL: ttlSeconds,
        urgency: 'high',
        // A retry replaces a copy that is still waiting at the service.
        topic: 'reminder',
      },
    );
    const response = await post(endpoint, {
      method,
      headers,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.ok || response.status === 404 || response.status === 410) return;
    throw new Error(`The push service answered ${response.status}`);
  }

  return { send };
}
