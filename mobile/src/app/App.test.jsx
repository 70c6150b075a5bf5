import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { api, isUnreachable } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { beginSession, onSignOut } from '@/services/session';
import { readToken } from '@/services/token-store';
import { useSession } from '@/stores/session';
import { newAccount, newEmail, newOwner, signInAs, signInCodeFor } from '../../test/owner';
import { goOffline, goOnline, press, renderApp, type } from '../../test/render-app';

async function askForCode(email) {
  await press('Sign in');
  await type('Email', email);
  await press('Send code');
  await screen.findByLabelText('Six-digit code');
}

describe('signing in', () => {
  test('a new owner reaches Business Setup, after a mistyped email and a wrong code', async () => {
    const email = newEmail();
    await renderApp();
    await press('Start free, no card');
    await type('Email', 'sam@marlow');
    await press('Send code');
    await screen.findByText(/Enter an email address/);

    await type('Email', ` ${email.toUpperCase()} `);
    await press('Send code');
    await screen.findByText(email);
    const code = signInCodeFor(email);
    await type('Six-digit code', code === '000000' ? '111111' : '000000');
    await screen.findByText(/That code is wrong/);

    await type('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
    await screen.findByText('Set up your business');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', expect.any(String), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('a returning owner goes straight to Today', async () => {
    const { email } = await newOwner();
    await renderApp();
    await askForCode(email);
    await type('Six-digit code', signInCodeFor(email));
    expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
  });

  test('with no signal, the email stays and the reason is beside it', async () => {
    await renderApp();
    goOffline();
    await press('Sign in');
    await type('Email', 'sam@example.com');
    await press('Send code');
    await screen.findByText(/Can’t reach the server/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });
});

describe('the session', () => {
  test('a 401 returns to Welcome, and only another account wipes what was waiting', async () => {
    const owner = await newOwner();
    const wipe = jest.fn();
    onSignOut(wipe);
    await renderApp(owner);
    await owner.api.post('/auth/sign-out', { everywhere: true });
    await api.get('/me').catch(() => {});
    await screen.findByText('Start free, no card');
    expect(useSession.getState()).toMatchObject({ status: 'signedOut', userId: owner.userId });
    expect(await readToken()).toBeNull();

    const [again, other] = [await newAccount(owner.email), await newAccount()];
    screen.unmount();
    await beginSession(again);
    expect(wipe).not.toHaveBeenCalled();
    await beginSession(other);
    expect(wipe).toHaveBeenCalledTimes(1);
  });

  test('field case 7: an unreadable token sends nothing and signs nobody out', async () => {
    await signInAs(await newOwner());
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    const error = await api.get('/me').catch((failure) => failure);

    expect(isUnreachable(error)).toBe(true);
    expect(error.request).toBeUndefined();
    expect(useSession.getState().status).toBe('signedIn');
    expect((await api.get('/me')).status).toBe(200);
  });

  test('the app opens on stored data with no signal, and says that it is offline', async () => {
    const owner = await newOwner();
    await renderApp(owner);
    const stored = await waitFor(async () => {
      const data = await AsyncStorage.getItem('server-data');
      expect(data).toContain('Marlow Plumbing');
      return data;
    });
    screen.unmount();
    queryClient.clear();
    await AsyncStorage.setItem('server-data', stored);

    goOffline();
    await renderApp(owner, 'Settings');
    await screen.findByText('Marlow Plumbing');
    await screen.findAllByText('Offline. Showing saved data.');

    goOnline();
    await act(() => api.get('/me'));
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  });

  test('with nothing stored and no signal, it says why, and carries on once back online', async () => {
    const { token, userId, email } = await newOwner();
    goOffline();
    await renderApp({ token, userId, email });
    await screen.findByText(/Can’t reach the server/);
    goOnline();
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('Business Setup', () => {
  test('needs only a name, and takes the rest from the phone', async () => {
    const account = await newAccount();
    await renderApp(account);
    await press('Save and start');
    await screen.findByText('Fill this in.');
    await type('Business name', '  Marlow  Plumbing ');
    await press('Save and start');
    await screen.findByText('No jobs today');

    expect((await account.api.get('/business')).data).toMatchObject({
      name: 'Marlow Plumbing',
      country: 'GB',
      timeZone: 'Europe/London',
      language: 'en',
    });
  });

  test('offers a darker colour, and shows each refusal beside its field', async () => {
    const account = await newAccount();
    await renderApp(account);
    await type('Business name', 'Marlow Plumbing');
    await type('Primary colour', 'fc0');
    expect(screen.getByTestId('preview-brand')).toHaveStyle({ backgroundColor: '#FFCC00' });
    await press('Use darker #B38F00');
    expect(screen.queryByText(/hard to see/)).toBeNull();

    await type('Home area', '12 tansy');
    await type('Business phone', '020 79');
    await press('Save and start');
    await screen.findByText('Pick your address from the suggestions.');
    await press(/^12 Tansy Row/);
    await press('Save and start');
    await screen.findByText(/Check the phone number/);
    await type('Business phone', '(020) 7946 0123');
    await press('Save and start');
    await screen.findByText('No jobs today');

    expect((await account.api.get('/business')).data).toMatchObject({
      primaryColor: '#B38F00',
      phone: '+442079460123',
      homeArea: { text: expect.stringContaining('12 Tansy Row') },
    });
  });
});
