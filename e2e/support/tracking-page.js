import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchBrowser, openPhonePage } from '../../test/browser.js';
import { startTestServer } from '../../test/server.js';

/** Notes each alert in `window.alerts`, and stands in for the browser's push service. */
function watchAlerts(subscription) {
  const alerts = (window.alerts = { notifications: [], vibrations: 0, tones: 0 });
  navigator.vibrate = () => ++alerts.vibrations;
  OscillatorNode.prototype.start = () => alerts.tones++;
  OscillatorNode.prototype.stop = () => {};
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
    alerts.notifications.push(title);
    return showNotification.call(this, title, options);
  };
  PushManager.prototype.subscribe = async () => {
    if (!subscription) throw new DOMException('No push service', 'AbortError');
    return { toJSON: () => subscription };
  };
}

/**
 * A server and a browser for one test file. `open(trip, options)` opens a tracking link on a phone:
 * `prepare(page)` runs first, `subscription` is what its push service hands out, and the rest are
 * context options. An uncaught error or a blocked resource on any page fails the test.
 */
export function useTrackingPage(serverOptions) {
  let browser;
  let faults = [];
  const suite = {
    server: null,
    async open({ url }, { prepare, subscription, ...options } = {}) {
      const page = await openPhonePage(browser, options);
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (line) => {
        if (line.text().includes('Content Security Policy')) faults.push(line.text());
      });
      await page.addInitScript(watchAlerts, subscription);
      await prepare?.(page);
      await page.goto(url);
      return page;
    },
  };

  beforeAll(async () => {
    [suite.server, browser] = await Promise.all([
      startTestServer({ now: '2027-03-10T09:00:00Z', ...serverOptions }),
      launchBrowser(),
    ]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const seen = faults;
    faults = [];
    expect(seen).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await suite.server?.close();
  });
  return suite;
}

/** An element's text as a reader sees it, without the marks that keep a name's direction. */
export const textOf = async (page, selector) =>
  (await page.locator(selector).textContent()).replace(/[\u2068\u2069]/g, '').trim();

export const expectText = (page, selector) => expect.poll(() => textOf(page, selector));

export const minutesOf = ({ etaSeconds }) => `${Math.max(1, Math.ceil(etaSeconds / 60))} min`;

/** What the page sees when the phone is locked or unlocked. */
export const setHidden = (page, isHidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
