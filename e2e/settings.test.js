import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accessibilityFaults, launchBrowser } from '../test/browser.js';
import { startGraphApi } from '../test/graph-api.js';
import { useServer } from '../test/use-server.js';
import { openOwnerApp, tap } from './support/owner-app.js';

let browser;
let graph;
const server = useServer(async () => {
  graph = await startGraphApi();
  return { env: { WHATSAPP_API_URL: graph.url } };
});
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => Promise.all([browser.close(), graph.close()]));

async function openAt(path) {
  const owner = await server.newOwner();
  return { owner, page: await openOwnerApp(browser, server, { owner, path }) };
}

test('WhatsApp connects, takes a new auto-reply, reconnects and disconnects', async () => {
  const { owner, page } = await openAt('settings/whatsapp');
  const { credentials } = graph.addAccount();
  const link = async () => (await owner.get('/whatsapp')).body;

  await tap(page, 'Connect');
  await page.getByText('Fill this in.').waitFor();
  await page.getByLabel('Phone number ID').fill(` ${credentials.phoneNumberId} `);
  await page.getByLabel('WhatsApp Business account ID').fill(credentials.wabaId);
  await page.getByLabel('Access token').fill('not-the-token');
  await page.getByLabel('App secret').fill(credentials.appSecret);
  await tap(page, 'Connect');
  await page.getByText('WhatsApp refused this token').waitFor();
  await page.getByLabel('Access token').fill(credentials.accessToken);
  await tap(page, 'Connect');
  await page.getByText('WhatsApp is reviewing').waitFor();
  await page.getByText((await link()).displayNumber).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);

  const { enabled } = await link();
  await page.getByLabel('Message').fill('Up a ladder. Book here:');
  await page.getByRole('switch', { name: 'Send form to new contacts' }).click();
  await tap(page, 'Save');
  await expect
    .poll(link)
    .toMatchObject({ autoReplyText: 'Up a ladder. Book here:', enabled: !enabled });

  await tap(page, 'Reconnect');
  expect(await page.getByLabel('Access token').inputValue()).toBe('');
  await tap(page, 'Connect');
  await page.getByLabel('Access token').waitFor({ state: 'detached' });

  await tap(page, 'Disconnect');
  await tap(page.getByRole('dialog'), 'Disconnect');
  await page.getByText('Not connected').waitFor();
  expect((await link()).status).toBe('disconnected');
  expect(page.faults).toEqual([]);
});

test('Plan warns near the limit, and says how to get Pro where it is not on sale', async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob();
  for (let started = 0; started < 18; started += 1) {
    const trip = `/trips/${crypto.randomUUID()}`;
    await owner.put(trip, { jobId: job.id });
    await owner.post(`${trip}/end`, { reason: 'cancelled' });
  }
  const page = await openOwnerApp(browser, server, { owner, path: 'settings/plan' });
  await page.getByText('2 free trips left this month.').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);

  await tap(page, 'Upgrade');
  await page.getByRole('dialog').getByText('Ask whoever runs your server').waitFor();
  expect((await owner.get('/plan')).body.plan).toBe('free');
});

test('an export is saved byte for byte, and a right-to-left language outlasts a reload', async () => {
  const { owner, page } = await openAt('settings');
  await owner.addJob({ customer: { name: 'Zoë Müller', phone: '+12025550143' } });
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export jobs')]);
  expect(download.suggestedFilename()).toBe('jobs.csv');
  expect(await readFile(await download.path())).toEqual(
    (await owner.get('/export/jobs.csv')).bytes,
  );
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.getByText('Language', { exact: true }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.reload();
  const tabs = page.getByRole('tab');
  const [first, last] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
  expect(first.x).toBeGreaterThan(last.x);
  expect(page.faults).toEqual([]);
});
