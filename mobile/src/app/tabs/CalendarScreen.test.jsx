import { screen } from '@testing-library/react-native';
import { newOwner } from '../../../test/owner';
import { goOffline, press, renderApp, type } from '../../../test/render-app';

const dayButton = (name) => screen.queryByRole('button', { name });

test('months and weeks mark their booked days, and a day lists its jobs in order', async () => {
  const owner = await newOwner();
  const scheduledDate = '2026-03-02';
  const customer = { name: 'Ruth Adeyemi', phone: '+442079460124' };
  await owner.addJob({ scheduledDate, windowStart: '13:00', windowEnd: '15:00' });
  await owner.addJob({ scheduledDate, customer });
  await renderApp(owner, 'Calendar', { date: '2026-02-28' });

  await press('Later');
  await press(/^Monday,? 2 March, 2 jobs$/);
  const windows = await screen.findAllByText(/^\d\d:00–/);
  expect(windows.map((text) => text.props.children)).toEqual(['09:00–11:00', '13:00–15:00']);

  await press('Day', 'radio');
  expect(dayButton(/^Sunday,? 8 March/)).toBeTruthy();
  expect(dayButton(/^Sunday,? 1 March/)).toBeNull();
  await press(/Ruth Adeyemi/);
  await screen.findByText('020 7946 0124');
});

test('a cancelled job leaves the Calendar, and Search finds it, with no signal too', async () => {
  const owner = await newOwner();
  const job = await owner.addJob({ scheduledDate: '2026-03-02' });
  await owner.api.post(`/jobs/${job.id}/actions`, { action: 'cancel' });
  await renderApp(owner, 'Calendar', { date: '2026-03-02' });
  await screen.findByText('Nothing booked');

  await press('Search');
  await screen.findByText('Cancelled');
  goOffline();
  await type('Name, phone, address or request', 'boiler');
  await screen.findByText('Nothing matches.');
  await type('Name, phone, address or request', 'whit');
  await screen.findByText('Cancelled');
});
