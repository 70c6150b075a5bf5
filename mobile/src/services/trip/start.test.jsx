import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import * as Clipboard from 'expo-clipboard';
import * as Location from 'expo-location';
import { Linking, Share } from 'react-native';
import { minuteOfDay, toMinutes } from '@core/calendar-days';
import { useTripActivity } from '@/stores/trip';
import { newOwner } from '../../../test/owner';
import {
  DENIED,
  GRANTED,
  UNASKED,
  activeTripOf,
  customerView,
  isTracking,
  northOf,
  reportPosition,
  setPermissions,
} from '../../../test/phone-position';
import { goOffline, goOnline, press, renderApp } from '../../../test/render-app';
import { dayAhead, storedJob } from '../../../test/requests';
import { api } from '../api';
import { act as actOnJob, editJob, saveJob } from '../jobs/job-writes';
import { navigationRef } from '../navigation';

let owner, job;

async function pressStart() {
  await waitFor(() => expect(useTripActivity.getState().startingJobId).toBeNull());
  await press('Start');
}

const statusOf = async ({ id }) => (await owner.api.get(`/jobs/${id}`)).data.status;
const tripsCounted = async () => (await owner.api.get('/plan')).data.tripsStarted;
const linkIsShared = (times = 1) => waitFor(() => expect(Share.share).toHaveBeenCalledTimes(times));

async function openJob(fields, business) {
  owner = await newOwner(business);
  job = await owner.addJob(fields);
  await renderApp(owner);
}

/** The server takes each Start, and its answer is lost on the way back. */
function loseAnswersToStart() {
  const send = axios.getAdapter(api.defaults.adapter);
  api.defaults.adapter = async (config) => {
    const response = await send(config);
    if (config.method !== 'put') return response;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

test('acceptance check 5: with location denied, Start is blocked and links to Settings', async () => {
  setPermissions({ foreground: DENIED });
  await openJob();
  await pressStart();

  expect(await screen.findByText('Start needs your location')).toBeOnTheScreen();
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(await activeTripOf(owner)).toBeNull();
  expect(await statusOf(job)).toBe('scheduled');
});

test('acceptance check 6: one tap starts the trip, tracks, then copies and sends the link', async () => {
  await openJob();
  const button = await screen.findByRole('button', { name: /^Start/ });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await linkIsShared();

  const { url } = await activeTripOf(owner);
  expect(await statusOf(job)).toBe('en_route');
  expect(await tripsCounted()).toBe(1);
  expect(await Clipboard.getStringAsync()).toBe(url);
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(url) });
  const order = [Location.startLocationUpdatesAsync, Clipboard.setStringAsync, Share.share].flatMap(
    ({ mock }) => mock.invocationCallOrder,
  );
  expect(order).toEqual([...order].sort((a, b) => a - b));

  for (const metres of [600, 500]) {
    await reportPosition(northOf(job, metres));
    expect((await customerView(url)).position).toMatchObject(northOf(job, metres));
  }
});

test('acceptance check 10: at the free limit, Start offers the upgrade and creates nothing', async () => {
  await openJob();
  for (let count = 0; count < 20; count += 1) {
    const { data } = await owner.api.put(`/trips/${randomUUID()}`, { jobId: job.id });
    await owner.api.post(`/trips/${data.id}/end`, { reason: 'cancelled' });
  }
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Live trip/ })).toBeNull());
  await pressStart();
  await press('Upgrade');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Plan'));
  expect(await activeTripOf(owner)).toBeNull();
  expect(await tripsCounted()).toBe(20);
  expect(await isTracking()).toBe(false);
});

test('acceptance check 12: Route opens driving directions to the coordinates', async () => {
  await openJob();
  await press(/^Route/);

  const { origin, pathname, searchParams } = new URL(Linking.openURL.mock.calls[0][0]);
  expect(origin + pathname).toBe('https://www.google.com/maps/dir/');
  expect(searchParams.get('destination')).toBe(`${job.lat},${job.lng}`);
  expect(searchParams.get('travelmode')).toBe('driving');
});

test('the explanation and the warnings come once, and then stand on Live Trip', async () => {
  const rough = { ...GRANTED, ios: { accuracy: 'reduced' }, android: { accuracy: 'coarse' } };
  const answers = { foreground: rough, background: { ...DENIED, canAskAgain: true } };
  setPermissions({ foreground: UNASKED, background: UNASKED, answers });
  await openJob();
  await pressStart();

  await screen.findByText(/Anyone with the customer’s link/);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');
  await screen.findByText('Sharing pauses when the app is closed');
  await press('Start anyway');
  await screen.findByText('Your location is only approximate');
  await press('Start anyway');
  await linkIsShared();

  await act(() => actOnJob({ ...job, status: 'en_route' }, 'cancelTrip'));
  await pressStart();
  await linkIsShared(2);
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);

  await press(/^Live trip/);
  expect(await screen.findByText('Sharing pauses when the app is closed')).toBeOnTheScreen();
  expect(screen.getByText('Your location is only approximate')).toBeOnTheScreen();
});

