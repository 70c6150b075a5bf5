import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '#core/calendar-days.js';
import { ok } from '../test/client.js';
import { startDrive } from '../test/drive.js';
import {
  expectText,
  minutesOf,
  setHidden,
  textOf,
  useTrackingPage,
} from './support/tracking-page.js';

const suite = useTrackingPage();
const end = ({ owner, trip }, reason) => owner.post(`/trips/${trip.id}/end`, { reason }).then(ok);
const van = (page) => page.getByRole('img', { name: 'Current position' });
const isGrey = (page) => page.locator('.map-van.is-stale').count().then(Boolean);

async function expectNoPosition(page, { job }) {
  await expect.poll(() => page.locator('.map').count()).toBe(0);
  expect(await page.content()).not.toMatch(new RegExp(`"lat"|${String(job.lat).slice(0, 6)}`));
}

describe('the live trip', () => {
  test('waits for the first fix, then the marker moves and the minutes fall', async () => {
    const drive = await startDrive(suite.server);
    const page = await suite.open(drive.trip);
    await page.getByRole('img', { name: 'Destination' }).waitFor();
    expect(await textOf(page, 'h2')).toBe('Setting off');
    expect(await van(page).count()).toBe(0);

    const first = await drive.step();
    await expectText(page, 'h2').toBe(minutesOf(first));
    expect(await textOf(page, '#detail')).toMatch(/^Arriving around \d\d:\d\d$/);
    const before = await van(page).boundingBox();

    const later = await drive.step(20);
    expect(later.etaSeconds).toBeLessThan(first.etaSeconds - 60);
    await expectText(page, 'h2').toBe(minutesOf(later));
    await expect.poll(() => van(page).boundingBox()).not.toEqual(before);
  });

  test('counts down between pings', async () => {
    const drive = await startDrive(suite.server);
    const { etaSeconds } = await drive.step();
    const page = await suite.open(drive.trip, {
      prepare: (page) => Promise.all([page.clock.install(), page.route('**/state', () => {})]),
    });
    await van(page).waitFor();
    await page.clock.fastForward(MINUTE);
    await expectText(page, 'h2').toBe(minutesOf({ etaSeconds: etaSeconds - 60 }));
  });

  test('only a visible page counts as opened', async () => {
    const drive = await startDrive(suite.server);
    const openedAt = async () => ok(await drive.owner.get('/trips/active')).trip.openedAt;
    const page = await suite.open(drive.trip, {
      prepare: (page) =>
        page.addInitScript(() =>
          Object.defineProperty(document, 'hidden', { value: true, configurable: true }),
        ),
    });
    await page.locator('[data-provider]').waitFor();
    expect(await openedAt()).toBeNull();
    await setHidden(page, false);
    await expect.poll(openedAt).not.toBeNull();
  });

  test('an approximate address makes the minutes an estimate', async () => {
    const owner = await suite.server.newOwner();
    const job = await owner.addJob({ placeId: null, approximate: true });
    const drive = await startDrive(suite.server, { owner, job });
    await drive.step();
    const page = await suite.open(drive.trip);
    await page.getByText('Estimate', { exact: true }).waitFor();

    ok(await owner.patch(`/jobs/${job.id}`, { lat: job.lat, lng: job.lng, approximate: false }));
    await page.getByText('Estimate', { exact: true }).waitFor({ state: 'hidden' });
  });

  test('a van off the map is shown with no invented minutes', async () => {
    const drive = await startDrive(suite.server);
    await drive.ping({ lat: drive.job.lat + 1, lng: drive.job.lng });
    const page = await suite.open(drive.trip);
    await van(page).waitFor();
    expect(await textOf(page, 'h2')).toBe('No arrival time yet');
  });
});

