import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import { I18nManager, Linking, Share } from 'react-native';
import { editJob } from '@/services/jobs/job-writes';
import { restoreLanguage } from '@/services/language';
import { readToken } from '@/services/token-store';
import { useDialogs } from '@/stores/dialogs';
import { usePreferences } from '@/stores/preferences';
import { newAccount, newOwner, serverClient } from '../../../test/owner';
import { activeTripOf } from '../../../test/phone-position';
import { goOffline, goOnline, press, renderApp, type } from '../../../test/render-app';

let owner;
beforeEach(async () => {
  owner = await newOwner();
});

const savedBusiness = async () => (await owner.api.get('/business')).data;
const statusOf = (request) => request.catch((error) => error.response).then(({ status }) => status);

describe('Settings', () => {
  test('saves how links are sent, and puts back a switch that could not be saved', async () => {
    await renderApp(owner, 'Settings');
    await press(/Send links by/);
    await press('Text message', 'radio');
    await waitFor(async () => expect((await savedBusiness()).linkChannel).toBe('sms'));

    goOffline();
    await press('By email', 'switch');
    await screen.findByText(/Can’t reach the server/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'By email' })).toBeChecked());
    goOnline();
    await press('By email', 'switch');
    await waitFor(async () => expect((await savedBusiness()).emailAlerts).toBe(false));
  });

  test('Arabic turns the layout round, and asks for a restart', async () => {
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
    await renderApp(owner, 'Settings');
    await press(/^Language/);
    await press('العربية', 'radio');

    await waitFor(() => expect(useDialogs.getState().queue).toHaveLength(1));
    expect(forceRTL).toHaveBeenLastCalledWith(true);
    expect(await AsyncStorage.getItem('preferences')).toContain('"ar"');

    screen.unmount();
    await usePreferences.setState({ language: null });
    await restoreLanguage();
  });

  test('makes, opens and revokes the calendar link', async () => {
    await renderApp(owner, 'Settings');
    await press('Calendar link');
    await press('Create link');
    await press('Add to my calendar');
    const [link] = Linking.openURL.mock.lastCall;
    expect(link).toMatch(/^webcal:\/\/tracker\.example\//);
    const readFeed = () =>
      statusOf(serverClient().get(link.replace('webcal://tracker.example', '')));
    expect(await readFeed()).toBe(200);

    await press('Turn off link');
    await screen.findByText(/will stop updating/);
    await press('Turn off link');
    await screen.findByRole('button', { name: 'Create link' });
    expect(await readFeed()).toBe(404);
  });

  test.each([
    ['On this device', 200],
    ['On all devices', 401],
  ])('signing out "%s" leaves nothing on the phone', async (choice, otherPhoneStatus) => {
    await owner.addJob();
    const otherPhone = await newAccount(owner.email);
    await renderApp(owner);
    await screen.findByText('Dana Whitlock');
    await press('Settings', 'tab');
    await press(/^Sign out/);
    await press(choice);
    await screen.findByText('Start free, no card');

    await waitFor(async () => {
      expect(await readToken()).toBeNull();
      const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(stored)).not.toMatch(/Dana|Marlow|example\.com/);
    });
    await waitFor(async () => expect(await statusOf(owner.api.get('/me'))).toBe(401));
    expect(await statusOf(otherPhone.api.get('/me'))).toBe(otherPhoneStatus);
  });

  test.each([
    ['On this device', 'with no signal'],
    ['On all devices', 'online'],
  ])('signing out "%s" in mid-trip, %s, ends the trip and the session', async (choice, signal) => {
    await owner.addJob();
    await renderApp(owner);
    await press('Start');
    await waitFor(() => expect(Share.share).toHaveBeenCalled());
    await press('Settings', 'tab');
    if (signal !== 'online') goOffline();
    await press(/^Sign out/);
    await screen.findByText(/link stops working/);
    await press(choice);
    await screen.findByText('Start free, no card');
    await waitFor(async () => expect(await readToken()).toBeNull());

    goOnline();
    await waitFor(async () => expect(await statusOf(owner.api.get('/me'))).toBe(401));
    expect(await activeTripOf(await newAccount(owner.email))).toBeNull();
    await waitFor(async () =>
      expect(await SecureStore.getItemAsync('tokens-to-revoke')).toBeNull(),
    );
  });

  test('signing out warns about edits that are not sent yet', async () => {
    const job = await owner.addJob();
    await renderApp(owner);
    await screen.findByText('Dana Whitlock');
    goOffline();
    await act(() => editJob(job, { notes: 'Bring the long ladder' }));
    await press('Settings', 'tab');
    await press(/^Sign out/);
    expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen();
  });

  test('deletes the account only once DELETE is typed', async () => {
    await renderApp(owner, 'Settings');
    await press('Delete account');
    await type('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    await type('Type DELETE to confirm', 'Delete ');
    await press('Delete');

    await screen.findByText('Start free, no card');
    expect(await statusOf(owner.api.get('/business'))).toBe(401);
  });
});

describe('Business details', () => {
  test('asks before losing a change, and Settings shows the saved name', async () => {
    await renderApp(owner, 'Settings');
    await press(/^Business details/);
    await type('Business name', 'Marlow & Daughters');
    await press('Back');
    await press('Keep editing');
    await press('Country: United Kingdom');
    await type('Search', 'ireland');
    await press('Ireland', 'radio');
    await press('Save');

    await screen.findByRole('button', { name: 'Marlow & Daughters' });
    expect(await savedBusiness()).toMatchObject({ name: 'Marlow & Daughters', country: 'IE' });
  });
});

describe('Form Settings', () => {
  test('checks and saves the wording, then copies and shares the link', async () => {
    const { formUrl } = owner.business;
    await renderApp(owner, 'FormSettings');
    await type('Button label', 'Book me');
    await type('Days that customers can pick from', '31');
    await press('Save');
    await screen.findByText('Enter 30 or less.');
    await type('Days that customers can pick from', ' ٢١');
    await press('Save');
    await screen.findByText('Saved');
    expect(await savedBusiness()).toMatchObject({ formButtonLabel: 'Book me', formDaysAhead: 21 });
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

    await press('Copy');
    expect(await Clipboard.getStringAsync()).toBe(formUrl);
    await press('Share');
    expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(formUrl) });
  });
});

describe('Plan', () => {
  test('shows the trips used, finds nothing to restore, and upgrades', async () => {
    await renderApp(owner, 'Plan');
    await screen.findByText('0 of 20');
    await press('Restore');
    await screen.findByText('No purchase was found.');
    await press('Upgrade');
    await screen.findByText('You are on Pro');

    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
    expect((await savedBusiness()).plan).toBe('pro');
  });
});

describe('WhatsApp Settings', () => {
  test('names each missing credential, and keeps them when WhatsApp refuses one', async () => {
    await renderApp(owner, 'WhatsAppSettings');
    await screen.findByText('Not connected');
    await type('Phone number ID', '1001');
    await press('Connect');
    await waitFor(() => expect(screen.getAllByText('Fill this in.')).toHaveLength(3));

    await type('WhatsApp Business account ID', '2002');
    await type('Access token', 'made-up-token');
    await type('App secret', 'made-up-secret');
    await press('Connect');
    await screen.findByText(/WhatsApp refused this token/);
    expect(screen.getByLabelText('Access token')).toHaveDisplayValue('made-up-token');
  });
});
