import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { accessibilityFaults } from '../test/browser.js';
import { ok } from '../test/client.js';
import { startDrive } from '../test/drive.js';
import { expectText, textOf, useTrackingPage } from './support/tracking-page.js';

const suite = useTrackingPage();
const PHONE = '+442079460123';
const SMALL = { viewport: { width: 320, height: 568 } };

async function openDriving(business, options, minutes = 7) {
  const owner = await suite.server.newOwner({ phone: PHONE, ...business });
  const drive = await startDrive(suite.server, { owner, minutes });
  await drive.step();
  const page = await suite.open(drive.trip, options);
  await page.locator('.map-van-disc').waitFor();
  return { drive, page };
}

const overflowOf = (page) =>
  page.evaluate(() => document.documentElement.scrollWidth - document.documentElement.clientWidth);

describe('access', () => {
  test.each([
    ['yellow', '#FFE100'],
    ['white', '#FFFFFF'],
    ['black', '#000000'],
  ])('a %s brand passes axe, on the way and on arrival', async (_, color) => {
    const { drive, page } = await openDriving({ primaryColor: color, accentColor: color }, SMALL);
    await drive.driveUntil(({ reminderSent }) => reminderSent);
    await expectText(page, '#banner').not.toBe('');
    expect(await accessibilityFaults(page)).toEqual([]);

    ok(await drive.owner.post(`/trips/${drive.trip.id}/end`, { reason: 'arrived' }));
    await expectText(page, 'h2').toBe('Arrived');
    expect(await accessibilityFaults(page)).toEqual([]);
  });

  test('a dead link passes axe', async () => {
    const page = await suite.open({ url: `${suite.server.url}/t/unknown` });
    expect(await accessibilityFaults(page)).toEqual([]);
  });
});

test.each([
  '</script><img src=x onerror=alert(1)>"\'',
  '{{name}} $t(tracking:call) $& <%= 1 %>',
  'W'.repeat(60),
])('the business name %s stays text, and fits a small phone', async (name) => {
  const { drive, page } = await openDriving({ name }, SMALL);
  expect(await textOf(page, 'h1')).toBe(name);
  await drive.driveUntil(({ reminderSent }) => reminderSent);
  await expectText(page, '#banner').toBe(`${name} is nearly there`);
  expect(await overflowOf(page)).toBe(0);

  ok(await drive.owner.post(`/trips/${drive.trip.id}/end`, { reason: 'arrived' }));
  await page.reload();
  expect(await textOf(page, '#detail')).toBe(`${name} is at your address.`);
  expect(await overflowOf(page)).toBe(0);
});

test('field case 19: Arabic runs right to left, keeps the name in order, and has its plurals', async () => {
  const name = 'Marlow Plumbing (24h)';
  const { drive, page } = await openDriving({ name }, { locale: 'ar' }, 14);
  expect(await page.locator('html').getAttribute('dir')).toBe('rtl');
  const [logo, title] = await Promise.all(
    ['.logo', 'h1'].map((part) => page.locator(part).boundingBox()),
  );
  expect(logo.x).toBeGreaterThan(title.x);
  expect(await page.getByRole('link', { name: 'اتصال' }).getAttribute('href')).toBe(`tel:${PHONE}`);

  const letterPlaces = await page.locator('h1 bdi').evaluate(({ firstChild }) =>
    [...firstChild.data].map((_, index) => {
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(letterPlaces).toEqual(letterPlaces.toSorted((a, b) => a - b));

  const forms = [
    [11, '11 دقيقة'],
    [3, '3 دقائق'],
    [2, 'دقيقتان'],
    [1, 'دقيقة واحدة'],
  ];
  for (const [minutes, text] of forms) {
    await drive.driveUntil(({ etaSeconds }) => etaSeconds <= minutes * 60);
    await expectText(page, 'h2').toBe(text);
  }
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('everything before the map weighs at most 38 KB gzipped, and works without it', async () => {
  const drive = await startDrive(suite.server);
  await drive.step();
  const bodies = [];
  const page = await suite.open(drive.trip, {
    async prepare(page) {
      await page.route('**/assets/*', async (route) => {
        const response = await route.fetch();
        const isMap = (await response.text()).includes('_leaflet_id');
        await (isMap ? route.abort() : route.fulfill({ response }));
      });
      page.on('response', (response) => response.status() === 200 && bodies.push(response.body()));
    },
  });
  await page.getByText('The map could not be loaded.').waitFor();
  const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body).length);
  expect(sizes.length).toBeGreaterThan(1);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(38_000);

  const { etaSeconds } = await drive.step(12);
  await expectText(page, 'h2').toBe(`${Math.ceil(etaSeconds / 60)} min`);
});