describe('a van that goes quiet', () => {
  test('acceptance check 8: after 3 minutes without pings the page shows "Location updating…"', async () => {
    const drive = await startDrive(suite.server);
    await drive.step();
    const page = await suite.open(drive.trip, { prepare: (page) => page.clock.install() });
    await van(page).waitFor();
    expect(await isGrey(page)).toBe(false);

    suite.server.clock.advance(3 * MINUTE);
    await page.clock.fastForward(3 * MINUTE);
    await expectText(page, 'h2').toBe('Location updating…');
    expect(await isGrey(page)).toBe(true);

    const resumed = await drive.step();
    await expectText(page, 'h2').toBe(minutesOf(resumed));
    expect(await isGrey(page)).toBe(false);
  });

  test('field case 6: 16 minutes of silence show neither "1 min" nor the reminder', async () => {
    const drive = await startDrive(suite.server);
    await drive.step();
    const page = await suite.open(drive.trip, { prepare: (page) => page.clock.install() });
    await van(page).waitFor();

    for (const minutes of [3, 7, 6]) {
      suite.server.clock.advance(minutes * MINUTE);
      await Promise.all([page.clock.fastForward(minutes * MINUTE), suite.server.sweep()]);
      await expectText(page, 'h2').toBe('Location updating…');
    }
    expect(await textOf(page, '#banner')).toBe('');
    expect((await drive.state()).reminderSent).toBe(false);
  });

  test.each([
    ['6 minutes fast, a fix 5 s old is live', 6 * MINUTE, 5 * SECOND, false],
    ['6 minutes slow, a fix 3 minutes old is stale', -6 * MINUTE, 3 * MINUTE, true],
  ])("field case 3: with the viewer's clock %s", async (_, error, age, isStale) => {
    const drive = await startDrive(suite.server);
    const { etaSeconds } = await drive.step();
    suite.server.clock.advance(age);
    const page = await suite.open(drive.trip, {
      prepare: (page) => page.clock.setFixedTime(suite.server.clock.now() + error),
    });
    await van(page).waitFor();
    const minutes = minutesOf({ etaSeconds: etaSeconds - age / SECOND });
    expect(await textOf(page, 'h2')).toBe(isStale ? 'Location updating…' : minutes);
    expect(await isGrey(page)).toBe(isStale);
  });
});

describe('a connection that fails', () => {
  test('field case 8: a dead socket after unlocking still leads to "Arrived"', async () => {
    const drive = await startDrive(suite.server);
    const state = await drive.step();
    const page = await suite.open(drive.trip, {
      // Open at both ends, and carrying nothing.
      prepare: (page) => page.routeWebSocket('**/ws', () => {}),
    });
    await van(page).waitFor();
    await setHidden(page, true);
    expect(await textOf(page, 'h2')).toBe(minutesOf(state));

    await end(drive, 'arrived');
    await setHidden(page, false);
    await expectText(page, 'h2').toBe('Arrived');
    await expectNoPosition(page, drive);
  });

  test('says when it is offline, and catches up afterwards', async () => {
    const drive = await startDrive(suite.server);
    await drive.step();
    const page = await suite.open(drive.trip);
    await van(page).waitFor();

    await page.context().setOffline(true);
    await expectText(page, '#offline').toBe('No connection. Trying again…');
    const state = await drive.step(12);
    await page.context().setOffline(false);
    await expectText(page, '#offline').toBe('');
    await expectText(page, 'h2').toBe(minutesOf(state));
  });

  test('reconnects after the server restarts', async () => {
    const drive = await startDrive(suite.server);
    await drive.step();
    const page = await suite.open(drive.trip);
    await van(page).waitFor();

    await page.route('**/state', (route) => route.abort());
    await suite.server.restart();
    await end(drive, 'stopped');
    await expectText(page, 'h2').toBe('Trip ended');
  });
});

describe('the end', () => {
  test('acceptance check 9: 30 s at the door shows "Arrived", and a reload shows no position', async () => {
    const drive = await startDrive(suite.server, { minutes: 3 });
    await drive.step();
    const page = await suite.open(drive.trip);
    await van(page).waitFor();

    await drive.arrive();
    await expectText(page, 'h2').toBe('Arrived');
    await expectNoPosition(page, drive);
    await page.reload();
    expect(await textOf(page, 'h2')).toBe('Arrived');
    await expectNoPosition(page, drive);
  });

  test("an open page goes dead with the business's account", async () => {
    const drive = await startDrive(suite.server);
    await drive.step();
    const page = await suite.open(drive.trip);
    await van(page).waitFor();

    ok(await drive.owner.delete('/account', { confirm: 'DELETE' }));
    await page.getByText('This link is no longer active').waitFor();
    expect(await page.content()).not.toContain('Marlow');
  });
});
