import { describe, expect, test } from 'vitest';
import { metresBetween } from '#core/distance.js';
import { startDrive, startTrip } from '../test/drive.js';
import { textOf, useTrackingPage } from './support/tracking-page.js';

const suite = useTrackingPage();
const STILL = { reducedMotion: 'reduce' };

/** Whether both markers are whole between the header and the panel. */
const areBothInView = (page) =>
  page.evaluate(() => {
    const boxOf = (selector) => document.querySelector(selector)?.getBoundingClientRect();
    return ['.map-van-disc', '.map-pin svg']
      .map(boxOf)
      .every(
        (box) =>
          box?.left >= 0 &&
          box.right <= innerWidth &&
          box.top >= boxOf('header').bottom &&
          box.bottom <= boxOf('.panel').top,
      );
  });

async function drag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
}

describe('the keyless map', () => {
  test("writes the streets' names, and says that the town is a demo", async () => {
    const owner = await suite.server.newOwner();
    const [{ text, ...place }] = await suite.server.adapters.geo.places.suggest('12 Tansy Row', {});
    const trip = await startTrip(owner, await owner.addJob({ addressText: text, ...place }));
    const page = await suite.open(trip, {
      ...STILL,
      prepare: (page) =>
        page.addInitScript(() => {
          window.written = '';
          CanvasRenderingContext2D.prototype.fillText = (text) => (window.written += text);
        }),
    });
    await expect.poll(() => page.evaluate(() => window.written)).toContain('Tansy Row');
    expect(await textOf(page, '.map-credit')).toBe('Demo town, not a real place');
  });

  test('keeps the van and the door in view all the way', async () => {
    const drive = await startDrive(suite.server, { minutes: 8 });
    await drive.step();
    const page = await suite.open(drive.trip, STILL);
    for (let left = drive.points.length - 1; left > 8; left -= 8) {
      const { etaSeconds } = await drive.step(8);
      await page
        .getByRole('heading', {
          name: `${Math.max(1, Math.ceil(etaSeconds / 60))} min`,
          exact: true,
        })
        .waitFor();
      await expect.poll(() => areBothInView(page)).toBe(true);
    }
  });

  test('leaves the view to a customer who drags it, until they recentre', async () => {
    const drive = await startDrive(suite.server);
    await drive.step();
    const page = await suite.open(drive.trip, STILL);
    await expect.poll(() => areBothInView(page)).toBe(true);

    await drag(page, { x: 20, y: 250 }, { x: 380, y: 250 });
    const { etaSeconds } = await drive.step(18);
    await page
      .getByRole('heading', { name: `${Math.ceil(etaSeconds / 60)} min`, exact: true })
      .waitFor();
    expect(await areBothInView(page)).toBe(false);

    await page.getByRole('button', { name: 'Recentre the map' }).click();
    await expect.poll(() => areBothInView(page)).toBe(true);
  });

  test('the marker glides between fixes', async () => {
    const drive = await startDrive(suite.server, { minutes: 3 });
    await drive.step();
    const page = await suite.open(drive.trip);
    await page.locator('.map-van-disc').waitFor();
    await page.evaluate(() => {
      const marker = document.querySelector('.map-van').parentElement;
      window.places = new Set();
      new MutationObserver(() => window.places.add(marker.style.transform)).observe(marker, {
        attributes: true,
      });
    });
    await drive.step();
    await expect.poll(() => page.evaluate(() => window.places.size)).toBeGreaterThan(3);
  });
});

test("in the owner app's web view, a tap or a drag chooses the door, and a pin found by search comes into view", async () => {
  const [destination] = await suite.server.adapters.geo.places.sample(1, 1);
  const page = await suite.open(
    { url: `${suite.server.url}/map/embed?language=en` },
    {
      prepare: (page) =>
        page.addInitScript(() => {
          window.told = [];
          window.ReactNativeWebView = { postMessage: (text) => window.told.push(JSON.parse(text)) };
        }),
    },
  );
  const told = () => page.evaluate(() => window.told);
  await expect.poll(told).toEqual([{ type: 'ready' }]);
  const show = (place) =>
    page.evaluate(
      (destination) => window.postMessage({ type: 'show', destination, canPick: true }, '*'),
      place,
    );
  await show(destination);
  const pin = await page.getByRole('img', { name: 'Destination' }).boundingBox();
  const tip = { x: pin.x + 22, y: pin.y + 48 };

  await page.touchscreen.tap(tip.x + 100, tip.y);
  await expect.poll(told).toHaveLength(2);
  await drag(page, { x: tip.x, y: tip.y - 28 }, { x: tip.x, y: tip.y - 128 });
  await expect.poll(told).toHaveLength(3);

  const [, { place: tapped }, { place: dragged }] = await told();
  expect(tapped.lng).toBeGreaterThan(destination.lng);
  expect(dragged.lat).toBeGreaterThan(destination.lat);
  const [east, north] = [tapped, dragged].map((place) => metresBetween(place, destination));
  expect(east).toBeLessThan(130);
  expect(north / east).toBeCloseTo(1, 1);

  await show({ ...destination, lat: destination.lat - 0.02 });
  const offset = async () =>
    (await page.getByRole('img', { name: 'Destination' }).boundingBox()).y - pin.y;
  await expect.poll(() => page.getByRole('button', { name: 'Recentre the map' }).count()).toBe(0);
  await expect.poll(async () => Math.abs(await offset())).toBeLessThan(3);
});

test("in the owner app's web view, the markers stay above a sheet that rises and folds", async () => {
  const { points, job } = await startDrive(suite.server);
  const page = await suite.open({ url: `${suite.server.url}/map/embed` });
  const trip = { type: 'show', canPick: false, position: points[0], destination: job };
  const show = (bottomInset) =>
    page.evaluate((message) => window.postMessage(message, '*'), { ...trip, bottomInset });
  const lowestMarker = () =>
    page
      .locator('.map-van, .map-pin')
      .evaluateAll((markers) => Math.max(...markers.map((one) => one.getBoundingClientRect().y)));

  await show(740);
  await page.locator('.map-van-disc').waitFor();
  expect(await lowestMarker()).toBeGreaterThan(50);
  expect(await lowestMarker()).toBeLessThan(104);

  for (const bottomInset of [600, 500, 400, 300, 100]) await show(bottomInset);
  await expect.poll(lowestMarker).toBeGreaterThan(550);
  expect(await lowestMarker()).toBeLessThan(744);
});
