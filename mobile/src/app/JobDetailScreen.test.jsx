import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { formatDay } from '@core/format';
import { useTripActivity } from '@/stores/trip';
import { newOwner } from '../../test/owner';
import { goOffline, goOnline, goTo, press, renderApp, type } from '../../test/render-app';
import { dayAhead, storedJob, untilStored } from '../../test/requests';

async function openJob(fields) {
  const owner = await newOwner();
  const job = await owner.addJob(fields);
  await renderApp(owner, 'JobDetail', { jobId: job.id });
  await screen.findByText('HISTORY');
  return { owner, job };
}

const hasButton = (name) => screen.queryByRole('button', { name }) !== null;
const jobCount = async (owner) => (await owner.api.get('/jobs')).data.jobs.length;

test('the buttons follow the job from scheduled to completed', async () => {
  const { owner, job } = await openJob({ accessNotes: 'Top bell' });
  expect(screen.getByText('Top bell')).toBeTruthy();
  expect(['Start', 'Route', 'Cancel job'].every(hasButton)).toBe(true);
  expect(['Complete', 'Decline', 'Copy tracking link'].some(hasButton)).toBe(false);
  await press('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550143');

  const { data: trip } = await owner.api.put(`/trips/${randomUUID()}`, { jobId: job.id });
  await press('Copy tracking link');
  expect(await Clipboard.getStringAsync()).toBe(trip.url);

  await press(/^Arrived$/);
  await untilStored(owner, job.id, { status: 'arrived' });
  await press('Complete');
  await screen.findByRole('button', { name: 'Undo' });
  expect(['Start', 'Cancel job', 'Reschedule'].some(hasButton)).toBe(false);
  expect(hasButton('Book again')).toBe(true);
});

test('only a job that is on the way with no trip says that sharing stopped, and has no link', async () => {
  const { owner, job } = await openJob();
  await waitFor(() => expect(useTripActivity.getState().isCatchingUp).toBe(false));
  expect(screen.queryByText('Sharing stopped')).toBeNull();

  const { data: trip } = await owner.api.put(`/trips/${randomUUID()}`, { jobId: job.id });
  await screen.findByRole('button', { name: 'Cancel trip' });
  await owner.api.post(`/trips/${trip.id}/end`, { reason: 'stopped' });
  await screen.findByText('Sharing stopped');
  expect(hasButton('Copy tracking link')).toBe(false);

  await press(/^Arrived$/);
  await screen.findByRole('button', { name: 'Complete' });
  expect(screen.queryByText('Sharing stopped')).toBeNull();
});

test('cancelling a trip, and arriving without one, each ask first', async () => {
  const { owner, job } = await openJob();
  await owner.api.put(`/trips/${randomUUID()}`, { jobId: job.id });
  await press('Cancel trip');
  await screen.findByText('Cancel this trip?');
  await press('Cancel trip');
  await untilStored(owner, job.id, { status: 'scheduled' });

  await press('I’m already here');
  await screen.findByText('No tracking link will be sent.');
  await press(/^Arrived$/);
  await untilStored(owner, job.id, { status: 'arrived' });
});

test('a job that moves keeps its time where that is free, and the customer is told', async () => {
  const { owner, job } = await openJob({ windowStart: '09:15', windowEnd: '10:00' });
  const day = dayAhead(owner, 2);
  await press('Reschedule');
  await press(`${formatDay(day, 'en-GB', 'long')}, Free`, 'radio');
  await press('Confirm');
  await screen.findByText(/Your visit has moved to/);
  await untilStored(owner, job.id, {
    scheduledDate: day,
    windowStart: '09:15',
    windowEnd: '10:00',
  });
});

test('notes are kept as they are typed, and saved by leaving, even with no signal', async () => {
  const { owner, job } = await openJob();
  goOffline();
  await type('Notes', 'Bring a 22 mm valve ');
  expect(await AsyncStorage.getItem('note-drafts')).toContain('Bring a 22 mm valve');
  await press('Back');

  goOnline();
  await untilStored(owner, job.id, { notes: 'Bring a 22 mm valve' });
});

test('notes that are too long say so, and are still there on the next visit', async () => {
  const { owner, job } = await openJob();
  const essay = 'x'.repeat(5001);
  await type('Notes', essay);
  await screen.findByText('Too long. The limit is 5000 characters.');
  await press('Back');
  await goTo('JobDetail', { jobId: job.id });

  await screen.findByDisplayValue(essay);
  expect((await storedJob(owner, job.id)).notes).toBeNull();
});

test('cancelling and deleting each ask first', async () => {
  const { owner, job } = await openJob();
  await press('Cancel job');
  await screen.findByText('Cancel this job?');
  await press('Cancel job');
  await screen.findByText(/Your visit is cancelled/);
  await press('Not now');
  await untilStored(owner, job.id, { status: 'cancelled' });

  await press('Delete job');
  await screen.findByText('Delete this job?');
  expect(await jobCount(owner)).toBe(1);
  await press(/^Delete$/);
  await waitFor(async () => expect(await jobCount(owner)).toBe(0));
});

test('erasing a customer needs a connection, and takes their other jobs too', async () => {
  const { owner } = await openJob();
  await owner.addJob({ request: 'Bleed the radiators', scheduledDate: dayAhead(owner, -30) });
  await owner.addJob({ customer: { name: 'Ruth Adeyemi', phone: '+442079460124' } });
  await screen.findByText(/Bleed the radiators/);

  async function erase() {
    await press('Erase this customer');
    await screen.findByText(/deleted for good/);
    await press('Erase this customer');
  }
  goOffline();
  await erase();
  await screen.findByText('Not erased');
  expect(await jobCount(owner)).toBe(3);

  goOnline();
  await erase();
  await screen.findByText('Customer erased');
  expect(await jobCount(owner)).toBe(1);
  await waitFor(() => expect(screen.queryByText(/Dana Whitlock/)).toBeNull());
});

test('a typed address takes its pin from a nearby one, and keeps its text', async () => {
  const addressText = 'Barn behind the mill';
  const { owner, job } = await openJob({ addressText, placeId: null, lat: null, lng: null });
  await press('Set the pin');
  expect(await screen.findByRole('button', { name: 'Confirm the pin' })).toBeDisabled();
  await press('Find a nearby address');
  await type('Address', '12 tansy row');
  await press(/^12 Tansy Row/);
  await press('Confirm the pin');
  await untilStored(owner, job.id, { addressText, lat: expect.any(Number), approximate: false });
});

test('a job that does not exist says so', async () => {
  await renderApp(await newOwner(), 'JobDetail', { jobId: randomUUID() });
  expect(await screen.findByText(/could not be found/)).toBeTruthy();
});
