import { describe, expect, test } from 'vitest';
import { startDrive } from '../test/drive.js';
import { googleMapsStandIn } from './support/google-maps-stand-in.js';
import { expectText, useTrackingPage } from './support/tracking-page.js';

const suite = useTrackingPage({
  env: { GOOGLE_MAPS_API_KEY: 'test-key', GOOGLE_MAPS_MAP_ID: 'test-map' },
});

const serveStandIn = (route) =>
  route.fulfill({ contentType: 'text/javascript', body: `(${googleMapsStandIn})()` });

/** Every request for another host goes to `answer`, so none leaves the machine. */
async function openWithGoogle(answer, prepare) {
  const drive = await startDrive(suite.server);
  await drive.step();
  const outside = [];
  const page = await suite.open(drive.trip, {
    async prepare(page) {
      await prepare?.(page);
      await page.route(
        ({ origin }) => origin !== suite.server.url,
        (route) => {
          outside.push({ url: route.request().url(), headers: route.request().headers() });
          return answer(route);
        },
      );
    },
  });
  return { drive, page, outside };
}

async function expectKeylessMap(page) {
  await page.locator('[data-provider=keyless] canvas').waitFor();
  expect(await page.locator('.map-van').count()).toBe(1);
  await expectText(page, 'h2').toMatch(/^\d+ min$/);
}

describe('with a Google Maps key', () => {
  test("Google's map carries the two markers, and the van's moves", async () => {
    const { drive, page } = await openWithGoogle(serveStandIn);
    await page.locator('[data-provider=google]').waitFor();
    const { lat, lng } = (await drive.step(3)).position;
    await expect
      .poll(() => page.evaluate(() => window.googleCalls.markers.map(({ position }) => position)))
      .toEqual([
        { lat: drive.job.lat, lng: drive.job.lng },
        { lat, lng },
      ]);

    const { maps, bounds } = await page.evaluate(() => window.googleCalls);
    expect(maps).toMatchObject([{ mapId: 'test-map' }]);
    expect(bounds[0].south).toBeLessThanOrEqual(drive.job.lat);
    expect(bounds[0].north).toBeGreaterThanOrEqual(drive.job.lat);
    expect(await page.locator('canvas').count()).toBe(0);
    expect(await page.locator('.map-credit').isVisible()).toBe(false);
  });

  test("the trip's token is in no request to Google", async () => {
    const { drive, page, outside } = await openWithGoogle(serveStandIn);
    await page.locator('[data-provider=google]').waitFor();
    expect(outside).toHaveLength(1);
    const { origin, searchParams } = new URL(outside[0].url);
    expect(origin).toBe('https://maps.googleapis.com');
    expect(searchParams.get('key')).toBe('test-key');
    expect(searchParams.get('auth_referrer_policy')).toBe('origin');
    expect(outside[0].headers.referer).toBe(`${suite.server.url}/`);
    expect(JSON.stringify(outside)).not.toContain(drive.trip.token);
  });

  test('the keyless map takes over when Google cannot be reached', async () => {
    const { page } = await openWithGoogle((route) => route.abort());
    await expectKeylessMap(page);
  });

  test('the keyless map takes over when Google refuses the key', async () => {
    const { page } = await openWithGoogle(serveStandIn);
    await page.locator('[data-provider=google]').waitFor();
    await page.evaluate(() => window.gm_authFailure());
    await expectKeylessMap(page);
  });

  test("the keyless map takes over when Google's script never starts", async () => {
    const { page, outside } = await openWithGoogle(
      (route) => route.fulfill({ contentType: 'text/javascript', body: '' }),
      (page) => page.clock.install(),
    );
    await expect.poll(() => outside).toHaveLength(1);
    await page.clock.fastForward(15_000);
    await expectKeylessMap(page);
  });
});
