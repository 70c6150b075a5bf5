import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accessibilityFaults, launchBrowser } from '../test/browser.js';
import { useServer } from '../test/use-server.js';
import { openOwnerApp, openTab, signInThroughScreens, tap } from './support/owner-app.js';

const server = useServer();
let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

const previewColor = (page) =>
  page.getByTestId('preview-brand').evaluate((bar) => getComputedStyle(bar).backgroundColor);

test('acceptance check 1: a new account sets a name and a colour, and Today is empty', async () => {
  const page = await openOwnerApp(browser, server);
  await signInThroughScreens(page, server, 'sam@example.com');

  await page.getByLabel('Business name').fill('Marlow Plumbing');
  await page.getByLabel('Primary colour', { exact: true }).fill('#0f766e');
  await expect.poll(() => previewColor(page)).toBe('rgb(15, 118, 110)');
  expect(await page.getByTestId('preview-brand').innerText()).toContain('Marlow Plumbing');
  expect(await accessibilityFaults(page)).toEqual([]);

  await tap(page, 'Save and start');
  await page.getByText('No jobs today').waitFor();

  await page.reload();
  await openTab(page, 'Settings');
  await page.getByText('Business details').click();
  expect(await previewColor(page)).toBe('rgb(15, 118, 110)');
  expect(page.faults).toEqual([]);
});

test("takes a logo, a picked colour and the device's own country and zone", async () => {
  const owner = await server.signIn();
  const device = { locale: 'en-US', timezoneId: 'America/Chicago' };
  const page = await openOwnerApp(browser, server, { owner, ...device });
  await page.getByLabel('Business name').fill('Brandt Electric');

  const wide = { width: 2000, height: 1000, channels: 3, background: '#C2410C' };
  const buffer = await sharp({ create: wide }).jpeg().toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add logo')]);
  await chooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('preview-brand').locator('img').waitFor({ state: 'attached' });

  await tap(page, 'Pick: Accent colour');
  await page.getByRole('radio', { name: '#B91C1C' }).click();
  await tap(page, 'Done');
  await tap(page, 'Save and start');
  await page.getByText('No jobs today').waitFor();

  const { body: business } = await owner.get('/business');
  expect(business).toMatchObject({
    accentColor: '#B91C1C',
    country: 'US',
    timeZone: 'America/Chicago',
  });
  const { width, height } = await sharp((await owner.get(business.logoUrl)).bytes).metadata();
  expect(width / height).toBe(2);

  await page.goto(`${server.url}/app/settings/business`);
  await tap(page, 'Remove logo');
  await tap(page, 'Save');
  await expect.poll(async () => (await owner.get('/business')).body.logoUrl).toBeNull();
  expect(page.faults).toEqual([]);
});
