import { randomUUID } from 'node:crypto';
import {
  act,
  cleanup,
  fireEvent,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Location from 'expo-location';
import { Linking, Share } from 'react-native';
import { MINUTE } from '@core/calendar-days';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useTripProgress } from '@/hooks/useTripProgress';
import { useTrip } from '@/stores/trip';
import { newOwner, serverClient, someAddress } from '../../test/owner';
import {
  activeTripOf,
  customerView,
  isTracking,
  locationAt,
  northOf,
  reportPosition,
  runTask,
} from '../../test/phone-position';
import { goOffline, goOnline, press, renderApp } from '../../test/render-app';

let owner, job, trip;

const statusOfJob = async () => (await owner.api.get(`/jobs/${job.id}`)).data.status;
const lastOpened = () => decodeURIComponent(Linking.openURL.mock.lastCall[0]);

beforeEach(async () => {
  owner = await newOwner();
  job = await owner.addJob({ accessNotes: 'Side gate, code 4412' });
});

async function setOff() {
  await renderApp(owner);
  await press(/^Start/);
  await waitFor(() => expect(Share.share).toHaveBeenCalled());
  trip = await activeTripOf(owner);
  await press(/^Live trip/);
  await screen.findByRole('button', { name: 'Stop sharing' });
}

test('it shows the minutes and whether the link was opened, and can send it again', async () => {
  await setOff();
  expect(screen.getByText('Side gate, code 4412')).toBeOnTheScreen();
  await reportPosition(await someAddress(40));
  expect(await screen.findByRole('heading', { name: /^\d+ min$/ })).toBeOnTheScreen();

  const path = new URL(trip.url).pathname;
  await serverClient().get(path);
  expect((await activeTripOf(owner)).openedAt).toBeNull();
  expect(screen.getByText('Link not opened yet')).toBeOnTheScreen();
  await serverClient().post(`${path}/opened`, {});
  expect(await screen.findByText('Link opened')).toBeOnTheScreen();

  await press('Text');
  expect(lastOpened()).toMatch(new RegExp(`^sms:\\+12025550143.*${trip.url}$`));
  await press('WhatsApp');
  expect(lastOpened()).toMatch(new RegExp(`^https://wa.me/12025550143.*${trip.url}$`));
  await press('Share');
  expect(Share.share).toHaveBeenCalledTimes(2);
  await press('Call');
  expect(lastOpened()).toBe('tel:+12025550143');
});

test.each([
  ['Arrived', 1, 'arrived', 'arrived'],
  ['Cancel trip', 2, 'cancelled', 'scheduled'],
  ['Stop sharing', 2, 'stopped', 'en_route'],
])('%s stops tracking with no signal, and reaches the server later', async (...row) => {
  const [button, presses, endReason, status] = row;
  await setOff();
  goOffline();
  for (let count = 0; count < presses; count += 1) await press(button);

  await waitFor(async () => expect(await isTracking()).toBe(false));
  await screen.findByRole('tab', { name: 'Today' });
  expect(screen.queryByRole('button', { name: /^Live trip/ })).toBeNull();
  expect((await customerView(trip.url)).status).toBe('en_route');

  goOnline();
  await waitFor(async () => expect((await customerView(trip.url)).endReason).toBe(endReason));
  expect(await statusOfJob()).toBe(status);
});

test('an arrival that the server notices ends the tracking and says so', async () => {
  await setOff();
  await owner.api.post(`/trips/${trip.id}/end`, { reason: 'arrived' });
  expect(await screen.findByRole('heading', { name: 'Arrived' })).toBeOnTheScreen();
  expect(await isTracking()).toBe(false);
});

test('field case 6: the owner is told that sharing paused, and can restart it', async () => {
  await setOff();
  const place = await someAddress(40);
  // The trip began 17 minutes ago, and its last fix a minute later.
  await act(async () => useTrip.setState({ lastSharedAt: Date.now() - 17 * MINUTE }));
  await runTask(locationAt(place, { speed: 12 }, Date.now() - 16 * MINUTE));

  expect(await screen.findByRole('heading', { name: 'Sharing has paused' })).toBeOnTheScreen();
  expect(screen.queryByText(/\d+ min$/)).toBeNull();
  expect((await customerView(trip.url)).reminderSent).toBe(false);

  await press('Try again');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2));
  await reportPosition(northOf(place, 20));
  expect(await screen.findByRole('heading', { name: /^\d+ min$/ })).toBeOnTheScreen();
});

test('field case 13: a link that WhatsApp fails to deliver is shown, with a Text button', async () => {
  const { metaUrl } = JSON.parse(process.env.TEST_SERVER);
  const meta = (path) => serverClient().post(metaUrl + path, { token: owner.token });
  await meta('/connect');
  await owner.api.patch(`/jobs/${job.id}`, { whatsappOptIn: true });
  await renderApp(owner);
  await press('Start');
  await screen.findByText('Link sent by WhatsApp');
  trip = await activeTripOf(owner);
  expect(await Clipboard.getStringAsync()).toBe(trip.url);
  expect(Share.share).not.toHaveBeenCalled();

  expect((await meta('/fail-last-message')).data.sentCount).toBe(1);
  await press(/^Live trip.*Link not delivered$/);
  const notice = await screen.findByText('WhatsApp couldn’t reach the customer.');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Text' })[0]));
  expect(lastOpened()).toMatch(new RegExp(`^sms:\\+12025550143.*${trip.url}$`));
  await waitFor(() => expect(notice).not.toBeOnTheScreen());
});

test('a ping renders what shows the minutes, and not what only knows of the trip', async () => {
  await setOff();
  const { result } = renderHook(() => ({ trip: useActiveTrip(), progress: useTripProgress() }));
  const before = result.current.trip;
  await reportPosition(await someAddress(40));

  await waitFor(() => expect(result.current.progress.phase).toBe('counting'));
  expect(result.current.trip).toBe(before);
});

test('reopening the app mid-trip resumes tracking', async () => {
  await setOff();
  cleanup();
  await Location.stopLocationUpdatesAsync();

  await renderApp(owner);
  await waitFor(async () => expect(await isTracking()).toBe(true));
  expect(await screen.findByRole('button', { name: /^Live trip/ })).toBeOnTheScreen();
});

test('a second device shows the trip, and sends no position unless it takes over', async () => {
  ({ data: trip } = await owner.api.put(`/trips/${randomUUID()}`, { jobId: job.id }));
  await renderApp(owner);
  await press(/^Live trip/);
  expect(await screen.findByText('Another device is sharing the position.')).toBeOnTheScreen();
  await act(() => reportPosition(northOf(job, 500)));
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect((await customerView(trip.url)).position).toBeNull();

  const longAgo = { at: new Date(Date.now() - 5 * MINUTE), sentAt: new Date() };
  await owner.api.post(`/trips/${trip.id}/pings`, { ...northOf(job, 600), ...longAgo });
  await press('Share from this device');
  await waitFor(async () => expect(await isTracking()).toBe(true));
  await reportPosition(northOf(job, 500));
  expect((await customerView(trip.url)).position).toMatchObject(northOf(job, 500));
});
