import notifee, { EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { formatDay } from '@core/format';
import { sendLive } from '@/services/live';
import { usePreferences } from '@/stores/preferences';
import { newOwner, serverClient } from '../../../test/owner';
import { goOffline, goOnline, press, renderApp } from '../../../test/render-app';
import { dayAhead, sendRequest, storedJob, untilStored } from '../../../test/requests';

const [[sendNotifeeEvent]] = notifee.onForegroundEvent.mock.calls;

const shortDay = (day) => formatDay(day, 'en-GB');
const longDay = (day) => formatDay(day, 'en-GB', 'long');
const openedLink = () => decodeURIComponent(Linking.openURL.mock.calls.at(-1)[0]);

test('requests arrive live, with an alert unless alerts are off', async () => {
  const owner = await newOwner();
  await renderApp(owner, 'Inbox');
  await screen.findByText('No new requests');
  await press('Share form link');
  expect(Share.share.mock.calls[0][0].message).toContain(owner.business.formUrl);
  await waitFor(() => expect(sendLive({ type: 'beat' })).toBe(true));

  await sendRequest(owner);
  await screen.findByText('Teo Brandt');
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'New request',
    body: 'Teo Brandt',
  });

  await act(async () => usePreferences.setState({ requestAlerts: false }));
  await sendRequest(owner, { name: 'Ruth Adeyemi', phone: '+442079460124' });
  await screen.findByText('Ruth Adeyemi');
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('the press on an alert that opened the app leads to the Inbox', async () => {
  const notification = { data: { kind: 'request' } };
  if (Platform.OS === 'ios')
    await sendNotifeeEvent({ type: EventType.PRESS, detail: { notification } });
  else notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await renderApp(await newOwner());
  expect(await screen.findByText('No new requests')).toBeOnTheScreen();
});

test('the newest request comes first', async () => {
  const owner = await newOwner();
  await sendRequest(owner);
  await sendRequest(owner, { name: 'Ruth Adeyemi', phone: '+442079460124' });
  await renderApp(owner, 'Inbox');
  const names = await screen.findAllByText(/Brandt|Adeyemi/);
  expect(names.map((name) => name.props.children)).toEqual(['Ruth Adeyemi', 'Teo Brandt']);
});

test('three taps book a request into a free window, and one more tells the customer', async () => {
  const owner = await newOwner();
  const day = dayAhead(owner, 5);
  await owner.addJob({ scheduledDate: day, windowStart: '08:00', windowEnd: '10:30' });
  const request = await sendRequest(owner);
  await renderApp(owner, 'Inbox');

  await press(/Teo Brandt/);
  await screen.findByText('10:30–12:30');
  await press(new RegExp(shortDay(day)));
  await press('Confirm');
  await untilStored(owner, request.id, {
    status: 'scheduled',
    scheduledDate: day,
    windowStart: '10:30',
    windowEnd: '12:30',
  });

  await press('Send a text');
  await waitFor(() => expect(openedLink()).toMatch(/^sms:\+442079460123/));
  expect(openedLink()).toContain(`booked for ${longDay(day)}, 10:30–12:30`);
});

test('with no signal a request is booked at once, and sent when the signal is back', async () => {
  const owner = await newOwner();
  const request = await sendRequest(owner);
  await renderApp(owner, 'Inbox');
  await screen.findByText('The boiler bangs');
  goOffline();

  await press(/Teo Brandt/);
  await press('Schedule');
  await press('14:00–16:00', 'radio');
  await press('Confirm');
  await press('Not now');
  await screen.findByRole('button', { name: 'Reschedule' });
  expect((await storedJob(owner, request.id)).status).toBe('new');

  goOnline();
  await untilStored(owner, request.id, { scheduledDate: dayAhead(owner, 3), windowStart: '14:00' });
});

test('the message names the day in the customer’s language', async () => {
  const owner = await newOwner({ linkChannel: 'whatsapp' });
  const request = await sendRequest(owner, { language: 'de' });
  await renderApp(owner, 'JobDetail', { jobId: request.id });
  await press('Schedule');
  await screen.findByRole('radio', { name: '09:00–11:00' });
  await press('Confirm');
  await press('Send on WhatsApp');

  await waitFor(() => expect(openedLink()).toMatch(/^https:\/\/wa\.me\/442079460123\?/));
  expect(openedLink()).toContain(formatDay(dayAhead(owner, 3), 'de-GB', 'long'));
});

test('declining asks first, then offers the message', async () => {
  const owner = await newOwner();
  const request = await sendRequest(owner);
  await renderApp(owner, 'JobDetail', { jobId: request.id });
  await press('Decline');
  await press('Keep it');
  expect(screen.getByRole('button', { name: 'Schedule' })).toBeTruthy();

  await press('Decline');
  await screen.findByText('Decline this request?');
  await press('Decline');
  await screen.findByText(/we can’t take this job on/);
  await untilStored(owner, request.id, { status: 'declined' });
});

describe('a customer who asks to be erased', () => {
  const TITLE = /Dana Whitlock.* asks to be erased/;

  async function openWithAsker() {
    const owner = await newOwner();
    const job = await owner.addJob();
    await renderApp(owner, 'Inbox');
    await waitFor(() => expect(sendLive({ type: 'beat' })).toBe(true));
    await serverClient().post(`/privacy/erase?form=${owner.business.formSlug}`, job.customer);
    await screen.findByText(TITLE);
    return { owner, job };
  }

  test('shows in the Inbox and its badge, and is erased once the owner agrees', async () => {
    const { owner } = await openWithAsker();
    expect(screen.getByRole('tab', { name: /Inbox.*1/ })).toBeOnTheScreen();
    await press('Erase this customer');
    await screen.findByText(/Every job booked with \+1 202 555 0143/);
    await press('Erase this customer');
    await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
    expect((await owner.api.get('/jobs')).data.jobs).toEqual([]);
  });

  test('can be dismissed, which deletes nothing', async () => {
    const { owner, job } = await openWithAsker();
    await press('Dismiss');
    await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
    expect((await owner.api.get('/erasure-requests')).data.customers).toEqual([]);
    expect(await storedJob(owner, job.id)).toEqual(job);
  });
});