test('a retry after a lost answer makes one trip, counts once and sends one link', async () => {
  await openJob({}, { linkChannel: 'sms' });
  loseAnswersToStart();
  await pressStart();
  await screen.findByText('No signal');
  const { id, url } = await activeTripOf(owner);

  goOnline();
  await press('Try again');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledTimes(1));
  const [[sms]] = Linking.openURL.mock.calls;
  expect(sms).toMatch(/^sms:\+12025550143[?&]body=/);
  expect(decodeURIComponent(sms)).toContain(url);
  expect((await activeTripOf(owner)).id).toBe(id);
  expect(await tripsCounted()).toBe(1);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('with no signal it offers a plain text, and nothing starts later', async () => {
  await openJob();
  await screen.findByRole('button', { name: /^Start/ });
  goOffline();
  await pressStart();
  await press('Text “on my way”');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  expect(decodeURIComponent(Linking.openURL.mock.calls[0][0])).toMatch(
    /^sms:.*on my way to you\.$/,
  );

  goOnline();
  await act(() => editJob(job, { notes: 'Back in signal' }));
  await waitFor(async () =>
    expect((await owner.api.get(`/jobs/${job.id}`)).data.notes).toBeTruthy(),
  );
  expect(await activeTripOf(owner)).toBeNull();
});

test('a job that is still in the outbox reaches the server first', async () => {
  await openJob({ scheduledDate: '2040-01-01' });
  const { customer, addressText, lat, lng, request, windowStart, windowEnd } = job;
  const { date: scheduledDate } = (await owner.api.get('/today')).data;
  const id = randomUUID();
  goOffline();
  const body = { customer, addressText, lat, lng, request, scheduledDate, windowStart, windowEnd };
  await act(() => saveJob(id, body));
  await pressStart();
  await screen.findByText('No signal');

  // The signal is back, and the app has not noticed yet.
  api.defaults.adapter = axios.defaults.adapter;
  await press('Try again');
  await linkIsShared();
  expect((await activeTripOf(owner)).jobId).toBe(id);
});

test('a second trip prompts to end the first', async () => {
  await openJob();
  await pressStart();
  await linkIsShared();
  const first = await activeTripOf(owner);
  const second = await owner.addJob({ windowStart: '12:00', windowEnd: '13:00' });
  await pressStart();
  await press('End it and start');
  await linkIsShared(2);

  expect([await statusOf(job), await statusOf(second)]).toEqual(['scheduled', 'en_route']);
  expect((await customerView(first.url)).status).toBe('ended');
  await reportPosition(northOf(second, 500));
  expect((await activeTripOf(owner)).position).toMatchObject(northOf(second, 500));
});

test('tracking that fails to start is reported, and holds the link back', async () => {
  const { getMockImplementation } = Location.startLocationUpdatesAsync;
  const working = getMockImplementation();
  Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Service not allowed'));
  await openJob();
  await pressStart();
  const retry = screen.findByRole('button', { name: 'Try again' });
  await retry.finally(() => Location.startLocationUpdatesAsync.mockImplementation(working));
  expect(screen.getAllByText('Your position is not being shared')).not.toHaveLength(0);
  expect(Share.share).not.toHaveBeenCalled();

  await press('Try again');
  await linkIsShared();
  expect(await isTracking()).toBe(true);
});

describe('with no exact pin', () => {
  const TYPED = { addressText: '7 Kiln Meadow & Yard', placeId: null, lat: null, lng: null };

  test('an approximate address may start as an estimate', async () => {
    await openJob({ placeId: null, approximate: true });
    await pressStart();
    await press('Start anyway');
    await linkIsShared();
    expect((await activeTripOf(owner)).isEstimate).toBe(true);
  });

  test('a typed address goes through Move Pin, and Start carries on', async () => {
    await openJob(TYPED);
    const { center } = (await owner.api.get('/region')).data;
    await pressStart();
    await press('Set the pin');
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('MovePin'));
    await act(async () => {
      await editJob(job, { ...center, approximate: false });
      navigationRef.goBack();
    });
    await linkIsShared();
    expect((await activeTripOf(owner)).destination).toEqual(center);
  });

  test('Route also offers the typed address', async () => {
    await openJob(TYPED);
    await press(/^Route/);
    await press('Route to the typed address');
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
    const { searchParams } = new URL(Linking.openURL.mock.calls[0][0]);
    expect(searchParams.get('destination')).toBe(TYPED.addressText);
  });
});

test("Start on another day's job asks first, and brings it to now", async () => {
  owner = await newOwner();
  job = await owner.addJob({ scheduledDate: dayAhead(owner, 3) });
  await renderApp(owner, 'JobDetail', { jobId: job.id });
  await pressStart();
  await press('Cancel');
  expect(await activeTripOf(owner)).toBeNull();

  await pressStart();
  await press('Move to today and start');
  await linkIsShared();
  const moved = await storedJob(owner, job.id);
  expect(moved).toMatchObject({ status: 'en_route', scheduledDate: dayAhead(owner, 0) });
  const minutesIn = minuteOfDay(Date.now(), owner.business.timeZone) - toMinutes(moved.windowStart);
  expect(minutesIn).toBeGreaterThanOrEqual(0);
  expect(minutesIn).toBeLessThanOrEqual(15);
});

test('Arrived asks first while the van is far from the door', async () => {
  await openJob();
  await pressStart();
  await linkIsShared();
  await reportPosition(northOf(job, -1200));
  await screen.findAllByText(/^\d+ min$/);
  await waitFor(() => expect(useTripActivity.getState().startingJobId).toBeNull());

  await press('Arrived');
  await press('Keep going');
  expect(await isTracking()).toBe(true);
  await press('Arrived');
  await screen.findByText(/some way off/);
  await press('Arrived');
  await waitFor(async () => expect(await statusOf(job)).toBe('arrived'));
});
