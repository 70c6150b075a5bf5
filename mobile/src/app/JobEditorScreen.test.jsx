import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatDay } from '@core/format';
import { engine } from '@/services/jobs/sync';
import { newOwner } from '../../test/owner';
import { goOffline, goOnline, goTo, press, renderApp, type } from '../../test/render-app';
import { dayAhead, untilStored } from '../../test/requests';

async function storedJobs(owner, count) {
  const list = async () => (await owner.api.get('/jobs')).data.jobs;
  await waitFor(async () => expect(await list()).toHaveLength(count));
  return list();
}

test('a job added on a Calendar day opens in Job Detail, and Search finds it', async () => {
  const owner = await newOwner();
  const day = dayAhead(owner, 1);
  await renderApp(owner, 'Calendar', { date: day });
  await screen.findByText('Nothing booked');
  await press('Add job');

  await type('Customer name', ' Zoë  Marsh ');
  await type('Phone', '12345');
  await press('Save');
  await screen.findByText(/Check the phone number/);
  expect(screen.getAllByText('Fill this in.').length).toBeGreaterThan(0);

  await type('Phone', '020 7946 0123');
  await press('Agrees to WhatsApp messages', 'switch');
  await type('Address', '12a tansy');
  await press(/^12A Tansy Row/);
  await press('09:00–11:00', 'radio');
  await press('Save');
  await screen.findByText('Added by you');
  expect((await storedJobs(owner, 1))[0]).toMatchObject({
    status: 'scheduled',
    customer: { name: 'Zoë Marsh', phone: '+442079460123' },
    whatsappOptIn: true,
    lat: expect.any(Number),
    scheduledDate: day,
    windowEnd: '11:00',
  });

  await press('Back');
  await screen.findByRole('button', { name: `${formatDay(day, 'en-GB', 'long')}, 1 job` });
  await press('Search');
  await type('Name, phone, address or request', 'nobody');
  await screen.findByText('Nothing matches.');
  await type('Name, phone, address or request', 'zoe');
  await screen.findByRole('button', { name: /Zoë Marsh/ });
});

test('with no signal a typed address is taken, flagged, and sent later', async () => {
  const owner = await newOwner();
  await renderApp(owner, 'JobEditor');
  goOffline();
  await type('Customer name', 'Ruth Adeyemi');
  await type('Phone', '020 7946 0124');
  await type('Address', 'Barn behind the mill');
  await press('Save');
  await screen.findByRole('button', { name: 'Set the pin' });
  expect(screen.getByText(/Not on the map yet/)).toBeTruthy();

  goOnline();
  expect((await storedJobs(owner, 1))[0]).toMatchObject({ status: 'new', lat: null });
});

test('part of a phone number fills in a repeat customer', async () => {
  const owner = await newOwner();
  const earlier = await owner.addJob({ unit: 'Flat 3', whatsappOptIn: true });
  await renderApp(owner, 'JobEditor');
  fireEvent(await screen.findByLabelText('Phone'), 'focus');
  await type('Phone', '555 0143');
  await press(/Dana Whitlock/);
  await press('Save');

  const { customerId, addressText, lat, unit, whatsappOptIn } = earlier;
  expect((await storedJobs(owner, 2)).find(({ id }) => id !== earlier.id)).toMatchObject({
    customerId,
    addressText,
    lat,
    unit,
    whatsappOptIn,
  });
});

test('a cancelled job can be corrected, but is offered no other day', async () => {
  const owner = await newOwner();
  const job = await owner.addJob();
  await owner.api.post(`/jobs/${job.id}/actions`, { action: 'cancel' });
  await renderApp(owner, 'JobEditor', { jobId: job.id });
  await type('Request', 'Rang to say that it is fixed');
  expect(screen.queryByText('When')).toBeNull();
  await press('Save');
  await untilStored(owner, job.id, {
    request: 'Rang to say that it is fixed',
    scheduledDate: job.scheduledDate,
  });
});

test('Book again makes a new job for the same customer and address', async () => {
  const owner = await newOwner();
  const first = await owner.addJob();
  await renderApp(owner, 'JobDetail', { jobId: first.id });
  await press('Book again');
  await type('Request', 'Fit the new tap');
  await press('Save');

  expect((await storedJobs(owner, 2)).find(({ id }) => id !== first.id)).toMatchObject({
    customerId: first.customerId,
    addressText: first.addressText,
    request: 'Fit the new tap',
    scheduledDate: null,
  });
  await untilStored(owner, first.id, { request: first.request, status: 'scheduled' });
});

test('an edit asks before it is discarded, and leaves another device’s change alone', async () => {
  const owner = await newOwner();
  const job = await owner.addJob();
  await renderApp(owner, 'JobDetail', { jobId: job.id });
  await press('Edit');
  await type('Request', 'Replace the tap');
  await press('Back');
  await press('Keep editing');

  await owner.api.patch(`/jobs/${job.id}`, { unit: 'Annex' });
  await press('Save');
  await untilStored(owner, job.id, { request: 'Replace the tap', unit: 'Annex', lat: job.lat });
  expect(screen.queryByText('Edit job')).toBeNull();
});

test('an edit to a job deleted elsewhere is refused, and saved again with nothing lost', async () => {
  const owner = await newOwner();
  const job = await owner.addJob({ notes: 'Dog in the yard' });
  await renderApp(owner, 'JobEditor', { jobId: job.id });
  await type('Request', 'Replace the tap');
  await act(() => owner.api.delete(`/jobs/${job.id}`));
  await press('Save');
  const refused = () => engine.outbox.store.getState().refused;
  await waitFor(() => expect(refused()).toHaveLength(1));

  await goTo('JobEditor', { refusedWriteId: refused()[0].id });
  await screen.findByDisplayValue('Replace the tap');
  await press('Save');
  await untilStored(owner, job.id, { request: 'Replace the tap', notes: 'Dog in the yard' });
  expect(refused()).toEqual([]);
});
