import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import ErrorBoundary from '@/components/ErrorBoundary';
import { showBusiness } from '@/services/business';
import { queryClient } from '@/services/query-client';
import DateField from './DateField';
import TimeField from './TimeField';

jest.mock('@/services/log', () => ({ log: { error: jest.fn() } }));

/** Opens a field's system picker and picks an instant. Resolves to the picker's props. */
async function pick(field, instant) {
  await showBusiness({ country: 'US', timeZone: 'America/Chicago' });
  render(<QueryClientProvider client={queryClient}>{field}</QueryClientProvider>);
  fireEvent.press(screen.getByRole('button'));

  const isAndroid = Platform.OS === 'android';
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('system-picker').props;
  act(() => picker.onValueChange({}, new Date(instant)));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return picker;
}

test('a plain date goes through the system picker unshifted', async () => {
  const onChange = jest.fn();
  const field = <DateField label="Day" value="2027-03-10" onChange={onChange} />;
  const picker = await pick(field, '2027-03-14T12:00Z');

  expect(screen.getByText('Wed, Mar 10')).toBeOnTheScreen();
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-03-10T12:00Z') });
  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('a time comes back as it reads on the wall', async () => {
  const onChange = jest.fn();
  await pick(<TimeField label="From" value={null} onChange={onChange} />, '2000-01-01T14:30Z');
  expect(onChange).toHaveBeenCalledWith('14:30');
});

test('a screen that throws is replaced by a way to try again', () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Working</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
  quiet.mockRestore();
});
