import { openPhonePage } from '../../test/browser.js';
import { signInCodeFor } from '../../test/outbox.js';

const TIMEOUT_MS = 30_000;

const storageFor = ({ token, userId, email }) => [
  { name: 'session-token', value: token },
  { name: 'session', value: JSON.stringify({ status: 'signedIn', userId, email }) },
];

/**
 * Opens the built app on a phone-sized page: signed in as `owner` (from `server.newOwner()`), or at
 * Welcome without one. `path` is under /app, and other options go to `browser.newContext`.
 * `page.faults` collects uncaught errors.
 */
export async function openOwnerApp(browser, server, { owner, path = '', ...options } = {}) {
  const localStorage = owner ? storageFor(owner) : [];
  const page = await openPhonePage(browser, {
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...options,
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  page.faults = [];
  page.on('pageerror', (error) => page.faults.push(error.message));
  await page.goto(`${server.url}/app/${path}`);
  return page;
}

export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** From Welcome, with the code that the server wrote to its outbox. */
export async function signInThroughScreens(page, server, email) {
  await tap(page, 'Sign in');
  await page.getByLabel('Email').fill(email);
  await tap(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await signInCodeFor(server.dataDir, email));
}

/** From Business Setup to Today. */
export async function setUpBusiness(page, name) {
  await page.getByLabel('Business name').fill(name);
  await tap(page, 'Save and start');
  await page.getByRole('tab', { name: 'Today' }).waitFor();
}
