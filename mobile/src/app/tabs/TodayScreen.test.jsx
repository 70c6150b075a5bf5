import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { addDays, dayIn, minuteOfDay, toTime } from '@core/calendar-days';
import { editJob } from '@/services/jobs/job-writes';
import { endSession, expireSession, waitingWrites } from '@/services/session';
import { newAccount, newOwner, signInAs } from '../../../test/owner';
import { goOffline, goOnline, press, renderApp } from '../../../test/render-app';

// A zone where it is now around midday, so that no test meets midnight.
const hoursEast = 12 - new Date().getUTCHours();
const timeZone = `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
const today = dayIn(Date.now(), timeZone);

let owner;

beforeEach(async () => {
  owner = await newOwner({ timeZone });
});

const book = (name, fields) =>
  owner.addJob({
    customer: { name, phone: '+12025550143' },
    windowStart: '14:00',
    windowEnd: '22:00',
    ...fields,
  });

const onServer = async ({ id }) => (await owner.api.get(`/jobs/${id}`)).data;
const expectOnServer = (job, fields) =>
  waitFor(async () => expect(await onServer(job)).toMatchObject(fields));

const rowOf = (name, testID = 'job-row') =>
  within(screen.getAllByTestId(testID).find((row) => within(row).queryByText(name)));
const namesShown = () =>
  screen
    .getAllByTestId('job-row')
    .map((row) => within(row).getByText(/^(Ann|Bob|Cy)$/).props.children);
const pressIn = (row, name) =>
  act(async () => void fireEvent.press(row.getByRole('button', { name })));

test('an empty day offers the form, and points to requests and the next booked day', async () => {
  await book('Ann', { scheduledDate: addDays(today, 2) });
  await book('Bob', { scheduledDate: null, windowStart: null, windowEnd: null });
  await renderApp(owner);
  await screen.findByText('No jobs today');
  expect(screen.getByText('Next booked day: 1 job')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add job' })).toBeOnTheScreen();
  await press('Share form link');
  expect(Share.share.mock.calls[0][0].message).toContain(owner.business.formUrl);
  await press('1 request is waiting');
  expect(await screen.findByText('Bob')).toBeOnTheScreen();
});

test('completing a job offers the next, and Undo withdraws it before the server hears', async () => {
  const ann = await book('Ann');
  await book('Bob', {
    accessNotes: 'Side gate',
    addressText: 'Mill Lane',
    placeId: null,
    lat: null,
    lng: null,
  });
  await owner.api.post(`/jobs/${ann.id}/actions`, { action: 'arrive' });
  await renderApp(owner);
  await screen.findByText('Not on the map yet');
  expect(screen.queryByText('Side gate')).toBeNull();
  await press('Complete');
  fireEvent.press(screen.getByText('Undo'));
  await screen.findByText('0 of 2 done');
  expect(waitingWrites()).toBe(0);
  expect((await onServer(ann)).status).toBe('arrived');

  await press('Complete');
  await screen.findByText('1 of 2 done');
  expect(await rowOf('Bob').findByText('Side gate')).toBeOnTheScreen();
  await expectOnServer(ann, { status: 'completed' });
});

test('a screen reader moves a job, and changes from another device show live', async () => {
  await book('Ann');
  const bob = await book('Bob');
  await renderApp(owner);
  fireEvent(await screen.findByText('Bob'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await waitFor(() => expect(namesShown()).toEqual(['Bob', 'Ann']));
  await expectOnServer(bob, { position: 0 });

  await book('Cy');
  await owner.api.patch(`/jobs/${bob.id}`, { scheduledDate: addDays(today, 1) });
  await waitFor(() => expect(namesShown()).toEqual(['Ann', 'Cy']));
});

test('a job that will miss its window is flagged, and Best order applies only when accepted', async () => {
  const windowEnd = toTime(minuteOfDay(Date.now(), timeZone) + 40);
  const ann = await book('Ann');
  const bob = await book('Bob', { windowStart: '11:00', windowEnd });
  await owner.api.put(`/days/${today}/order`, { jobIds: [ann.id, bob.id] });
  await renderApp(owner);
  await screen.findByText('Over an hour late');
  await press('Best order');
  await screen.findByText(/Cuts lateness by/);
  expect(screen.getAllByText(/Finish around/)).toHaveLength(2);
  await press('Close');
  expect([waitingWrites(), (await onServer(bob)).position]).toEqual([0, 1]);

  await press('Best order');
  await press('Use this order');
  await expectOnServer(bob, { position: 0 });
  await waitFor(() => expect(screen.queryByText('Over an hour late')).toBeNull());
});

test('unfinished jobs are completed, cancelled or moved to today', async () => {
  const scheduledDate = addDays(today, -1);
  const [ann, bob, cy] = await Promise.all(
    ['Ann', 'Bob', 'Cy'].map((name) => book(name, { scheduledDate })),
  );
  await renderApp(owner);
  await screen.findByText('Unfinished');
  await pressIn(rowOf('Ann', 'unfinished-row'), 'Complete');
  await pressIn(rowOf('Bob', 'unfinished-row'), 'Cancel job');
  await screen.findByText(/Cancel the job for/);
  fireEvent.press(screen.getByText('Cancel job'));
  await expectOnServer(ann, { status: 'completed' });
  await expectOnServer(bob, { status: 'cancelled' });

  await pressIn(rowOf('Cy', 'unfinished-row'), 'Reschedule');
  await press(/^14:00/, 'radio');
  await press('Confirm');
  await expectOnServer(cy, { scheduledDate: today });
  expect(screen.queryByTestId('unfinished-row')).toBeNull();
});

/** Opens Today, loses the signal and edits a job. */
async function editOffline() {
  const job = await book('Ann');
  await renderApp(owner);
  await screen.findByText('Ann');
  goOffline();
  await act(() => editJob(job, { request: 'Burst pipe', notes: 'Bring a torch' }));
  await screen.findByText('Changes waiting to be sent: 1');
  return job;
}

test('an edit to a job deleted elsewhere is explained, and can be saved again as typed', async () => {
  const job = await editOffline();
  await owner.api.delete(`/jobs/${job.id}`);
  goOnline();
  await screen.findByText(/A change for .Ann. was not saved/);
  await press('Review');
  await screen.findByDisplayValue('Burst pipe');
  await press('Save');
  await expectOnServer(job, { request: 'Burst pipe', notes: 'Bring a torch' });
  await waitFor(() => expect(waitingWrites()).toBe(0));
});

test('an expired sign-in keeps waiting writes for the same account', async () => {
  const job = await editOffline();
  await act(expireSession);
  goOnline();
  const again = await newAccount(owner.email);
  expect((await onServer(job)).request).toBe(job.request);
  await act(() => signInAs(again));
  await expectOnServer(job, { request: 'Burst pipe' });
});

test.each([
  ['signing out', endSession],
  ['another account', async () => expireSession().then(newOwner).then(signInAs)],
])('%s leaves no job or write on the phone', async (_, leave) => {
  await editOffline();
  expect(waitingWrites()).toBe(1);
  await act(leave);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toMatch(/Burst pipe|Kitchen tap/);
  expect(waitingWrites()).toBe(0);
});

test('a job whose sharing was stopped gives place to the live one, and its trip can be cancelled', async () => {
  const stopped = await book('Ana', { accessNotes: 'Red door' });
  const live = await book('Ben', { accessNotes: 'Side gate' });
  const { data: trip } = await owner.api.put(`/trips/${randomUUID()}`, { jobId: stopped.id });
  await owner.api.post(`/trips/${trip.id}/end`, { reason: 'stopped' });
  await owner.api.put(`/trips/${randomUUID()}`, { jobId: live.id });
  await renderApp(owner);
  await screen.findByText('Side gate');
  expect(screen.queryByText('Red door')).toBeNull();

  fireEvent.press(screen.getAllByRole('button', { name: 'More' })[0]);
  await screen.findByRole('button', { name: 'Move down' });
  await press('Cancel trip');
  await screen.findByText(/Cancel the trip to/);
  await press('Cancel trip');
  await expectOnServer(stopped, { status: 'scheduled' });
});
