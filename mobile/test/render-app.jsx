import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import App from '@/app/App';
import { api } from '@/services/api';
import { navigationRef, openTab } from '@/services/navigation';
import { reportConnection } from '@/stores/connection';
import { signInAs } from './owner';

const TABS = ['Today', 'Inbox', 'Calendar', 'Settings'];
const realAdapter = api.defaults.adapter;

export const goTo = (route, params) =>
  act(async () =>
    TABS.includes(route) ? openTab(route, params) : navigationRef.navigate(route, params),
  );

/** The whole app: at Welcome, or signed in as `owner` and opened at `route`. */
export async function renderApp(owner, route, params) {
  if (owner) await signInAs(owner);
  render(<App />);
  if (owner?.business) await screen.findByRole('tab', { name: 'Today' });
  if (route) await goTo(route, params);
}

/** Waits for a button and presses it. Where screens are stacked, the last one is on top. */
export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Makes the app's requests fail as they do with no signal. An open socket stays open. */
export function goOffline() {
  api.defaults.adapter = (config) =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  act(() => reportConnection({ hasNetwork: false }));
}

export function goOnline() {
  api.defaults.adapter = realAdapter;
  act(() => reportConnection({ hasNetwork: true, serverAnswers: true }));
}

afterEach(() => {
  api.defaults.adapter = realAdapter;
});
